import type { QueryBuilder } from '../../db/database';
import {
  deleteCharmOfTask,
  insertCharm,
  listNewestCharms,
} from '../../db/repositories/charmRepository';
import { listRecurrings } from '../../db/repositories/recurringRepository';
import {
  getTaskWithStatus,
  listOpenTasks,
  updateTask,
} from '../../db/repositories/taskRepository';
import { RECENT_CHARM_COUNT } from '../../db/snapshot';
import { pickCharmDesign, type Charm } from '../../domain/charms/charm';
import type { Bucket, Task } from '../../domain/tasks/task';
import type { AppThunk } from '../store';
import { runTransaction, type TransactionContext } from './runTransaction';

export function completeTask(taskId: string): AppThunk<Promise<Charm>> {
  return runTransaction(
    async ({ db, now, today, generateId, getRandomNumber }) => {
      await getTaskWithStatus(db, taskId, 'open');
      const recentCharms = await listNewestCharms(db, RECENT_CHARM_COUNT);
      const charm: Charm = {
        ...pickCharmDesign(recentCharms, getRandomNumber),
        id: generateId(),
        taskId,
        earnedAt: now,
        earnedOn: today,
      };
      await updateTask(db, taskId, {
        status: 'done',
        doneAt: now,
        doneOn: today,
      });
      await insertCharm(db, charm);
      return charm;
    },
  );
}

/**
 * The `recurringId` for a task that becomes open again: null when the
 * `Recurring` was deleted or already has another open task.
 */
export async function resolveRecurringId(
  db: QueryBuilder,
  { recurringId }: Task,
): Promise<string | null> {
  const recurrings = await listRecurrings(db);
  const openTasks = await listOpenTasks(db);
  const isAvailable =
    recurrings.some(({ id }) => id === recurringId) &&
    openTasks.every(task => task.recurringId !== recurringId);
  return isAvailable ? recurringId : null;
}

/** Reverts `completeTask` and removes the charm. */
export function reopenTask(taskId: string): AppThunk {
  return runTransaction(async ({ db }) => {
    const task = await getTaskWithStatus(db, taskId, 'done');
    const recurringId = await resolveRecurringId(db, task);
    await deleteCharmOfTask(db, taskId);
    await updateTask(db, taskId, {
      status: 'open',
      doneAt: null,
      doneOn: null,
      recurringId,
    });
  });
}

/** Returns the tasks as they were before the move, for `revertTaskMoves`. */
export async function applyTaskMoves(
  { db, now }: TransactionContext,
  taskIds: string[],
  bucket: Bucket,
): Promise<Task[]> {
  const previousTasks: Task[] = [];
  for (const taskId of taskIds) {
    previousTasks.push(await getTaskWithStatus(db, taskId, 'open'));
    await updateTask(db, taskId, { bucket, bucketedAt: now });
  }
  return previousTasks;
}

export function moveTasks(
  taskIds: string[],
  bucket: Bucket,
): AppThunk<Promise<Task[]>> {
  return runTransaction(context => applyTaskMoves(context, taskIds, bucket));
}

export function revertTaskMoves(previousTasks: Task[]): AppThunk {
  return runTransaction(async ({ db }) => {
    for (const { id, bucket, bucketedAt } of previousTasks) {
      await updateTask(db, id, { bucket, bucketedAt });
    }
  });
}
