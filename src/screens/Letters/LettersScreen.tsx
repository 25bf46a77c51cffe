import { FlatList } from 'react-native';
import { CharacterMessage } from '../../components/CharacterMessage/CharacterMessage';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { QueryStatus } from '../../components/QueryStatus/QueryStatus';
import { Screen } from '../../components/Screen/Screen';
import { SCREEN_LIST_PROPS } from '../../components/Screen/screenListProps';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { loadLetters } from '../../redux/thunks/letterThunks';
import { LetterRow } from './components/LetterRow';

const PAGE_SIZE = 30;

export function LettersScreen() {
  const query = usePagedQuery(loadLetters, PAGE_SIZE);
  const letters = query.data ?? [];

  return (
    <Screen
      header={<ScreenHeader label="From the dog" title="Weekly letters" />}
    >
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={letters}
        renderItem={({ item }) => <LetterRow letter={item} />}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={
          letters.length > 0 ? (
            <CharacterMessage
              pose="dogLetter"
              message="I write after each week that you put a charm on the shelf."
            />
          ) : null
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              pose="dogLetter"
              title="No letters yet"
              message="Finish one thing this week, and I’ll write to you on Monday. The first letter is free."
            />
          ) : (
            <QueryStatus {...query} />
          )
        }
      />
    </Screen>
  );
}
