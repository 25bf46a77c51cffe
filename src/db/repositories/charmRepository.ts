import { between, count, desc, eq, gte } from 'drizzle-orm';
import type { Charm } from '../../domain/charms/charm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { QueryBuilder } from '../database';
import { charmTable } from '../schema';

/** Newest first. */
export function listNewestCharms(
  db: QueryBuilder,
  limit: number,
): Promise<Charm[]> {
  return db
    .select()
    .from(charmTable)
    .orderBy(desc(charmTable.earnedOn), desc(charmTable.earnedAt))
    .limit(limit);
}

/** Both dates are inclusive. */
export async function countCharmsBetween(
  db: QueryBuilder,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<number> {
  const [{ charmCount }] = await db
    .select({ charmCount: count() })
    .from(charmTable)
    .where(between(charmTable.earnedOn, startDate, endDate));
  return charmCount;
}

/** Oldest first. Both dates are inclusive. */
export function listCharmsBetween(
  db: QueryBuilder,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Charm[]> {
  return db
    .select()
    .from(charmTable)
    .where(between(charmTable.earnedOn, startDate, endDate))
    .orderBy(charmTable.earnedOn, charmTable.earnedAt);
}

export async function countCharms(db: QueryBuilder): Promise<number> {
  const [{ charmCount }] = await db
    .select({ charmCount: count() })
    .from(charmTable);
  return charmCount;
}

/** The earliest date with a charm, on or after `startDate` if that is given. */
export async function findFirstCharmDate(
  db: QueryBuilder,
  startDate?: LocalDate,
): Promise<LocalDate | undefined> {
  const charm = await db
    .select({ earnedOn: charmTable.earnedOn })
    .from(charmTable)
    .where(startDate ? gte(charmTable.earnedOn, startDate) : undefined)
    .orderBy(charmTable.earnedOn)
    .limit(1)
    .get();
  return charm?.earnedOn;
}

export async function insertCharm(
  db: QueryBuilder,
  charm: Charm,
): Promise<void> {
  await db.insert(charmTable).values(charm);
}

export async function deleteCharmOfTask(
  db: QueryBuilder,
  taskId: string,
): Promise<void> {
  await db.delete(charmTable).where(eq(charmTable.taskId, taskId));
}
