import { eq } from 'drizzle-orm';
import type { QueryBuilder } from './database';
import {
  bookmarkTable,
  captureDraftTable,
  cardSessionTable,
  charmTable,
  companionRoundTable,
  recurringTable,
  reportTable,
  taskTable,
  taskTypeTable,
  typeCorrectionTable,
  weeklyLetterTable,
} from './schema';

/** Deletes every row except the default task types, referencing tables first. */
export async function deleteUserRows(db: QueryBuilder): Promise<void> {
  for (const table of [
    captureDraftTable,
    cardSessionTable,
    reportTable,
    weeklyLetterTable,
    typeCorrectionTable,
    companionRoundTable,
    bookmarkTable,
    charmTable,
    taskTable,
    recurringTable,
  ]) {
    await db.delete(table);
  }
  await db.delete(taskTypeTable).where(eq(taskTypeTable.isDefault, false));
}
