import { useCallback, useState } from 'react';
import { SectionList } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { GroupedRow } from '../../components/GroupedRow/GroupedRow';
import { PlusPrompt } from '../../components/PlusPrompt/PlusPrompt';
import { QueryStatus } from '../../components/QueryStatus/QueryStatus';
import { Screen } from '../../components/Screen/Screen';
import { SCREEN_LIST_PROPS } from '../../components/Screen/screenListProps';
import { NoSearchResults } from '../../components/SearchHeader/NoSearchResults';
import { SearchHeader } from '../../components/SearchHeader/SearchHeader';
import { SectionHeading } from '../../components/Section/Section';
import { groupItems } from '../../domain/collections/collections';
import { formatRelativeDate } from '../../domain/dates/formatDate';
import { getFreeHistoryStartDate } from '../../domain/history/history';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPlusActive, selectToday } from '../../redux/selectors';
import {
  loadFirstCompletionDate,
  loadHistory,
} from '../../redux/thunks/historyThunks';
import { CompletionRow } from './components/CompletionRow';
import { historyStyles } from './HistoryScreen.styles';

const PAGE_SIZE = 30;

export function HistoryScreen() {
  const today = useAppSelector(selectToday);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = usePagedQuery(
    useCallback(
      (limit: number) => loadHistory(searchText ?? '', limit),
      [searchText],
    ),
    PAGE_SIZE,
  );
  const { data: firstDate } = useQuery(loadFirstCompletionDate);
  const hasHiddenDays =
    !isPlusActive &&
    firstDate !== undefined &&
    firstDate < getFreeHistoryStartDate(today);
  const emptyState = searchText ? (
    <NoSearchResults />
  ) : (
    <EmptyState
      pose="dogIdle"
      title="Nothing here just now"
      message="The things you finish will gather here, day by day."
    />
  );

  return (
    <Screen
      header={
        <SearchHeader
          label={isPlusActive ? 'All your days' : 'The last 7 days'}
          title="History"
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      }
    >
      <SectionList
        {...SCREEN_LIST_PROPS}
        sections={groupItems(query.data ?? [], ({ charm }) => charm.earnedOn)}
        keyExtractor={({ task }) => task.id}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={formatRelativeDate(section.key, today)} />
        )}
        renderItem={({ item, index, section }) => (
          <GroupedRow index={index} rowCount={section.data.length}>
            <CompletionRow {...item} />
          </GroupedRow>
        )}
        onEndReached={query.loadNextPage}
        ListEmptyComponent={
          query.data ? emptyState : <QueryStatus {...query} />
        }
        ListFooterComponent={
          hasHiddenDays && !query.hasNextPage ? (
            <PlusPrompt
              title="Earlier days are still here"
              message="Plus opens your whole history."
            />
          ) : null
        }
        ListFooterComponentStyle={historyStyles.listFooter}
      />
    </Screen>
  );
}
