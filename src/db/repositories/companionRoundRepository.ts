import { eq } from 'drizzle-orm';
import type { CompanionRound } from '../../domain/companion/companionRound';
import type { Timestamp } from '../../domain/dates/localDate';
import type { QueryBuilder } from '../database';
import { companionRoundTable, taskTable } from '../schema';
import { taskColumns } from './taskRepository';

/** Returns null when there is no round or its task is no longer open. */
export async function findCompanionRound(
  db: QueryBuilder,
): Promise<CompanionRound | null> {
  const round = await db
    .select({ task: taskColumns, endsAt: companionRoundTable.endsAt })
    .from(companionRoundTable)
    .innerJoin(taskTable, eq(taskTable.id, companionRoundTable.taskId))
    .where(eq(taskTable.status, 'open'))
    .get();
  return round ?? null;
}

export async function deleteCompanionRound(db: QueryBuilder): Promise<void> {
  await db.delete(companionRoundTable);
}

export async function saveCompanionRound(
  db: QueryBuilder,
  taskId: string,
  endsAt: Timestamp,
): Promise<void> {
  await deleteCompanionRound(db);
  await db.insert(companionRoundTable).values({ taskId, endsAt });
}
