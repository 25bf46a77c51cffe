import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { TimeoutError } from '../../services/applyTimeout';

interface BillingRequest {
  sendRequest: (request: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
}

const TIMEOUT_MESSAGE =
  'The store didn’t answer in time. If a purchase still goes through, Plus turns on by itself.';

export function useBillingRequest(): BillingRequest {
  const { showToast } = useToast();
  const [isPending, setIsPending] = useState(false);

  const sendRequest = useAsyncHandler(
    async (request: () => Promise<unknown>) => {
      setIsPending(true);
      try {
        await request();
      } catch (error) {
        if (!(error instanceof TimeoutError)) {
          throw error;
        }
        showToast({ message: TIMEOUT_MESSAGE });
      } finally {
        setIsPending(false);
      }
    },
  );

  return { sendRequest, isPending };
}
