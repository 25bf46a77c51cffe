import { version } from '../../package.json';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { FakeApiServer } from './FakeApiServer';
import { FakeBackupService } from './FakeBackupService';
import { FakeBilling } from './FakeBilling';
import { FakeClipboardService } from './FakeClipboardService';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePermissionService } from './FakePermissionService';
import { FakeShareService } from './FakeShareService';
import { FakeTranscriber } from './FakeTranscriber';
import { OffsetClock } from './OffsetClock';
import { TextDateTimePicker } from './TextDateTimePicker';

/** The stand-ins that the preview and Jest share. */
export function createStandIns(keyValueStorage: KeyValueStorage) {
  const clock = new OffsetClock();
  return {
    clock,
    keyValueStorage,
    apiServer: new FakeApiServer(clock),
    backupService: new FakeBackupService(),
    billing: new FakeBilling(clock, keyValueStorage),
    clipboardService: new FakeClipboardService(),
    networkMonitor: new FakeNetworkMonitor(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    permissionService: new FakePermissionService(),
    shareService: new FakeShareService(),
    transcriber: new FakeTranscriber(),
    DateTimePicker: TextDateTimePicker,
    appVersion: version,
    externalLinks: {
      storeUrl: 'https://store.example/hitotsu',
      termsUrl: 'https://hitotsu.example/terms',
      privacyUrl: 'https://hitotsu.example/privacy',
    },
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
