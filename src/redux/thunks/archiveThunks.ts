import {
  countArchivedTasks,
  listArchivedTasks,
} from '../../db/repositories/archiveRepository';
import {
  getTaskWithStatus,
  updateTask,
} from '../../db/repositories/taskRepository';
import {
  getRestoreChanges,
  type Bucket,
  type Task,
} from '../../domain/tasks/task';
import type { AppThunk } from '../store';
import { runQuery } from './runQuery';
import { runPlusTransaction } from './runTransaction';

export function loadArchivedTaskCount(): AppThunk<Promise<number>> {
  return runQuery(countArchivedTasks);
}

export function loadArchivedTasks(
  searchText: string,
  limit: number,
): AppThunk<Promise<Task[]>> {
  return runQuery(db => listArchivedTasks(db, searchText, limit));
}

export function restoreTask(taskId: string, bucket: Bucket): AppThunk {
  return runPlusTransaction(async ({ db, now }) => {
    await getTaskWithStatus(db, taskId, 'archived');
    await updateTask(db, taskId, getRestoreChanges(bucket, now));
  });
}
