import type { QueryBuilder } from '../../db/database';
import type { AppThunk } from '../store';

export function runQuery<Result>(
  query: (db: QueryBuilder) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (_dispatch, _getState, { database }) => database.read(query);
}
