import { useCallback, useState } from 'react';
import type { AppThunk } from '../redux/store';
import { useQuery, type QueryResult } from './useQuery';

export interface PagedQueryResult<Row> extends QueryResult<Row[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/**
 * `useQuery` with a row limit that grows by `pageSize`. Every load reads from the
 * first row, so an edit or an Undo cannot leave a stale or repeated row.
 */
export function usePagedQuery<Row>(
  createThunk: (limit: number) => AppThunk<Promise<Row[]>>,
  pageSize: number,
): PagedQueryResult<Row> {
  const [limit, setLimit] = useState(pageSize);
  const result = useQuery(
    useCallback(() => createThunk(limit), [createThunk, limit]),
  );
  const rowCount = result.data?.length ?? 0;
  const hasNextPage = rowCount >= limit;

  function loadNextPage(): void {
    if (hasNextPage) {
      setLimit(rowCount + pageSize);
    }
  }

  return { ...result, hasNextPage, loadNextPage };
}
