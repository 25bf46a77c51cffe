import {
  listRecurrings,
  updateRecurring,
} from '../../db/repositories/recurringRepository';
import {
  insertTask,
  listOpenTasks,
  updateTask,
} from '../../db/repositories/taskRepository';
import { planRollover } from '../../domain/rollover/rollover';
import type { AppThunk } from '../store';
import { runTransaction, type TransactionContext } from './runTransaction';

/** Also call this after a `Recurring` is created or changed, to generate its task for today. */
export async function applyRollover({
  db,
  today,
  now,
  dayStartHour,
  generateId,
}: TransactionContext): Promise<void> {
  const plan = planRollover({
    openTasks: await listOpenTasks(db),
    recurrings: await listRecurrings(db),
    now,
    dayStartHour,
    generateId,
  });
  for (const task of plan.newTasks) {
    await insertTask(db, task);
  }
  for (const { id, ...changes } of plan.changedTasks) {
    await updateTask(db, id, changes);
  }
  for (const recurringId of plan.generatedRecurringIds) {
    await updateRecurring(db, recurringId, { lastGeneratedOn: today });
  }
}

export function runRollover(): AppThunk {
  return runTransaction(applyRollover);
}
