import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import type { SheetAction } from '../../../components/ActionSheet/ActionSheet';
import { CheckCircle } from '../../../components/CheckCircle/CheckCircle';
import { MoreMenu } from '../../../components/MoreMenu/MoreMenu';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { createCompletionToast } from '../../../components/Toast/undoToasts';
import { Touchable } from '../../../components/Touchable/Touchable';
import { BUCKET_ICONS } from '../../../constants/bucketIcons';
import { useToast } from '../../../context/ToastContext';
import { BUCKETS, type Task } from '../../../domain/tasks/task';
import {
  BUCKET_LABELS,
  formatTaskDetails,
  joinDetails,
} from '../../../domain/tasks/taskLabels';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useDeleteTask } from '../../../hooks/useDeleteTask';
import { useMoveTasks } from '../../../hooks/useMoveTasks';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors';
import { completeTask } from '../../../redux/thunks/taskThunks';
import { createListsStyles } from '../ListsScreen.styles';

interface OpenTaskRowProps {
  task: Task;
  /** Shows the bucket instead of the type, for a list that is grouped by type. */
  showsBucket?: boolean;
}

export function OpenTaskRow({ task, showsBucket }: OpenTaskRowProps) {
  const styles = useStyles(createListsStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const today = useAppSelector(selectToday);
  const handleMove = useMoveTasks();
  const handleDelete = useAsyncHandler(useDeleteTask());
  const handleComplete = useAsyncHandler(async () =>
    showToast(
      createCompletionToast(await dispatch(completeTask(task.id)), dispatch),
    ),
  );

  const actions: SheetAction[] = [
    {
      title: 'Edit',
      icon: PencilIcon,
      onPress: () => navigation.navigate('TaskEditor', { taskId: task.id }),
    },
    ...BUCKETS.filter(bucket => bucket !== task.bucket).map(bucket => ({
      title: `Move to ${BUCKET_LABELS[bucket]}`,
      icon: BUCKET_ICONS[bucket],
      onPress: () => handleMove([task.id], bucket),
    })),
    {
      title: 'Delete',
      icon: Trash2Icon,
      isDestructive: true,
      onPress: () => handleDelete(task),
    },
  ];

  return (
    <TaskRow
      title={task.title}
      typeId={showsBucket ? undefined : task.typeId}
      details={joinDetails([
        showsBucket && BUCKET_LABELS[task.bucket],
        formatTaskDetails(task, today),
      ])}
      leading={
        <Touchable
          aria-label={`Mark done: ${task.title}`}
          style={styles.checkTarget}
          onPress={handleComplete}
        >
          <CheckCircle isChecked={false} />
        </Touchable>
      }
      trailing={<MoreMenu title={task.title} actions={actions} />}
    />
  );
}
