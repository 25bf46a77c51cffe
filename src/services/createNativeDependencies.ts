import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { v4 as generateUuid } from 'uuid';
import { createHttpApiClient } from './api/httpApiClient';
import { nativeBackupService } from './backup/nativeBackupService';
import { unavailableBilling } from './billing/unavailableBilling';
import type { BuildConfig } from './buildConfig';
import { nativeClipboardService } from './clipboard/nativeClipboardService';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import type { Dependencies } from './dependencies';
import { createNativeNetworkMonitor } from './network/nativeNetworkMonitor';
import { createNativeNotificationScheduler } from './notifications/nativeNotificationScheduler';
import { nativePermissionService } from './permissions/nativePermissionService';
import { nativeShareService } from './share/nativeShareService';
import { createNativeTranscriber } from './speech/nativeTranscriber';
import { createNativeSqlDriver } from './sql/nativeSqlDriver';

/** Call once, while the entry point loads: it registers the notification handlers. */
export function createNativeDependencies({
  apiUrl,
  externalLinks,
}: BuildConfig): Dependencies {
  const logError = (error: unknown) => console.error(error);

  return {
    sqlDriver: createNativeSqlDriver(),
    keyValueStorage: AsyncStorage,
    apiClient: createHttpApiClient({ baseURL: apiUrl }),
    backupService: nativeBackupService,
    billing: unavailableBilling,
    clipboardService: nativeClipboardService,
    clock: { getTimestamp: Date.now },
    networkMonitor: createNativeNetworkMonitor(),
    notificationScheduler: createNativeNotificationScheduler(logError),
    permissionService: nativePermissionService,
    shareService: nativeShareService,
    transcriber: createNativeTranscriber(logError),
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    appVersion: getVersion(),
    externalLinks,
    generateId: () => generateUuid(),
    getRandomNumber: Math.random,
    logError,
  };
}
