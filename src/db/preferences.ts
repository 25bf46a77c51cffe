import { Mutex } from 'async-mutex';
import type { CloudUsage } from '../domain/cloud/quota';
import type { SortProfile } from '../domain/profile/profile';
import type { Settings } from '../domain/settings/settings';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';

/** The JSON documents in key-value storage, by key. */
interface PreferenceValues {
  settings: Settings;
  profile: SortProfile;
  cloudUsage: CloudUsage;
  installation: { installId: string };
}

type PreferenceKey = keyof PreferenceValues;

export interface Preferences {
  /** Returns null for a missing value and throws for an unreadable one. */
  read<Key extends PreferenceKey>(
    key: Key,
  ): Promise<PreferenceValues[Key] | null>;
  /** Calls are serialized, so concurrent updates do not overwrite each other. */
  update<Key extends PreferenceKey>(
    key: Key,
    getNextValue: (
      storedValue: PreferenceValues[Key] | null,
    ) => PreferenceValues[Key],
  ): Promise<PreferenceValues[Key]>;
  remove(key: PreferenceKey): Promise<void>;
}

export function createPreferences(storage: KeyValueStorage): Preferences {
  const mutex = new Mutex();

  const readValue: Preferences['read'] = async key => {
    const json = await storage.getItem(key);
    if (json === null) {
      return null;
    }
    const value = JSON.parse(json);
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      throw new Error(`Stored value for key "${key}" is not a JSON object`);
    }
    return value;
  };

  return {
    read: readValue,
    update: (key, getNextValue) =>
      mutex.runExclusive(async () => {
        const value = getNextValue(await readValue(key));
        await storage.setItem(key, JSON.stringify(value));
        return value;
      }),
    remove: key => mutex.runExclusive(() => storage.removeItem(key)),
  };
}
