import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import { createTestDependencies } from './createTestDependencies';
import { advanceTime } from './userActions';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Mounts `App` and waits until it has started or failed to. */
export async function launchApp(dependencies) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  await advanceTime(0);
}

/** Takes the options of `createTestDependencies` and returns the stand-ins. */
export async function renderApp(options) {
  const dependencies = await createTestDependencies(options);
  await launchApp(dependencies);

  /** Kills the app and launches it on the same storage, at local time `now` if given. */
  async function restartApp(now) {
    screen.unmount();
    if (now) {
      jest.setSystemTime(Date.parse(now));
    }
    await launchApp(dependencies);
  }

  return { ...dependencies, restartApp };
}
