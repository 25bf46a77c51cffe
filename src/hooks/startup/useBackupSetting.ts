import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { selectSettings } from '../../redux/selectors';
import type { RootState } from '../../redux/store';

/** Applies `Settings.backupOn` to the OS at launch. It runs only after the settings were read. */
export function useBackupSetting(): void {
  const { backupService, logError } = useDependencies();
  const store = useStore<RootState>();

  useEffect(() => {
    backupService
      .setBackupEnabled(selectSettings(store.getState()).backupOn)
      .catch(logError);
  }, [backupService, store, logError]);
}
