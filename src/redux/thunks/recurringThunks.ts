import type { QueryBuilder } from '../../db/database';
import {
  deleteRecurringRow,
  insertRecurring,
  updateRecurring,
} from '../../db/repositories/recurringRepository';
import {
  listOpenTasks,
  updateTask,
} from '../../db/repositories/taskRepository';
import { listTaskTypes } from '../../db/repositories/taskTypeRepository';
import type { Recurring } from '../../domain/recurring/recurring';
import type { Task } from '../../domain/tasks/task';
import { normalizeTitle } from '../../domain/tasks/taskValidation';
import { getTaskType } from '../../domain/taskTypes/taskType';
import type { AppThunk } from '../store';
import { applyRollover } from './rolloverThunks';
import { runTransaction } from './runTransaction';

export type RecurringForm = Pick<Recurring, 'title' | 'typeId' | 'weekdays'>;

async function findOpenTaskOfRecurring(
  db: QueryBuilder,
  recurringId: string,
): Promise<Task | undefined> {
  return (await listOpenTasks(db)).find(
    task => task.recurringId === recurringId,
  );
}

/** Adds a `Recurring` when `recurringId` is undefined. An edit also applies to its open task. */
export function saveRecurringForm(
  recurringId: string | undefined,
  { title, typeId, weekdays }: RecurringForm,
): AppThunk {
  const sharedFields = { title: normalizeTitle(title), typeId };

  return runTransaction(async context => {
    const { db, generateId } = context;
    if (recurringId) {
      await updateRecurring(db, recurringId, { ...sharedFields, weekdays });
      const openTask = await findOpenTaskOfRecurring(db, recurringId);
      if (openTask) {
        await updateTask(db, openTask.id, sharedFields);
      }
    } else {
      await insertRecurring(db, {
        ...sharedFields,
        id: generateId(),
        weekdays,
        active: true,
        lastGeneratedOn: null,
      });
    }
    await applyRollover(context);
  });
}

export function changeRecurringSchedule(
  recurringId: string,
  changes: Partial<Pick<Recurring, 'weekdays' | 'active'>>,
): AppThunk {
  return runTransaction(async context => {
    await updateRecurring(context.db, recurringId, changes);
    await applyRollover(context);
  });
}

interface DeletedRecurring {
  recurring: Recurring;
  openTaskId: string | undefined;
}

/** Keeps the tasks and charms. Returns what `revertRecurringDeletion` needs. */
export function deleteRecurring(
  recurring: Recurring,
): AppThunk<Promise<DeletedRecurring>> {
  return runTransaction(async ({ db }) => {
    const openTask = await findOpenTaskOfRecurring(db, recurring.id);
    await deleteRecurringRow(db, recurring.id);
    return { recurring, openTaskId: openTask?.id };
  });
}

export function revertRecurringDeletion({
  recurring,
  openTaskId,
}: DeletedRecurring): AppThunk {
  return runTransaction(async ({ db }) => {
    await insertRecurring(db, {
      ...recurring,
      typeId: getTaskType(await listTaskTypes(db), recurring.typeId).id,
    });
    if (openTaskId) {
      await updateTask(db, openTaskId, { recurringId: recurring.id });
    }
  });
}
