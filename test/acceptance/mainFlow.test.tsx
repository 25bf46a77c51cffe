import { screen, within } from '@testing-library/react-native';
import { buildTask, buildTasks } from '../builders';
import { renderApp } from '../renderApp';
import { drawCard, pressButton, sortText } from '../userActions';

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
