import { FlatList } from 'react-native';
import { SCREEN_LIST_PROPS } from '../../../components/Screen/screenListProps';
import { SectionHeading } from '../../../components/Section/Section';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { formatLongDate } from '../../../domain/dates/formatDate';
import { addDays } from '../../../domain/dates/localDate';
import type { Bucket } from '../../../domain/tasks/task';
import { formatCount } from '../../../domain/text/text';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectTasksInBucket, selectToday } from '../../../redux/selectors';
import { createListsStyles } from '../ListsScreen.styles';
import { EmptyTaskList } from './EmptyTaskList';
import { OpenTaskRow } from './OpenTaskRow';

const EMPTY_TITLES: Record<Bucket, string> = {
  today: 'Nothing for today',
  tomorrow: 'Nothing for tomorrow',
  later: 'Nothing set aside',
};

export function BucketList({ bucket }: { bucket: Bucket }) {
  const styles = useStyles(createListsStyles);
  const today = useAppSelector(selectToday);
  const tasks = useAppSelector(state => selectTasksInBucket(state, bucket));
  const headings: Record<Bucket, string> = {
    today: formatLongDate(today, today),
    tomorrow: formatLongDate(addDays(today, 1), today),
    later: 'For another day',
  };

  return (
    <FlatList
      {...SCREEN_LIST_PROPS}
      data={tasks}
      renderItem={({ item }) => (
        <SurfaceCard style={styles.taskCard}>
          <OpenTaskRow task={item} />
        </SurfaceCard>
      )}
      ListHeaderComponent={
        tasks.length > 0 ? (
          <SectionHeading
            title={headings[bucket]}
            detail={formatCount(tasks.length, 'thing')}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyTaskList title={EMPTY_TITLES[bucket]} />}
    />
  );
}
