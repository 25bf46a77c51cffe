import {
  applyCloudResults,
  getCloudBatch,
  type FallbackReason,
} from '../../domain/cloud/cloudSorting';
import {
  addCall,
  DAILY_CALL_LIMIT,
  getCurrentUsage,
} from '../../domain/cloud/quota';
import type { SortedItem } from '../../domain/sorting/sortOnDevice';
import { QuotaExceededError } from '../../services/api/ApiClient';
import { assertPlusActive } from '../entitlement';
import { selectIsPlusActive, selectSettings } from '../selectors';
import type { AppThunk } from '../store';
import { updateSettings } from './preferenceThunks';

interface SortOutcome {
  items: SortedItem[];
  fallbackReason: FallbackReason | null;
}

export function loadRemainingCallCount(): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { preferences, clock }) => {
    const { callsUsed } = getCurrentUsage(
      await preferences.read('cloudUsage'),
      clock.getTimestamp(),
    );
    return Math.max(0, DAILY_CALL_LIMIT - callsUsed);
  };
}

/** Withdrawing needs no Plus, and aborts the calls in flight. */
export function setCloudConsent(cloudConsent: boolean): AppThunk {
  return async (dispatch, getState, { clock, pendingCloudCalls }) => {
    if (cloudConsent) {
      assertPlusActive(getState());
    } else {
      pendingCloudCalls.forEach(controller => controller.abort());
    }
    await dispatch(
      updateSettings({ cloudConsent, cloudConsentAt: clock.getTimestamp() }),
    );
  };
}

function requestCloudSort(
  items: SortedItem[],
  signal: AbortSignal,
): AppThunk<Promise<SortOutcome>> {
  return async (
    dispatch,
    _getState,
    { apiClient, networkMonitor, preferences, clock, generateId },
  ) => {
    const texts = getCloudBatch(items);
    if (texts.length === 0) {
      return { items, fallbackReason: 'tooManyItems' };
    }
    if ((await dispatch(loadRemainingCallCount())) === 0) {
      return { items, fallbackReason: 'limitReached' };
    }
    if (!(await networkMonitor.isConnected())) {
      return { items, fallbackReason: 'offline' };
    }
    const { installId } = await preferences.update(
      'installation',
      stored => stored ?? { installId: generateId() },
    );
    await preferences.update('cloudUsage', stored =>
      addCall(getCurrentUsage(stored, clock.getTimestamp()), texts),
    );
    const results = await apiClient.sortItems(
      { installId, items: texts },
      signal,
    );
    return {
      items: applyCloudResults(items, results),
      fallbackReason: texts.length < items.length ? 'tooManyItems' : null,
    };
  };
}

/** Makes at most one call, and never rejects: on any failure it returns `items` as they are. */
export function sortInCloud(
  items: SortedItem[],
): AppThunk<Promise<SortOutcome>> {
  return async (dispatch, getState, { pendingCloudCalls, logError }) => {
    if (
      !selectIsPlusActive(getState()) ||
      !selectSettings(getState()).cloudConsent ||
      items.length === 0
    ) {
      return { items, fallbackReason: null };
    }
    const controller = new AbortController();
    pendingCloudCalls.add(controller);
    try {
      return await dispatch(requestCloudSort(items, controller.signal));
    } catch (error) {
      logError(error);
      return {
        items,
        fallbackReason:
          error instanceof QuotaExceededError ? 'limitReached' : 'noAnswer',
      };
    } finally {
      pendingCloudCalls.delete(controller);
    }
  };
}
