import { screen } from '@testing-library/react-native';
import { expectText } from '../../../test/assertions';
import { buildTask, DEFAULT_NOW } from '../../../test/builders';
import { failCommits } from '../../../test/databaseHelpers';
import { renderApp } from '../../../test/renderApp';
import { shareImage } from '../../../test/shareImage';
import {
  confirmPicker,
  enterText,
  lapsePlus,
  pressButton,
  pressByRole,
} from '../../../test/userActions';

async function renderReport(options) {
  const tasks = [
    buildTask({ title: 'Pay rent', doneAt: DEFAULT_NOW }),
    buildTask({ title: 'Post the parcel', doneAt: '2027-01-02T10:00' }),
    buildTask(),
  ];
  const app = await renderApp({ isPlus: true, tasks, ...options });
  await pressButton('Report');
  return app;
}

function getBody() {
  return screen.getByLabelText('Report text').props.value;
}

async function completeTaskAndReturn() {
  for (const label of [
    'Back',
    'Lists',
    'Mark done: Buy milk',
    'Back',
    'Report',
  ]) {
    await pressButton(label);
  }
}

test('drafts the report of a picked date', async () => {
  await renderReport();

  await pressButton(/pick a day$/);
  await confirmPicker('2027-01-02');

  expect(getBody()).toBe('I finished:\n• Post the parcel');
});

test('an unedited draft follows later completions, also after a color change', async () => {
  await renderReport();
  await pressByRole('radio', 'Sky');

  await completeTaskAndReturn();

  expect(getBody()).toBe('Today I finished:\n• Pay rent\n• Buy milk');
});

test('a later completion does not overwrite an edit', async () => {
  await renderReport();
  await enterText('Report text', 'My words');

  await completeTaskAndReturn();

  expect(getBody()).toBe('My words');
});

test('text over 4,000 characters names the limit and asks before leaving', async () => {
  await renderReport();

  await enterText('Report text', 'a'.repeat(4001));
  await pressButton('Back');

  expectText('That’s 4,001 characters. The limit is 4,000.');
  expectText('Leave without saving?');
});

test('a failed save keeps the text and says so', async () => {
  const { sqlDriver } = await renderReport();
  failCommits(sqlDriver);

  await enterText('Report text', 'My words');

  expect(getBody()).toBe('My words');
  expectText(/isn’t saved yet/);
});

test('the shared image has the whole text', async () => {
  const { shareService } = await renderReport();
  const body = 'A long line.\n'.repeat(300);
  await enterText('Report text', body);

  expect((await shareImage(shareService)).texts).toEqual([
    'Wednesday 13 January',
    body,
  ]);
});

test('free shows a Plus prompt and no draft', async () => {
  await renderReport({ isPlus: false });

  expectText('Reports come with Plus');
  expect(screen.queryByLabelText('Report text')).toBeNull();
});

test('a lapse keeps the open report and makes it read-only', async () => {
  const { billing } = await renderReport();
  await enterText('Report text', 'My words');

  await lapsePlus(billing);

  expect(screen.getByDisplayValue('My words')).toHaveProp('readOnly', true);
});

test('subscribing again makes the report editable', async () => {
  const { billing } = await renderReport();
  await enterText('Report text', 'My words');
  await lapsePlus(billing);

  for (const label of ['See Plus', 'Subscribe', 'Close']) {
    await pressButton(label);
  }

  expect(screen.getByDisplayValue('My words')).toHaveProp('readOnly', false);
});
