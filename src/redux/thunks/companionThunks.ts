import {
  deleteCompanionRound,
  findCompanionRound,
  saveCompanionRound,
} from '../../db/repositories/companionRoundRepository';
import {
  ROUND_DURATION_MS,
  type CompanionRound,
} from '../../domain/companion/companionRound';
import type { AppThunk } from '../store';
import { runQuery } from './runQuery';
import { runPlusTransaction, runTransaction } from './runTransaction';

const NOTIFICATION_ID = 'companion';

export type RoundNotificationStatus = 'exact' | 'inexact' | 'denied';

export function loadCompanionRound(): AppThunk<Promise<CompanionRound | null>> {
  return runQuery(findCompanionRound);
}

export function startCompanionRound(taskId: string): AppThunk {
  return runPlusTransaction(({ db, now }) =>
    saveCompanionRound(db, taskId, now + ROUND_DURATION_MS),
  );
}

/** Schedules the notification for the end of the stored round, replacing any earlier one. */
export function scheduleRoundNotification(): AppThunk<
  Promise<RoundNotificationStatus>
> {
  return async (dispatch, _getState, { notificationScheduler, clock }) => {
    if (!(await notificationScheduler.hasPermission())) {
      return 'denied';
    }
    const round = await dispatch(loadCompanionRound());
    if (round && round.endsAt > clock.getTimestamp()) {
      await notificationScheduler.schedule({
        id: NOTIFICATION_ID,
        kind: 'companion',
        title: 'That’s 3 minutes',
        body: 'One more round, or stop here. Both are fine.',
        timestamp: round.endsAt,
      });
    }
    return (await notificationScheduler.canScheduleExactly())
      ? 'exact'
      : 'inexact';
  };
}

export function cancelRoundNotification(): AppThunk {
  return (_dispatch, _getState, { notificationScheduler }) =>
    notificationScheduler.cancel([NOTIFICATION_ID]);
}

export function stopCompanionRound(): AppThunk {
  return async dispatch => {
    await Promise.all([
      dispatch(runTransaction(({ db }) => deleteCompanionRound(db))),
      dispatch(cancelRoundNotification()),
    ]);
  };
}
