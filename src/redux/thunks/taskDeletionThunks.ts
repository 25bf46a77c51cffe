import {
  findBookmark,
  insertBookmark,
} from '../../db/repositories/bookmarkRepository';
import {
  deleteTaskRow,
  getTaskWithStatus,
  insertTask,
} from '../../db/repositories/taskRepository';
import { listTaskTypes } from '../../db/repositories/taskTypeRepository';
import type { Bookmark } from '../../domain/bookmarks/bookmark';
import type { Task } from '../../domain/tasks/task';
import { getTaskType } from '../../domain/taskTypes/taskType';
import type { AppThunk } from '../store';
import { runPlusTransaction, runTransaction } from './runTransaction';
import { resolveRecurringId } from './taskThunks';

interface DeletedTask {
  task: Task;
  bookmark: Bookmark | null;
}

/** Returns the deleted rows, for `revertTaskDeletion`. Archived tasks are read-only without Plus. */
export function deleteTask({
  id,
  status,
}: Task): AppThunk<Promise<DeletedTask>> {
  const runDeletion =
    status === 'archived' ? runPlusTransaction : runTransaction;
  return runDeletion(async ({ db }) => {
    const task = await getTaskWithStatus(db, id, status);
    const bookmark = await findBookmark(db, id);
    await deleteTaskRow(db, id);
    return { task, bookmark };
  });
}

export function revertTaskDeletion({ task, bookmark }: DeletedTask): AppThunk {
  return runTransaction(async ({ db }) => {
    await insertTask(db, {
      ...task,
      typeId: getTaskType(await listTaskTypes(db), task.typeId).id,
      recurringId: await resolveRecurringId(db, task),
    });
    if (bookmark) {
      await insertBookmark(db, bookmark);
    }
  });
}
