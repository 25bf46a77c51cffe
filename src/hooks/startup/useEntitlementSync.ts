import { useCallback, useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useAppDispatch } from '../../redux/hooks';
import {
  applyEntitlement,
  revalidateEntitlement,
} from '../../redux/thunks/billingThunks';
import { useForegroundEffect } from '../useForegroundListener';

/** Follows renewals and lapses, and revalidates at launch and on return to the foreground. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing, logError } = useDependencies();

  useEffect(
    () =>
      billing.onChange(entitlement =>
        dispatch(applyEntitlement(entitlement)).catch(logError),
      ),
    [billing, dispatch, logError],
  );

  useForegroundEffect(
    useCallback(() => {
      dispatch(revalidateEntitlement()).catch(logError);
    }, [dispatch, logError]),
  );
}
