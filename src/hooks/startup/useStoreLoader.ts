import { useEffect, useState } from 'react';
import { loadAppStore } from '../../redux/loadAppStore';
import type { AppStore } from '../../redux/store';
import type { Dependencies } from '../../services/dependencies';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; store: AppStore };

export function useStoreLoader(
  dependencies: Dependencies,
): LoadState & { retry: () => void } {
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      loadAppStore(dependencies).then(
        store => setState({ status: 'ready', store }),
        error => {
          dependencies.logError(error);
          setState({ status: 'failed' });
        },
      );
    }
  }, [dependencies, isLoading]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
