import { screen } from '@testing-library/react-native';
import { createPreferences } from '../../src/db/preferences';
import { expectNoText, expectText } from '../assertions';
import { buildLines, buildTask, CLOUD_USER } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  drawCard,
  enterText,
  pressButton,
  pressByRole,
  setAppState,
  sortText,
} from '../userActions';

test('acceptance 6: a task done 10 days ago shows only after buying Plus', async () => {
  await renderApp({
    tasks: [buildTask({ title: 'Pay rent', doneAt: '2027-01-03T10:00' })],
  });
  await pressButton('History');
  expectNoText('Pay rent');

  for (const label of ['See Plus', 'Try 7 days free', 'Close']) {
    await pressButton(label);
  }

  expectText('Pay rent');
  expectText('Register again');
});

test('acceptance 7: after 20 calls, Sort gives results with an on-device notice', async () => {
  const { keyValueStorage, apiServer } = await renderApp(CLOUD_USER);
  await createPreferences(keyValueStorage).update('cloudUsage', () => ({
    jstDate: '2027-01-13',
    callsUsed: 20,
    charsUsed: 200,
  }));

  await sortText('buy milk');

  expectText(
    'Today’s 20 cloud sorts are used, so I sorted these on this phone.',
  );
  expect(screen.getByDisplayValue('Buy milk')).toBeVisible();
  expect(apiServer.sortRequests).toEqual([]);
});

test('acceptance 8: of 15 lines, one call carries 10 and the device sorts the rest', async () => {
  const { apiServer, sqlDriver } = await renderApp(CLOUD_USER);

  await sortText(buildLines(15));
  await pressButton('Save');

  expect(apiServer.sortRequests.map(request => request.items.length)).toEqual([
    10,
  ]);
  expect(
    await sqlDriver.execute(
      'SELECT sort_source, count(*) FROM tasks GROUP BY sort_source',
    ),
  ).toEqual([
    ['cloud', 10],
    ['device', 5],
  ]);
});

test('acceptance 9: with no network, Sort falls back and uses no quota', async () => {
  const { networkMonitor } = await renderApp(CLOUD_USER);
  networkMonitor.isOnline = false;

  await sortText('buy milk');
  expectText('You’re offline, so I sorted these on this phone.');

  await pressButton('Save');
  await pressButton('Settings');
  expectText('20 of 20');
});

test('acceptance 10: Copy puts the edited text of a mint report on the clipboard', async () => {
  const { clipboardService } = await renderApp({ isPlus: true });
  await pressButton('Report');

  await enterText('Report text', 'A slow start, but I got there.');
  await pressByRole('radio', 'Mint');
  await pressButton('Copy text');

  expect(clipboardService.text).toBe('A slow start, but I got there.');
});

test('acceptance 12: a notification arrives in the background after 3 minutes', async () => {
  const { notificationScheduler } = await renderApp({
    isPlus: true,
    tasks: [buildTask()],
  });
  await drawCard();
  await pressButton('3-minute companion');
  await setAppState('background');

  await advanceTime(179_000);
  expect(notificationScheduler.listDelivered()).toHaveLength(0);

  await advanceTime(1000);
  expect(notificationScheduler.listDelivered()).toHaveLength(1);
});
