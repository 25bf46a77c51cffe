import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../../test/native/installNativeModules';

function createDependencies(platform) {
  const nativeModules = {
    NotifeeApiModule: {
      ...EVENT_EMITTER_METHODS,
      getInitialNotification: async () => null,
    },
    OsBackup: { setBackupEnabled: jest.fn(async () => {}) },
    RNCAsyncStorage: {},
    RNCClipboard: { ...EVENT_EMITTER_METHODS, setString: jest.fn() },
    RNCNetInfo: { ...EVENT_EMITTER_METHODS, configure: () => {} },
    RNDeviceInfo: { ...EVENT_EMITTER_METHODS, appVersion: '1.2.3' },
    RNPermissions: {},
    RNShare: { getConstants: () => ({}) },
    RNViewShot: {},
    Voice: EVENT_EMITTER_METHODS,
  };
  installNativeModules(platform, nativeModules);
  const { createNativeDependencies } = require('./createNativeDependencies');
  const dependencies = createNativeDependencies({ externalLinks: {} });
  return { dependencies, nativeModules };
}

test.each([
  ['android', 'AndroidDateTimePicker'],
  ['ios', 'IosDateTimePicker'],
])('on %s, uses %s', (platform, expectedName) => {
  const { dependencies } = createDependencies(platform);

  expect(dependencies.DateTimePicker.name).toBe(expectedName);
});

test('reads the installed version', () => {
  expect(createDependencies('ios').dependencies.appVersion).toBe('1.2.3');
});

test('copies text to the clipboard', () => {
  const { dependencies, nativeModules } = createDependencies('ios');

  dependencies.clipboardService.copyText('Done today');

  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    'Done today',
  );
});

test.each([true, false])('passes backup choice %s to the OS', async enabled => {
  const { dependencies, nativeModules } = createDependencies('android');

  await dependencies.backupService.setBackupEnabled(enabled);

  expect(nativeModules.OsBackup.setBackupEnabled).toHaveBeenCalledWith(enabled);
});

test('rejects when the backup choice cannot be applied', async () => {
  const { dependencies, nativeModules } = createDependencies('android');
  nativeModules.OsBackup.setBackupEnabled.mockRejectedValue(
    new Error('ENOSPC'),
  );

  await expect(
    dependencies.backupService.setBackupEnabled(false),
  ).rejects.toThrow('ENOSPC');
});
