import type { ProfileAnswers } from '../../domain/profile/profile';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../domain/settings/settings';
import { profileLoaded } from '../slices/profileSlice';
import { settingsLoaded } from '../slices/settingsSlice';
import type { AppThunk } from '../store';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { preferences }) => {
    const settings = await preferences.update('settings', storedSettings => ({
      ...DEFAULT_SETTINGS,
      ...storedSettings,
      ...changes,
    }));
    dispatch(settingsLoaded(settings));
  };
}

export function saveProfile(answers: ProfileAnswers): AppThunk {
  return async (dispatch, _getState, { preferences, clock }) => {
    const profile = await preferences.update('profile', () => ({
      answers,
      updatedAt: clock.getTimestamp(),
    }));
    dispatch(profileLoaded(profile));
  };
}
