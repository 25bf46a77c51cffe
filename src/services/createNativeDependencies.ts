import { API_URL } from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';
import { v4 as generateUuid } from 'uuid';
import { createHttpApiClient } from './api/httpApiClient';
import { unavailableBilling } from './billing/unavailableBilling';
import type { Dependencies } from './dependencies';
import { createNativeSqlDriver } from './sql/nativeSqlDriver';

export function createNativeDependencies(): Partial<Dependencies> {
  return {
    sqlDriver: createNativeSqlDriver(),
    keyValueStorage: AsyncStorage,
    apiClient: createHttpApiClient({ baseURL: API_URL }),
    billing: unavailableBilling,
    clock: { getTimestamp: Date.now },
    appVersion: getVersion(),
    generateId: () => generateUuid(),
    getRandomNumber: Math.random,
    logError: console.error,
  };
}
