import { applyTimeout } from '../../services/applyTimeout';
import type { Entitlement, Plan } from '../../services/billing/Billing';
import { selectIsPlusActive, selectSettings } from '../selectors';
import type { AppThunk } from '../store';
import { updateSettings } from './preferenceThunks';

const BILLING_TIMEOUT_MS = 15_000;

export function applyEntitlement({
  plusActive,
  expiresAt,
}: Entitlement): AppThunk {
  return updateSettings({ plusActive, plusExpiresAt: expiresAt });
}

export function loadPlans(): AppThunk<Promise<Plan[]>> {
  return (_dispatch, _getState, { billing }) =>
    applyTimeout(billing.getPlans(), BILLING_TIMEOUT_MS);
}

/** A cancelled purchase changes nothing. A success after the timeout arrives through `onChange`. */
export function purchasePlan(planId: string): AppThunk {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await applyTimeout(
      billing.purchase(planId),
      BILLING_TIMEOUT_MS,
    );
    if (entitlement.plusActive) {
      await dispatch(applyEntitlement(entitlement));
    }
  };
}

/** Resolves with true when the store has an active subscription. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await applyTimeout(
      billing.restore(),
      BILLING_TIMEOUT_MS,
    );
    await dispatch(applyEntitlement(entitlement));
    return entitlement.plusActive;
  };
}

/** Checks a stored subscription with the store. A failed check keeps Plus until `plusExpiresAt`. */
export function revalidateEntitlement(): AppThunk {
  return async (dispatch, getState, { clock, logError }) => {
    if (!selectIsPlusActive(getState())) {
      return;
    }
    try {
      await dispatch(restorePurchases());
    } catch (error) {
      logError(error);
      const { plusExpiresAt } = selectSettings(getState());
      if (plusExpiresAt !== null && plusExpiresAt <= clock.getTimestamp()) {
        await dispatch(updateSettings({ plusActive: false }));
      }
    }
  };
}
