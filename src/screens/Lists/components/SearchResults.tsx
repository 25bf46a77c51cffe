import { SectionList } from 'react-native';
import { GroupedRow } from '../../../components/GroupedRow/GroupedRow';
import { QueryStatus } from '../../../components/QueryStatus/QueryStatus';
import { SCREEN_LIST_PROPS } from '../../../components/Screen/screenListProps';
import { NoSearchResults } from '../../../components/SearchHeader/NoSearchResults';
import { SectionHeading } from '../../../components/Section/Section';
import { BUCKETS } from '../../../domain/tasks/task';
import { BUCKET_LABELS } from '../../../domain/tasks/taskLabels';
import { normalizeForSearch } from '../../../domain/text/text';
import { useAppSelector } from '../../../redux/hooks';
import { selectOpenTasks } from '../../../redux/selectors';
import { useArchivedTasks } from '../useArchivedTasks';
import { ArchivedTaskRow } from './ArchivedTaskRow';
import { OpenTaskRow } from './OpenTaskRow';

/** Searches every bucket and the archive at once. */
export function SearchResults({ searchText }: { searchText: string }) {
  const archiveQuery = useArchivedTasks(searchText);
  const normalizedText = normalizeForSearch(searchText);
  const openMatches = useAppSelector(selectOpenTasks).filter(task =>
    normalizeForSearch(task.title).includes(normalizedText),
  );
  const sections = [
    ...BUCKETS.map(bucket => ({
      key: BUCKET_LABELS[bucket],
      data: openMatches.filter(task => task.bucket === bucket),
    })),
    { key: 'Storage box', data: archiveQuery.data ?? [] },
  ].filter(section => section.data.length > 0);

  return (
    <SectionList
      {...SCREEN_LIST_PROPS}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.key} />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          {item.status === 'archived' ? (
            <ArchivedTaskRow task={item} />
          ) : (
            <OpenTaskRow task={item} />
          )}
        </GroupedRow>
      )}
      onEndReached={archiveQuery.loadNextPage}
      ListEmptyComponent={archiveQuery.data && <NoSearchResults />}
      ListFooterComponent={
        archiveQuery.data ? null : <QueryStatus {...archiveQuery} />
      }
    />
  );
}
