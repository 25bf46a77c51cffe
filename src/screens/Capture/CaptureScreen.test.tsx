import { screen } from '@testing-library/react-native';
import { expectFailureMessage, expectText } from '../../../test/assertions';
import { buildLines, DEFAULT_NOW } from '../../../test/builders';
import { failCommits } from '../../../test/databaseHelpers';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  resumeAppAt,
  setAppState,
} from '../../../test/userActions';

const DRAFT_LABEL = 'What’s on your mind?';

async function renderCapture() {
  const app = await renderApp();
  await pressButton('Tell the cat');
  return app;
}

function getMicrophoneButton() {
  return screen.getByRole('button', { name: 'Speak to the cat' });
}

test('Sort is disabled for a blank draft', async () => {
  await renderCapture();

  await enterText(DRAFT_LABEL, ' \n');

  expect(screen.getByRole('button', { name: 'Sort' })).toBeDisabled();
});

test('a draft of 25 lines is back after a restart', async () => {
  const { restartApp } = await renderCapture();
  await enterText(DRAFT_LABEL, buildLines(25));

  await restartApp();
  await pressButton('Tell the cat');

  expect(screen.getByLabelText(DRAFT_LABEL)).toHaveProp(
    'value',
    buildLines(25),
  );
});

test('a draft over 20,000 characters is kept and cannot be sorted', async () => {
  await renderCapture();

  await enterText(DRAFT_LABEL, 'a'.repeat(20_001));

  expectText(/The limit is 20,000/);
  expect(screen.getByLabelText(DRAFT_LABEL).props.value).toHaveLength(20_001);
  expect(screen.getByRole('button', { name: 'Sort' })).toBeDisabled();
});

test('a failed draft write keeps the text and shows an error', async () => {
  const { sqlDriver } = await renderCapture();
  failCommits(sqlDriver);

  await enterText(DRAFT_LABEL, 'buy milk');

  expect(screen.getByLabelText(DRAFT_LABEL)).toHaveDisplayValue('buy milk');
  expectFailureMessage();
});

describe('dictation', () => {
  test('shows partial text while listening', async () => {
    const { transcriber } = await renderCapture();
    transcriber.script = ['buy some fresh milk'];

    await pressButton('Speak to the cat');

    expectText('buy some');
  });

  test('appends the utterances before and after a pause', async () => {
    const { transcriber } = await renderCapture();
    transcriber.script = ['buy milk', 'call dentist'];
    await enterText(DRAFT_LABEL, 'laundry');

    await pressButton('Speak to the cat');
    await advanceTime(3000);
    await pressButton('Stop');

    expect(screen.getByLabelText(DRAFT_LABEL)).toHaveProp(
      'value',
      'laundry\nbuy milk\ncall dentist',
    );
  });

  test('Sort includes the utterance in progress', async () => {
    const { transcriber } = await renderCapture();
    transcriber.script = ['buy milk and bread'];
    await pressButton('Speak to the cat');

    await pressButton('Sort');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy milk');
  });

  test.each([
    ['the screen closes', () => pressButton('Back')],
    ['the app goes to the background', () => setAppState('background')],
  ])('stops when %s', async (_name, leaveCapture) => {
    const { transcriber } = await renderCapture();
    await pressButton('Speak to the cat');

    await leaveCapture();

    expect(transcriber.isListening).toBe(false);
  });

  test('a denied permission disables the microphone and offers the phone settings', async () => {
    const { permissionService } = await renderCapture();
    permissionService.promptResponse = 'denied';

    await pressButton('Speak to the cat');
    await pressButton('Open phone settings');

    expect(getMicrophoneButton()).toBeDisabled();
    expect(permissionService.settingsOpenCount).toBe(1);
  });

  test('the microphone is enabled after the permission is granted in the phone settings', async () => {
    const { permissionService } = await renderCapture();
    permissionService.promptResponse = 'denied';
    await pressButton('Speak to the cat');

    permissionService.speechStatus = 'granted';
    await resumeAppAt(DEFAULT_NOW);

    expect(getMicrophoneButton()).toBeEnabled();
  });

  test('a missing on-device recognizer disables the microphone with a hint', async () => {
    const { transcriber } = await renderCapture();
    transcriber.failureReason = 'unavailable';

    await pressButton('Speak to the cat');

    expect(getMicrophoneButton()).toBeDisabled();
    expectText(/Typing works just the same/);
  });
});
