import { and, count, desc, eq, isNull, lt } from 'drizzle-orm';
import type { LocalDate, Timestamp } from '../../domain/dates/localDate';
import type { WeeklyLetter } from '../../domain/letters/weeklyLetter';
import type { QueryBuilder } from '../database';
import { weeklyLetterTable } from '../schema';

/** The letters of the weeks that start before `endDate`, newest first. */
export function listLettersBefore(
  db: QueryBuilder,
  endDate: LocalDate,
  limit: number,
): Promise<WeeklyLetter[]> {
  return db
    .select()
    .from(weeklyLetterTable)
    .where(lt(weeklyLetterTable.weekStart, endDate))
    .orderBy(desc(weeklyLetterTable.weekStart))
    .limit(limit);
}

export function findLetter(
  db: QueryBuilder,
  weekStart: LocalDate,
): Promise<WeeklyLetter | undefined> {
  return db
    .select()
    .from(weeklyLetterTable)
    .where(eq(weeklyLetterTable.weekStart, weekStart))
    .get();
}

export async function countLetters(db: QueryBuilder): Promise<number> {
  const [{ letterCount }] = await db
    .select({ letterCount: count() })
    .from(weeklyLetterTable);
  return letterCount;
}

export async function insertLetter(
  db: QueryBuilder,
  letter: WeeklyLetter,
): Promise<void> {
  await db.insert(weeklyLetterTable).values(letter);
}

/** Unlocks the letter of `weekStart`, or every letter when it is omitted. */
export async function unlockLetters(
  db: QueryBuilder,
  now: Timestamp,
  weekStart?: LocalDate,
): Promise<void> {
  await db
    .update(weeklyLetterTable)
    .set({ unlockedAt: now })
    .where(
      and(
        isNull(weeklyLetterTable.unlockedAt),
        weekStart ? eq(weeklyLetterTable.weekStart, weekStart) : undefined,
      ),
    );
}
