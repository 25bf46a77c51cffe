import { eq, sql } from 'drizzle-orm';
import type { Timestamp } from '../../domain/dates/localDate';
import type { TypeCorrection } from '../../domain/sorting/classification/typeCorrection';
import type { Task } from '../../domain/tasks/task';
import { normalizeForSearch } from '../../domain/text/text';
import type { QueryBuilder } from '../database';
import { typeCorrectionTable } from '../schema';

const MAX_LOADED_CORRECTION_COUNT = 1000;

/** Newest first. */
export function listTypeCorrections(
  db: QueryBuilder,
): Promise<TypeCorrection[]> {
  return db
    .select()
    .from(typeCorrectionTable)
    .orderBy(sql`rowid desc`)
    .limit(MAX_LOADED_CORRECTION_COUNT);
}

export async function saveTypeCorrection(
  db: QueryBuilder,
  { title, typeId }: Pick<Task, 'title' | 'typeId'>,
  now: Timestamp,
): Promise<void> {
  const normalizedTitle = normalizeForSearch(title);
  await db
    .delete(typeCorrectionTable)
    .where(eq(typeCorrectionTable.normalizedTitle, normalizedTitle));
  await db
    .insert(typeCorrectionTable)
    .values({ normalizedTitle, typeId, updatedAt: now });
}
