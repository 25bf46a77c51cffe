import type { ToastContent } from '../../context/ToastContext';
import type { Charm } from '../../domain/charms/charm';
import type { AppDispatch } from '../../redux/store';
import { reopenTask } from '../../redux/thunks/taskThunks';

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
