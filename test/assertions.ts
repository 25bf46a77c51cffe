import { screen } from '@testing-library/react-native';
import { formatCount } from '../src/domain/text/text';

/** Home must be the focused screen. */
export function expectTodayCount(taskCount) {
  expect(
    screen.getByRole('heading', {
      name: `${formatCount(taskCount, 'thing')} today`,
    }),
  ).toBeVisible();
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectFailureMessage() {
  expectText(/^That didn’t go through/);
}

export function expectPaywall() {
  expect(screen.getByRole('heading', { name: 'Hitotsu Plus' })).toBeVisible();
}
