import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StatusBar, StyleSheet } from 'react-native';
import { buildTask } from './builders';
import { renderApp } from './renderApp';
import {
  drawCard,
  enterText,
  openListSegment,
  pressButton,
  runRowAction,
  sortText,
} from './userActions';

function listTransforms() {
  return screen.root
    .findAll(element => typeof element.type === 'string')
    .flatMap(
      element => StyleSheet.flatten(element.props.style)?.transform ?? [],
    );
}

test.each([
  [false, true],
  [true, false],
])(
  'with reduced motion %s, card rotation is %s',
  async (isReducedMotion, expected) => {
    const isReduceMotionEnabled =
      AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(
        isReducedMotion,
      );
    await renderApp({ tasks: [buildTask()] });
    isReduceMotionEnabled.mockResolvedValue(false);

    await drawCard();

    expect(listTransforms().some(transform => 'rotateY' in transform)).toBe(
      expected,
    );
  },
);

test('announces an earned charm', async () => {
  await renderApp({ tasks: [buildTask()] });
  await drawCard();

  await pressButton('Done');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'One thing, done. A little daruma for your shelf.',
  );
});

test('announces that Undo is available', async () => {
  await renderApp({ tasks: [buildTask()] });
  await openListSegment('Today');

  await runRowAction('Buy milk', 'Delete');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Deleted. Undo is available.',
  );
});

test('announces a field error', async () => {
  await renderApp();
  await sortText('buy milk');

  await enterText('Title', '');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Give it a few words.',
  );
});

test('the status bar follows the dark theme', async () => {
  await renderApp({ settings: { appearance: 'dark' } });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
