import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/ActionSheet/ActionSheet';
import { Button } from '../../../components/Button/Button';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { BUCKET_ICONS } from '../../../constants/bucketIcons';
import { useToast } from '../../../context/ToastContext';
import type { Bucket, Task } from '../../../domain/tasks/task';
import {
  BUCKET_LABELS,
  formatTaskDetails,
} from '../../../domain/tasks/taskLabels';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useDeleteTask } from '../../../hooks/useDeleteTask';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive, selectToday } from '../../../redux/selectors';
import { restoreTask } from '../../../redux/thunks/archiveThunks';

const RESTORE_BUCKETS: Bucket[] = ['today', 'later'];

export function ArchivedTaskRow({ task }: { task: Task }) {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  const today = useAppSelector(selectToday);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handleDelete = useAsyncHandler(useDeleteTask());
  const handleRestore = useAsyncHandler(async (bucket: Bucket) => {
    await dispatch(restoreTask(task.id, bucket));
    showToast({ message: `Back in ${BUCKET_LABELS[bucket]}.` });
  });

  const actions: SheetAction[] = [
    ...RESTORE_BUCKETS.map(bucket => ({
      title: `Return to ${BUCKET_LABELS[bucket]}`,
      icon: BUCKET_ICONS[bucket],
      onPress: () => handleRestore(bucket),
    })),
    {
      title: 'Delete',
      icon: Trash2Icon,
      isDestructive: true,
      onPress: () => handleDelete(task),
    },
  ];
  const restoreButton = isPlusActive && (
    <Button
      label="Return"
      accessibilityLabel={`Return ${task.title}`}
      variant="tonal"
      isCompact
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <TaskRow
        title={task.title}
        typeId={task.typeId}
        details={formatTaskDetails(task, today)}
        trailing={restoreButton}
      />
      {isSheetOpen && (
        <ActionSheet
          title={task.title}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
