import type { QueryBuilder } from '../../db/database';
import { readSnapshot } from '../../db/snapshot';
import {
  getLocalDate,
  type LocalDate,
  type Timestamp,
} from '../../domain/dates/localDate';
import type { Dependencies } from '../../services/dependencies';
import { assertPlusActive } from '../entitlement';
import { selectSettings } from '../selectors';
import { snapshotLoaded } from '../slices/snapshotSlice';
import type { AppThunk } from '../store';

export interface TransactionContext
  extends Pick<Dependencies, 'generateId' | 'getRandomNumber'> {
  db: QueryBuilder;
  now: Timestamp;
  today: LocalDate;
  dayStartHour: number;
}

/**
 * Runs `applyChange` and reads a new snapshot in one transaction. The store
 * updates only after the commit, so it always agrees with the database.
 */
export function runTransaction<Result>(
  applyChange: (context: TransactionContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (
    dispatch,
    getState,
    { database, clock, generateId, getRandomNumber },
  ) => {
    const { result, snapshot } = await database.write(async db => {
      const { dayStartHour } = selectSettings(getState());
      const now = clock.getTimestamp();
      const today = getLocalDate(now, dayStartHour);
      return {
        result: await applyChange({
          db,
          now,
          today,
          dayStartHour,
          generateId,
          getRandomNumber,
        }),
        snapshot: await readSnapshot(db, today),
      };
    });
    dispatch(snapshotLoaded(snapshot));
    return result;
  };
}

/** `runTransaction` for a Plus feature. Rejects with `PlusRequiredError` on the free tier. */
export function runPlusTransaction<Result>(
  applyChange: (context: TransactionContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    assertPlusActive(getState());
    return dispatch(runTransaction(applyChange));
  };
}
