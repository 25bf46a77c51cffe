import { openHome, tapButton, tapByRole } from './fixtures';

const LONG_TITLE =
  'Prepare the very long quarterly presentation about the neighbourhood garden for the regional committee with the photographs from the old camera plus the budget tables from the treasurer of the society';

/** Taps each button, and calls `inspect` on the view that it opens. */
async function visitButtons(page, inspect, ...labels) {
  for (const label of labels) {
    await tapButton(page, label);
    await inspect(String(label));
  }
}

async function visitListSegments(page, inspect) {
  await tapButton(page, 'Lists');
  for (const segment of ['Storage box', 'By type', 'Today']) {
    await tapByRole(page, 'radio', segment);
    await inspect(segment);
  }
}

/** Together, the tours visit every screen and call `inspect` on each. */
export const SCREEN_TOURS = {
  async 'empty screens'(page, inspect) {
    await page.goto('/');
    await visitButtons(page, inspect, 'Next', 'Skip');
    for (const label of [
      'Tell the cat',
      'Recurring',
      'History',
      'Report',
      'Letters',
      /^Your shelf/,
    ]) {
      await visitButtons(page, inspect, label);
      await tapButton(page, 'Back');
    }
    await visitButtons(page, inspect, 'Plus');
    await tapButton(page, 'Close');
    await visitListSegments(page, inspect);
  },

  async 'long titles'(page, inspect) {
    await openHome(page, 'Grant Plus');
    await tapButton(page, 'Tell the cat');
    await page
      .getByRole('textbox')
      .fill(`${LONG_TITLE} by tomorrow, 90 minutes`);
    await visitButtons(
      page,
      inspect,
      'Sort',
      'Keep sorting on this phone',
      'Save',
    );
    await visitListSegments(page, inspect);
    await visitButtons(page, inspect, /^More for/, 'Edit', /^Minutes left/);
    for (const label of ['Dismiss', 'Back', 'Back']) {
      await tapButton(page, label);
    }
    await visitButtons(
      page,
      inspect,
      'Draw a card',
      'Turn it over',
      'Bookmark',
    );
    await tapButton(page, 'Dismiss');
    await visitButtons(page, inspect, '3-minute companion');
    for (const label of ['Stop', 'I’d prefer another', 'I’d prefer another']) {
      await tapButton(page, label);
    }
    await visitButtons(
      page,
      inspect,
      'I’d prefer another',
      'Tomorrow',
      'Rest for today',
    );
    for (const label of [
      'Add to Today',
      'Draw a card',
      'Turn it over',
      'That’s it for today',
      'Draw a card',
      'Turn it over',
    ]) {
      await tapButton(page, label);
    }
    await visitButtons(page, inspect, 'Done', 'Back to Home', 'History');
  },

  async 'sample data'(page, inspect) {
    await openHome(page, 'Load sample data', 'Grant Plus');
    for (const label of [/^Your shelf/, 'Report']) {
      await visitButtons(page, inspect, label, 'Share image');
      await tapButton(page, 'Dismiss');
      await tapButton(page, 'Back');
    }
    for (const labels of [
      ['Recurring', 'Add an errand'],
      ['Settings', 'Task types'],
    ]) {
      await visitButtons(page, inspect, ...labels);
      await tapButton(page, 'Back');
      await tapButton(page, 'Back');
    }
    await visitListSegments(page, inspect);
    await visitButtons(page, inspect, 'Search', 'Back', 'Letters');
    await page.getByRole('button', { name: /–/ }).first().tap();
    await inspect('Letter');
    for (const label of ['Thank you', 'Back', 'Tell the cat']) {
      await tapButton(page, label);
    }
    await visitButtons(page, inspect, 'Speak to the cat');
  },
};
