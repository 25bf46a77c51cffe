import { useToast } from '../context/ToastContext';
import type { Task } from '../domain/tasks/task';
import { useAppDispatch } from '../redux/hooks';
import {
  deleteTask,
  revertTaskDeletion,
} from '../redux/thunks/taskDeletionThunks';

/** Returns a function that deletes a task and offers Undo. It rejects when the write fails. */
export function useDeleteTask(): (task: Task) => Promise<void> {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return async task => {
    const deletedTask = await dispatch(deleteTask(task));
    showToast({
      message: 'Deleted.',
      onUndo: () => dispatch(revertTaskDeletion(deletedTask)),
    });
  };
}
