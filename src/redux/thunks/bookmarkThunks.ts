import {
  deleteBookmarkOfTask,
  findBookmark,
  insertBookmark,
} from '../../db/repositories/bookmarkRepository';
import type { Bookmark, BookmarkFields } from '../../domain/bookmarks/bookmark';
import type { AppThunk } from '../store';
import { runQuery } from './runQuery';
import { runPlusTransaction } from './runTransaction';

export function loadBookmark(
  taskId: string,
): AppThunk<Promise<Bookmark | null>> {
  return runQuery(db => findBookmark(db, taskId));
}

/** Two blank fields remove the bookmark. */
export function saveBookmark(taskId: string, fields: BookmarkFields): AppThunk {
  const doneSoFar = fields.doneSoFar.trim();
  const nextStep = fields.nextStep.trim();

  return runPlusTransaction(async ({ db, now, generateId }) => {
    await deleteBookmarkOfTask(db, taskId);
    if (doneSoFar !== '' || nextStep !== '') {
      await insertBookmark(db, {
        id: generateId(),
        taskId,
        doneSoFar,
        nextStep,
        updatedAt: now,
      });
    }
  });
}
