import { screen, within } from '@testing-library/react-native';
import { buildLines, buildTask } from './builders';
import { renderApp } from './renderApp';
import {
  advanceTime,
  drawCard,
  enterText,
  pressButton,
  sortText,
} from './userActions';

function listHostElements(root) {
  return root.findAll(element => typeof element.type === 'string');
}

/** An element gets a new props object whenever the component that owns it renders. */
async function expectRendersOnlyInside(container, runAction) {
  const previousProps = new Set(
    listHostElements(screen.root).map(element => element.props),
  );

  await runAction();

  const countRendered = root =>
    listHostElements(root).filter(element => !previousProps.has(element.props))
      .length;
  expect(countRendered(container)).toBeGreaterThan(0);
  expect(countRendered(screen.root)).toBe(countRendered(container));
}

test('a character typed in Capture renders only the field', async () => {
  await renderApp();
  await pressButton('Tell the cat');
  const field = screen.getByLabelText('What’s on your mind?');
  await enterText(field, 'b');

  await expectRendersOnlyInside(field.parent.parent.parent, () =>
    enterText(field, 'bu'),
  );
});

test('a character typed in Review renders only its row', async () => {
  await renderApp();
  await sortText(buildLines(5));
  const row = screen.getAllByTestId('proposal')[2];

  await expectRendersOnlyInside(row, () =>
    enterText(within(row).getByLabelText('Title'), 'Read chapter 30'),
  );
});

test('a second of the countdown renders only the timer', async () => {
  await renderApp({ isPlus: true, tasks: [buildTask()] });
  await drawCard();
  await pressButton('3-minute companion');

  await expectRendersOnlyInside(screen.getByRole('timer'), () =>
    advanceTime(1000),
  );
});
