import { createMoveToast } from '../components/Toast/undoToasts';
import { useToast } from '../context/ToastContext';
import type { Bucket } from '../domain/tasks/task';
import { useAppDispatch } from '../redux/hooks';
import { moveTasks } from '../redux/thunks/taskThunks';
import { useAsyncHandler } from './useAsyncHandler';

/** Returns a handler that moves tasks to a bucket and offers Undo. */
export function useMoveTasks(): (
  taskIds: string[],
  bucket: Bucket,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return useAsyncHandler(async (taskIds: string[], bucket: Bucket) => {
    const previousTasks = await dispatch(moveTasks(taskIds, bucket));
    showToast(createMoveToast(previousTasks, bucket, dispatch));
  });
}
