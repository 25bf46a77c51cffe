import {
  deleteRecurringRow,
  insertRecurring,
  updateRecurring,
} from '../../db/repositories/recurringRepository';
import {
  findTask,
  insertTask,
  updateTask,
} from '../../db/repositories/taskRepository';
import {
  listTypeCorrections,
  saveTypeCorrection,
} from '../../db/repositories/typeCorrectionRepository';
import type { Weekday } from '../../domain/dates/localDate';
import type { TypeCorrection } from '../../domain/sorting/classification/typeCorrection';
import {
  createTask,
  getEditChanges,
  type TaskFields,
} from '../../domain/tasks/task';
import { normalizeTitle } from '../../domain/tasks/taskValidation';
import type { AppThunk } from '../store';
import { runQuery } from './runQuery';
import { runTransaction, type TransactionContext } from './runTransaction';

export interface TaskForm extends TaskFields {
  /** null when the task does not recur. */
  weekdays: Weekday[] | null;
  /** True when the user chose `typeId`, which sorting then learns. */
  isTypeEdited: boolean;
}

/** Creates, updates or deletes the task's `Recurring`, and returns its id. */
async function syncRecurring(
  { db, today, generateId }: TransactionContext,
  recurringId: string | null,
  { title, typeId, weekdays }: Pick<TaskForm, 'title' | 'typeId' | 'weekdays'>,
): Promise<string | null> {
  if (!weekdays) {
    if (recurringId) {
      await deleteRecurringRow(db, recurringId);
    }
    return null;
  }
  if (recurringId) {
    await updateRecurring(db, recurringId, { title, typeId, weekdays });
    return recurringId;
  }
  const id = generateId();
  await insertRecurring(db, {
    id,
    title,
    typeId,
    weekdays,
    active: true,
    lastGeneratedOn: today,
  });
  return id;
}

/** Adds a task when `taskId` is undefined. */
export function saveTaskForm(
  taskId: string | undefined,
  { weekdays, isTypeEdited, ...formFields }: TaskForm,
): AppThunk {
  const fields = { ...formFields, title: normalizeTitle(formFields.title) };

  return runTransaction(async context => {
    const { db, now, generateId } = context;
    const task = taskId ? await findTask(db, taskId) : undefined;
    const recurringId = await syncRecurring(
      context,
      task?.recurringId ?? null,
      { ...fields, weekdays },
    );
    if (task) {
      await updateTask(db, task.id, {
        ...getEditChanges(task, fields, now),
        recurringId,
      });
    } else {
      await insertTask(
        db,
        createTask({ ...fields, id: generateId(), recurringId }, now),
      );
    }
    if (isTypeEdited) {
      await saveTypeCorrection(db, fields, now);
    }
  });
}

export function loadTypeCorrections(): AppThunk<Promise<TypeCorrection[]>> {
  return runQuery(listTypeCorrections);
}
