import { expectPaywall, expectText } from '../../../test/assertions';
import { buildTask, DEFAULT_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { lapsePlus, pressButton, resumeAppAt } from '../../../test/userActions';

const FIRST_WEEK = /^28 December – 3 January/;
const SECOND_WEEK = /^4–10 January/;
const tasks = ['2027-01-03T23:00', '2027-01-05T10:00', DEFAULT_NOW].map(
  doneAt => buildTask({ doneAt }),
);

test('shows an empty state before the first finished week', async () => {
  await renderApp({ tasks: [buildTask({ doneAt: DEFAULT_NOW })] });

  await pressButton('Letters');

  expectText('No letters yet');
});

test('a charm earned on Sunday 3 January is in the letter for the week of 28 December', async () => {
  await renderApp({ tasks });
  await pressButton('Letters');

  await pressButton(FIRST_WEEK);

  expectText(/^You finished 1 thing/);
});

test('writes a letter when the week ends without a restart', async () => {
  await renderApp({ tasks });
  await pressButton('Letters');

  await resumeAppAt('2027-01-18T08:00');

  expectText('11–17 January');
});

describe('after the free letter', () => {
  beforeEach(async () => {
    await renderApp({ tasks });
    for (const label of ['Letters', FIRST_WEEK, 'Thank you']) {
      await pressButton(label);
    }
  });

  test('another letter opens the paywall', async () => {
    await pressButton(SECOND_WEEK);

    expectPaywall();
  });

  test('the free letter stays readable', async () => {
    await pressButton(FIRST_WEEK);

    expectText('The dog');
  });
});

describe('after a lapse', () => {
  beforeEach(async () => {
    const { billing } = await renderApp({
      tasks,
      isPlus: true,
      settings: { freeLetterUsed: true },
    });
    await lapsePlus(billing);
    await resumeAppAt('2027-01-18T08:00');
    await pressButton('Letters');
  });

  test('a letter written during Plus stays readable', async () => {
    await pressButton(SECOND_WEEK);

    expectText('The dog');
  });

  test('a newer letter opens the paywall', async () => {
    await pressButton(/^11–17 January/);

    expectPaywall();
  });
});
