import { useCallback } from 'react';
import type { Bookmark } from '../domain/bookmarks/bookmark';
import { loadBookmark } from '../redux/thunks/bookmarkThunks';
import { useQuery, type QueryResult } from './useQuery';

export function useBookmark(taskId: string): QueryResult<Bookmark | null> {
  return useQuery(useCallback(() => loadBookmark(taskId), [taskId]));
}
