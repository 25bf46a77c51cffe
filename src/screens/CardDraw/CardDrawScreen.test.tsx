import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildTask, buildTasks, DEFAULT_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, drawCard, pressButton } from '../../../test/userActions';

test('a swipe turns the card', async () => {
  await renderApp({ tasks: buildTasks('Pay rent') });
  await pressButton('Draw a card');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [
      { translationX: 80 },
    ]),
  );

  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

test('a tap on the card turns it and announces the task', async () => {
  await renderApp({ tasks: buildTasks('Pay rent') });
  await pressButton('Draw a card');

  await pressButton('Face-down card');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your card: Pay rent',
  );
});

test('skips persist across a restart', async () => {
  const { restartApp } = await renderApp({
    tasks: buildTasks('Task A', 'Task B'),
  });
  await drawCard();
  await pressButton('I’d prefer another');

  await restartApp();
  await drawCard();

  expect(screen.getByText('Task B')).toBeOnTheScreen();
});

test('ending the session shows the resting dog and keeps drawing available', async () => {
  await renderApp({ tasks: [buildTask()] });
  await drawCard();

  await pressButton('That’s it for today');

  expect(
    screen.getByText('That was enough. Come and rest with me.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Draw a card' })).toBeEnabled();
});

test('returns to Home 2.5 s after Done', async () => {
  await renderApp({ tasks: [buildTask()] });
  await drawCard();
  await pressButton('Done');

  await advanceTime(2500);

  expect(screen.getByText('One thing at a time')).toBeVisible();
});

test('stays on the charm when a screen reader is on', async () => {
  await renderApp({ tasks: [buildTask()] });
  await drawCard();
  await pressButton('Done');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  await advanceTime(5000);

  expect(screen.getByText('One thing, done')).toBeVisible();
});

test('Done, Undo, Done gives 1 done task and 1 charm', async () => {
  const { sqlDriver } = await renderApp({ tasks: [buildTask()] });

  await drawCard();
  for (const label of ['Done', 'Undo', 'Done']) {
    await pressButton(label);
  }

  expect(await sqlDriver.execute('SELECT status FROM tasks')).toEqual([
    ['done'],
  ]);
  expect(await sqlDriver.execute('SELECT count(*) FROM charms')).toEqual([[1]]);
});

test('a failed Done keeps the card and shows an error', async () => {
  const { sqlDriver } = await renderApp({ tasks: buildTasks('Pay rent') });
  await drawCard();
  sqlDriver.shouldFail = statement => statement === 'commit';

  await pressButton('Done');

  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
  expect(screen.getByText(/That didn’t go through/)).toBeOnTheScreen();
});

test.each([
  ['Today is complete', [buildTask({ doneAt: DEFAULT_NOW })]],
  ['Nothing for today', [buildTask({ bucket: 'tomorrow' })]],
])('an empty Today shows "%s"', async (expected, tasks) => {
  await renderApp({ tasks });

  await pressButton('Draw a card');

  expect(screen.getByRole('heading', { name: expected })).toBeVisible();
});

test('accepting a Tomorrow task moves it to Today', async () => {
  await renderApp({
    tasks: [buildTask({ title: 'Pay rent', bucket: 'tomorrow' })],
  });
  await pressButton('Draw a card');

  await pressButton(/^See Tomorrow’s 1 thing/);
  await pressButton('Pay rent');
  await pressButton('Turn it over');

  expect(screen.getByRole('heading', { name: 'Pay rent' })).toBeOnTheScreen();
});
