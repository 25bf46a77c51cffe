import { screen, within } from '@testing-library/react-native';
import { expectTodayCount } from '../assertions';
import {
  buildRecurring,
  buildTask,
  buildTasks,
  DEFAULT_NOW,
} from '../builders';
import { renderApp } from '../renderApp';
import { shareImage } from '../shareImage';
import {
  drawCard,
  openListSegment,
  pressButton,
  sortText,
} from '../userActions';

test('acceptance 1: Home shows 0 tasks and a Capture invitation after onboarding', async () => {
  await renderApp({ answers: null });

  for (const label of ['Next', 'Next', 'Next', 'Let’s begin']) {
    await pressButton(label);
  }

  expect(screen.getByRole('heading', { name: '0 things today' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Tell the cat' })).toBeVisible();
});

test('acceptance 2: Review shows 2 items, the second in Tomorrow', async () => {
  await renderApp();

  await sortText('buy milk, email boss tomorrow');

  const proposals = screen.getAllByTestId('proposal');
  expect(proposals).toHaveLength(2);
  expect(
    within(proposals[1]).getByRole('radio', { name: 'Tomorrow' }),
  ).toBeChecked();
});

test('acceptance 2: Lists shows both items after Save', async () => {
  await renderApp();
  await sortText('buy milk, email boss tomorrow');

  await pressButton('Save');
  await openListSegment('By type');

  expect(screen.getByText('Buy milk')).toBeVisible();
  expect(screen.getByText('Email boss')).toBeVisible();
});

test('acceptance 3: the third draw shows a task that was not shown yet', async () => {
  await renderApp({ tasks: buildTasks('Task A', 'Task B', 'Task C') });
  const getDrawnTitle = () => screen.getByText(/^Task /).props.children;

  await drawCard();
  const shownTitles = [getDrawnTitle()];
  await pressButton('I’d prefer another');
  shownTitles.push(getDrawnTitle());
  await pressButton('I’d prefer another');

  expect(shownTitles).not.toContain(getDrawnTitle());
});

test('acceptance 4: Done adds 1 charm to the shelf', async () => {
  await renderApp({ tasks: [buildTask()] });

  await drawCard();
  await pressButton('Done');
  await pressButton('Back to Home');

  const shelf = screen.getByRole('button', { name: 'Your shelf, 1 this week' });
  expect(within(shelf).getAllByLabelText(/ charm$/)).toHaveLength(1);
});

test('acceptance 4: the shared image contains the charm and no text', async () => {
  const { shareService } = await renderApp({
    tasks: [buildTask({ doneAt: DEFAULT_NOW })],
  });
  await pressButton(/^Your shelf/);

  const image = await shareImage(shareService);

  expect(image).toEqual({
    fileName: 'hitotsu-shelf',
    charmCount: 1,
    texts: [],
  });
});

test('acceptance 5: an open task created 8 days ago is archived', async () => {
  await renderApp({
    tasks: [buildTask({ title: 'Pay rent', createdAt: '2027-01-05T23:00' })],
  });
  expectTodayCount(0);

  await openListSegment('Storage box');
  await pressButton('Look inside');

  expect(screen.getByText('Pay rent')).toBeVisible();
});

test('acceptance 11: opening twice on a Monday generates one task', async () => {
  const { restartApp } = await renderApp({
    now: '2027-01-11T08:00',
    recurrings: [buildRecurring({ weekdays: [1] })],
  });

  await restartApp('2027-01-11T18:00');

  expectTodayCount(1);
});
