import { openDatabase } from '../db/database';
import { createPreferences } from '../db/preferences';
import { getCaptureDraft } from '../db/repositories/captureDraftRepository';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import type { Dependencies } from '../services/dependencies';
import { draftChanged } from './slices/captureSlice';
import { profileLoaded } from './slices/profileSlice';
import { settingsLoaded } from './slices/settingsSlice';
import { createAppStore, type AppStore } from './store';
import { runRollover } from './thunks/rolloverThunks';

/** Opens the storage and returns a store that is ready to render. A failure deletes nothing. */
export async function loadAppStore(
  dependencies: Dependencies,
): Promise<AppStore> {
  const preferences = createPreferences(dependencies.keyValueStorage);
  const [settings, profile] = await Promise.all([
    preferences.read('settings'),
    preferences.read('profile'),
  ]);
  const database = await openDatabase(dependencies.sqlDriver);

  const store = createAppStore({
    ...dependencies,
    database,
    preferences,
    pendingCloudCalls: new Set(),
  });
  store.dispatch(settingsLoaded({ ...DEFAULT_SETTINGS, ...settings }));
  store.dispatch(profileLoaded(profile));
  store.dispatch(draftChanged(await database.read(getCaptureDraft)));
  await store.dispatch(runRollover());
  return store;
}
