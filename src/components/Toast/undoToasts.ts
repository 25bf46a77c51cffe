import type { ToastContent } from '../../context/ToastContext';
import type { Charm } from '../../domain/charms/charm';
import type { Bucket, Task } from '../../domain/tasks/task';
import { BUCKET_LABELS } from '../../domain/tasks/taskLabels';
import type { AppDispatch } from '../../redux/store';
import { reopenTask, revertTaskMoves } from '../../redux/thunks/taskThunks';

export function createCompletionToast(
  charm: Charm,
  dispatch: AppDispatch,
): ToastContent {
  return {
    message: 'Done. A charm for your shelf.',
    charm,
    onUndo: () => dispatch(reopenTask(charm.taskId)),
  };
}

export function createMoveToast(
  previousTasks: Task[],
  bucket: Bucket,
  dispatch: AppDispatch,
): ToastContent {
  return {
    message: `Moved to ${BUCKET_LABELS[bucket]}.`,
    onUndo: () => dispatch(revertTaskMoves(previousTasks)),
  };
}
