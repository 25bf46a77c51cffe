import { act, screen } from '@testing-library/react-native';
import {
  expectFailureMessage,
  expectText,
  expectTodayCount,
} from '../../../test/assertions';
import { buildRecurring, buildTask } from '../../../test/builders';
import { failCommits } from '../../../test/databaseHelpers';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressByRole } from '../../../test/userActions';
import { darkColors } from '../../constants/colors';
import { ProfileEditorScreen } from '../ProfileEditor/ProfileEditorScreen';

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function confirmDeleteAll() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

test('saves changed answers', async () => {
  await renderSettings();

  await pressButton(/^Your answers/);
  await pressByRole('radio', /^Work/);
  await pressButton('Done');

  expectText('Work · Normal steps · 60 min · No limit');
});

test('a system back action with changed answers asks first', async () => {
  await renderSettings();
  await pressButton(/^Your answers/);
  await pressByRole('radio', /^Work/);

  act(() =>
    screen.UNSAFE_getByType(ProfileEditorScreen).props.navigation.goBack(),
  );

  expectText('Leave without saving?');
});

test.each([
  [/^Appearance/, 'Dark', { color: darkColors.textPrimary }],
  [/^Text size/, '200%', { fontSize: 32 }],
])('%s set to %s applies to text', async (row, option, expectedStyle) => {
  await renderSettings();

  await pressButton(row);
  await pressByRole('radio', option);

  expect(screen.getByText('Your answers')).toHaveStyle(expectedStyle);
});

describe('backup', () => {
  test('is enabled at launch by default', async () => {
    const { backupService } = await renderApp();

    expect(backupService.isEnabled).toBe(true);
  });

  test('stays disabled after a restart', async () => {
    const { backupService, restartApp } = await renderSettings();

    await pressByRole('switch', 'Cloud backup');
    await restartApp();

    expect(backupService.isEnabled).toBe(false);
  });

  test('still shows as on when the OS refuses the change', async () => {
    const { backupService } = await renderSettings();
    jest
      .spyOn(backupService, 'setBackupEnabled')
      .mockRejectedValue(new Error('I/O error'));

    await pressByRole('switch', 'Cloud backup');

    expect(screen.getByRole('switch', { name: 'Cloud backup' })).toBeChecked();
    expectFailureMessage();
  });
});

describe('deleting all data', () => {
  test('tells a subscriber that Plus continues', async () => {
    await renderSettings({ isPlus: true });

    await pressButton('Delete all data');

    expectText(/Your Plus subscription continues/);
  });

  test('returns to onboarding, then to an empty Home', async () => {
    await renderSettings({
      tasks: [buildTask()],
      recurrings: [buildRecurring()],
    });

    await confirmDeleteAll();
    await pressButton('Skip');

    expectTodayCount(0);
  });

  test('cancels the notifications', async () => {
    const { notificationScheduler } = await renderSettings({
      settings: { reminderTime: '18:00' },
    });

    await confirmDeleteAll();

    expect(notificationScheduler.listPending()).toEqual([]);
  });

  test('says that it did not finish when a write fails', async () => {
    const { sqlDriver } = await renderSettings();
    failCommits(sqlDriver);

    await confirmDeleteAll();

    expectText(/^Deleting didn’t finish/);
  });
});
