import { eq, sql } from 'drizzle-orm';
import type { Recurring } from '../../domain/recurring/recurring';
import type { QueryBuilder } from '../database';
import { recurringTable } from '../schema';

export function listRecurrings(db: QueryBuilder): Promise<Recurring[]> {
  return db
    .select()
    .from(recurringTable)
    .orderBy(sql`rowid`);
}

export async function insertRecurring(
  db: QueryBuilder,
  recurring: Recurring,
): Promise<void> {
  await db.insert(recurringTable).values(recurring);
}

export async function updateRecurring(
  db: QueryBuilder,
  recurringId: string,
  changes: Partial<Omit<Recurring, 'id'>>,
): Promise<void> {
  await db
    .update(recurringTable)
    .set(changes)
    .where(eq(recurringTable.id, recurringId));
}

/** Its tasks stay, with `recurringId` set to null. */
export async function deleteRecurringRow(
  db: QueryBuilder,
  recurringId: string,
): Promise<void> {
  await db.delete(recurringTable).where(eq(recurringTable.id, recurringId));
}
