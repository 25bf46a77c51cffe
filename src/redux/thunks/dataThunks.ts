import { deleteUserRows } from '../../db/deleteUserRows';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { selectSettings } from '../selectors';
import { draftChanged } from '../slices/captureSlice';
import { profileLoaded } from '../slices/profileSlice';
import { reviewStarted } from '../slices/reviewSlice';
import type { AppThunk } from '../store';
import { updateSettings } from './preferenceThunks';
import { runTransaction } from './runTransaction';

/** Keeps the install id, `CloudUsage`, the backup choice and the subscription. */
export function deleteAllData(): AppThunk {
  return async (
    dispatch,
    getState,
    { database, preferences, notificationScheduler, backupService },
  ) => {
    await dispatch(runTransaction(({ db }) => deleteUserRows(db)));
    dispatch(draftChanged(''));
    dispatch(reviewStarted({ proposals: [], fallbackReason: null }));
    await notificationScheduler.cancelAll();

    const { backupOn, plusActive, plusExpiresAt } = selectSettings(getState());
    await dispatch(
      updateSettings({
        ...DEFAULT_SETTINGS,
        backupOn,
        plusActive,
        plusExpiresAt,
      }),
    );
    await preferences.remove('profile');
    await database.compact();
    // File operations can reset the backup exclusion on iOS.
    await backupService.setBackupEnabled(backupOn);
    dispatch(profileLoaded(null));
  };
}

/** The stored setting is applied to the OS at every launch, so it must match what the OS accepted. */
export function setBackupOn(backupOn: boolean): AppThunk {
  return async (dispatch, _getState, { backupService }) => {
    await dispatch(updateSettings({ backupOn }));
    try {
      await backupService.setBackupEnabled(backupOn);
    } catch (error) {
      await dispatch(updateSettings({ backupOn: !backupOn }));
      throw error;
    }
  };
}
