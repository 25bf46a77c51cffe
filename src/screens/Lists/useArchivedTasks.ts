import { useCallback } from 'react';
import type { Task } from '../../domain/tasks/task';
import {
  usePagedQuery,
  type PagedQueryResult,
} from '../../hooks/usePagedQuery';
import { loadArchivedTasks } from '../../redux/thunks/archiveThunks';

const PAGE_SIZE = 30;

export function useArchivedTasks(searchText: string): PagedQueryResult<Task> {
  return usePagedQuery(
    useCallback(
      (limit: number) => loadArchivedTasks(searchText, limit),
      [searchText],
    ),
    PAGE_SIZE,
  );
}
