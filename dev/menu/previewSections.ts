import type { StandIns } from '../standIns/createStandIns';
import { SqlJsDriver } from '../standIns/SqlJsDriver';
import { createAssignCommand } from './createAssignCommand';
import type { DevMenuSection } from './DevMenu';

/** The dev menu sections for the stand-ins that a phone does not need. */
export function createPreviewSections(
  standIns: StandIns & { sqlDriver: SqlJsDriver },
): DevMenuSection[] {
  const {
    backupService,
    clipboardService,
    networkMonitor,
    notificationScheduler,
    permissionService,
    shareService,
    sqlDriver,
    transcriber,
  } = standIns;

  return [
    {
      title: 'Faults',
      commands: [
        createAssignCommand('Go offline', networkMonitor, { isOnline: false }),
        createAssignCommand('Go online', networkMonitor, { isOnline: true }),
        createAssignCommand('Fail writes', sqlDriver, {
          shouldFail: statement => statement === 'commit',
        }),
        createAssignCommand('Allow writes', sqlDriver, {
          shouldFail: () => false,
        }),
      ],
    },
    {
      title: 'Speech',
      commands: [
        createAssignCommand('Deny microphone', permissionService, {
          speechStatus: 'denied',
        }),
        createAssignCommand('Allow microphone', permissionService, {
          speechStatus: 'granted',
        }),
        createAssignCommand('Remove recognizer', transcriber, {
          failureReason: 'unavailable',
        }),
        createAssignCommand('Restore recognizer', transcriber, {
          failureReason: null,
        }),
      ],
    },
    {
      title: 'Notifications',
      commands: [
        createAssignCommand('Deny notifications', notificationScheduler, {
          isPermissionGranted: false,
        }),
        createAssignCommand('Allow notifications', notificationScheduler, {
          isPermissionGranted: true,
        }),
        createAssignCommand('Deny exact alarms', notificationScheduler, {
          isExactAlarmAllowed: false,
        }),
        {
          label: 'Tap the reminder',
          run: () => notificationScheduler.pressNotification('reminder'),
        },
        {
          label: 'Tap the companion notification',
          run: () => notificationScheduler.pressNotification('companion'),
        },
      ],
    },
    {
      title: 'Inspect',
      commands: [
        {
          label: 'Show clipboard',
          run: () => `Clipboard: ${clipboardService.text}`,
        },
        {
          label: 'Show backup state',
          run: () => `Backup enabled: ${backupService.isEnabled}`,
        },
        {
          label: 'Show shared files',
          run: () =>
            `Shared: ${shareService.shares.map(share => share.fileName)}`,
        },
        {
          label: 'Show pending notifications',
          run: () =>
            `Pending: ${notificationScheduler
              .listPending()
              .map(({ id }) => id)}`,
        },
      ],
    },
  ];
}
