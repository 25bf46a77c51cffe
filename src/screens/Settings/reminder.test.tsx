import { act, screen } from '@testing-library/react-native';
import { expectText, expectTodayCount } from '../../../test/assertions';
import { buildTask } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  confirmPicker,
  drawCard,
  pressButton,
  pressByRole,
} from '../../../test/userActions';

const settings = { reminderTime: '18:00' };

function getNextReminderTime(notificationScheduler) {
  return new Date(notificationScheduler.listPending()[0].timestamp)
    .toISOString()
    .slice(0, 16);
}

test('is off by default and requests no permission', async () => {
  const { notificationScheduler } = await renderApp();

  await pressButton('Settings');

  expect(notificationScheduler.listPending()).toEqual([]);
  expect(notificationScheduler.permissionRequestCount).toBe(0);
});

test('is scheduled at the chosen time', async () => {
  const { notificationScheduler } = await renderApp();
  await pressButton('Settings');

  await pressByRole('switch', 'Daily reminder');
  await pressButton(/^Remind me at/);
  await confirmPicker('19:30');

  expect(getNextReminderTime(notificationScheduler)).toBe('2027-01-13T19:30');
});

test('stays off with a hint when the permission is denied', async () => {
  const { notificationScheduler } = await renderApp();
  notificationScheduler.isPermissionGranted = false;
  await pressButton('Settings');

  await pressByRole('switch', 'Daily reminder');

  expect(
    screen.getByRole('switch', { name: 'Daily reminder' }),
  ).not.toBeChecked();
  expectText('Notifications are off');
});

test('is cancelled when turned off', async () => {
  const { notificationScheduler } = await renderApp({ settings });
  await pressButton('Settings');

  await pressByRole('switch', 'Daily reminder');

  expect(notificationScheduler.listPending()).toEqual([]);
});

test.each(['Done', 'That’s it for today'])(
  'skips today after "%s"',
  async label => {
    const { notificationScheduler } = await renderApp({
      settings,
      tasks: [buildTask()],
    });
    await drawCard();

    await pressButton(label);

    expect(getNextReminderTime(notificationScheduler)).toBe('2027-01-14T18:00');
  },
);

test('a tap on it opens Home', async () => {
  const { notificationScheduler } = await renderApp({ settings });
  await pressButton('Settings');

  await act(async () => notificationScheduler.pressNotification('reminder'));

  expectTodayCount(0);
});
