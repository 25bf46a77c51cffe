import { eq } from 'drizzle-orm';
import type { Bookmark } from '../../domain/bookmarks/bookmark';
import type { QueryBuilder } from '../database';
import { bookmarkTable } from '../schema';

export async function findBookmark(
  db: QueryBuilder,
  taskId: string,
): Promise<Bookmark | null> {
  return (
    (await db
      .select()
      .from(bookmarkTable)
      .where(eq(bookmarkTable.taskId, taskId))
      .get()) ?? null
  );
}

export async function insertBookmark(
  db: QueryBuilder,
  bookmark: Bookmark,
): Promise<void> {
  await db.insert(bookmarkTable).values(bookmark);
}

export async function deleteBookmarkOfTask(
  db: QueryBuilder,
  taskId: string,
): Promise<void> {
  await db.delete(bookmarkTable).where(eq(bookmarkTable.taskId, taskId));
}
