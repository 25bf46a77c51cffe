import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Longer than every entrance animation. */
const ANIMATION_WAIT_MS = 500;

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the timers and promises that become due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(appState)),
  );
  await advanceTime(0);
}

/** Presses `element`, then waits for the writes and animations that follow. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await advanceTime(ANIMATION_WAIT_MS);
}

export async function pressByRole(role, name) {
  await pressElement(screen.getByRole(role, { name }));
}

export async function pressButton(name) {
  await pressByRole('button', name);
}

/** Replaces the text of `field`, which is an element or its label. */
export async function enterText(field, text) {
  fireEvent.changeText(
    typeof field === 'string' ? screen.getByLabelText(field) : field,
    text,
  );
  await advanceTime(0);
}

/** Goes from Home to Review. */
export async function sortText(text) {
  await pressButton('Tell the cat');
  await enterText('What’s on your mind?', text);
  await pressButton('Sort');
}

/** Goes from Home to a face-up card. */
export async function drawCard() {
  await pressButton('Draw a card');
  await pressButton('Turn it over');
}

/** Goes from Home to a segment of Lists. */
export async function openListSegment(name) {
  await pressButton('Lists');
  await pressByRole('radio', name);
}

export async function runRowAction(title, actionName) {
  await pressButton(`More for ${title}`);
  await pressButton(actionName);
}

/** Confirms the open stand-in picker with a date or a time. */
export async function confirmPicker(value) {
  await enterText(screen.getByLabelText(/^(YYYY-MM-DD|HH:mm)$/), value);
  await pressButton('OK');
}

export async function lapsePlus(billing) {
  await act(() => billing.lapsePlus());
  await advanceTime(0);
}

/** Leaves the app and returns to it at local time `now`. */
export async function resumeAppAt(now) {
  await setAppState('background');
  jest.setSystemTime(Date.parse(now));
  await setAppState('active');
}
