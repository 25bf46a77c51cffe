import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupedRow } from '../../../components/GroupedRow/GroupedRow';
import { QueryStatus } from '../../../components/QueryStatus/QueryStatus';
import { SCREEN_LIST_PROPS } from '../../../components/Screen/screenListProps';
import { SectionHeading } from '../../../components/Section/Section';
import { useArchivedTasks } from '../useArchivedTasks';
import { ArchivedTaskRow } from './ArchivedTaskRow';

interface ArchiveListProps {
  title: string;
  footer: ReactElement | null;
}

export function ArchiveList({ title, footer }: ArchiveListProps) {
  const query = useArchivedTasks('');
  const tasks = query.data ?? [];

  return (
    <FlatList
      {...SCREEN_LIST_PROPS}
      data={tasks}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={tasks.length}>
          <ArchivedTaskRow task={item} />
        </GroupedRow>
      )}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={<SectionHeading title={title} />}
      ListEmptyComponent={<QueryStatus {...query} />}
      ListFooterComponent={footer}
    />
  );
}
