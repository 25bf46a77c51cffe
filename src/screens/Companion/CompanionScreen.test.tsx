import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectPaywall,
  expectText,
} from '../../../test/assertions';
import { buildTask, buildTasks } from '../../../test/builders';
import { launchApp, renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  drawCard,
  lapsePlus,
  pressButton,
  resumeAppAt,
  setAppState,
} from '../../../test/userActions';

/** The round starts at exactly 10:00. */
async function renderCompanion(schedulerState = {}) {
  const app = await renderApp({
    isPlus: true,
    now: '2027-01-13T09:59',
    tasks: buildTasks('Call the dentist'),
  });
  Object.assign(app.notificationScheduler, schedulerState);
  await drawCard();
  jest.setSystemTime(Date.parse('2027-01-13T10:00'));
  await pressButton('3-minute companion');
  return app;
}

test('shows the small step', async () => {
  await renderCompanion();

  expectText('Find the number.');
});

test('has 1:00 left after a restart at 10:02', async () => {
  const { restartApp } = await renderCompanion();

  await restartApp('2027-01-13T10:02');

  expectText('1:00');
});

test('one more round at 10:04 schedules a notification for 10:07', async () => {
  const { notificationScheduler } = await renderCompanion();
  await advanceTime(180_000);
  jest.setSystemTime(Date.parse('2027-01-13T10:04'));

  await pressButton('One more round');
  await setAppState('background');
  await advanceTime(180_000);

  expect(notificationScheduler.listDelivered()).toMatchObject([
    { timestamp: Date.parse('2027-01-13T10:07') },
  ]);
});

test('the notification contains no task title', async () => {
  const { notificationScheduler } = await renderCompanion();

  const [notification] = notificationScheduler.listPending();

  expect(JSON.stringify(notification)).not.toContain('dentist');
});

test('a round that ends in the foreground sends no notification', async () => {
  const { notificationScheduler } = await renderCompanion();

  await advanceTime(181_000);

  expect(notificationScheduler.listDelivered()).toEqual([]);
});

test.each(['Stop', 'Close'])(
  '%s cancels the notification and returns to the card',
  async label => {
    const { notificationScheduler } = await renderCompanion();

    await pressButton(label);

    expect(notificationScheduler.listPending()).toEqual([]);
    expectText('I’d prefer another');
  },
);

test('with notifications denied, the timer runs and says so', async () => {
  await renderCompanion({ isPermissionGranted: false });

  await advanceTime(60_000);

  expectText('2:00');
  expectText(/Notifications are off/);
});

test('without exact alarms, the hint lasts until they are allowed', async () => {
  await renderCompanion({ isExactAlarmAllowed: false });

  await pressButton('Allow on-time alerts');
  await resumeAppAt('2027-01-13T10:01');

  expectText(/I’ll tell you when it’s up/);
});

test('a notification tap opens the finished round from a cold start', async () => {
  const app = await renderCompanion();
  screen.unmount();
  jest.setSystemTime(Date.parse('2027-01-13T10:05'));

  app.notificationScheduler.pressNotification('companion');
  await launchApp(app);

  expectText('One more round');
});

test('after a lapse the round finishes and offers no other', async () => {
  const { billing } = await renderCompanion();

  await lapsePlus(billing);
  await advanceTime(180_000);

  expectText('0:00');
  expectNoText('One more round');
});

test('opens the paywall on free', async () => {
  await renderApp({ tasks: [buildTask()] });
  await drawCard();

  await pressButton('3-minute companion');

  expectPaywall();
});
