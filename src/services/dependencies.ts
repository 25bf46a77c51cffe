import type { ComponentType } from 'react';
import type { ApiClient } from './api/ApiClient';
import type { BackupService } from './backup/BackupService';
import type { Billing } from './billing/Billing';
import type { ClipboardService } from './clipboard/ClipboardService';
import type { Clock } from './clock/Clock';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { PermissionService } from './permissions/PermissionService';
import type { ShareService } from './share/ShareService';
import type { Transcriber } from './speech/Transcriber';
import type { SqlDriver } from './sql/SqlDriver';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything outside the app's own code. Each entry point passes its implementations to `App`. */
export interface Dependencies {
  sqlDriver: SqlDriver;
  keyValueStorage: KeyValueStorage;
  apiClient: ApiClient;
  backupService: BackupService;
  billing: Billing;
  clipboardService: ClipboardService;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  permissionService: PermissionService;
  shareService: ShareService;
  transcriber: Transcriber;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  appVersion: string;
  externalLinks: ExternalLinks;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
  logError: (error: unknown) => void;
}

/** Build configuration. A link without a URL is hidden. */
export interface ExternalLinks {
  storeUrl?: string;
  termsUrl?: string;
  privacyUrl?: string;
}
