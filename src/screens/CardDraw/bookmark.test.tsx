import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  expectFailureMessage,
  expectNoText,
  expectPaywall,
  expectText,
} from '../../../test/assertions';
import { buildBookmark, buildTask } from '../../../test/builders';
import { failCommits } from '../../../test/databaseHelpers';
import { renderApp } from '../../../test/renderApp';
import {
  drawCard,
  enterText,
  lapsePlus,
  pressButton,
} from '../../../test/userActions';
import { insertBookmark } from '../../db/repositories/bookmarkRepository';

const task = buildTask({ title: 'Call the dentist' });
const seed = db => insertBookmark(db, buildBookmark(task));

async function renderCard(options) {
  const app = await renderApp({ tasks: [task], isPlus: true, ...options });
  await drawCard();
  return app;
}

test('tiny steps show a suggested step on free', async () => {
  await renderCard({ isPlus: false, answers: { stepSize: 'tiny' } });

  expectText('Find the number.');
});

test('normal steps show no suggested step', async () => {
  await renderCard();

  expectNoText('First small step');
});

test('the next step of a bookmark replaces the suggested step', async () => {
  await renderCard({ answers: { stepSize: 'tiny' } });
  await pressButton('Bookmark');

  await enterText('Next step', 'Ask about Friday');
  await pressButton('Save bookmark');

  expectText('Ask about Friday');
  expectNoText('Find the number.');
});

test('a field over 500 characters cannot be saved', async () => {
  await renderCard();
  await pressButton('Bookmark');

  await enterText('Done so far', 'a'.repeat(501));

  expectText('That’s 501 characters. The limit is 500.');
  expect(screen.getByRole('button', { name: 'Save bookmark' })).toBeDisabled();
});

test('closing the sheet with unsaved text asks first', async () => {
  await renderCard();
  await pressButton('Bookmark');
  await enterText('Done so far', 'Found the number');

  await pressButton('Dismiss');

  expectText('Leave without saving?');
});

test('a failed save keeps the text', async () => {
  const { sqlDriver } = await renderCard();
  await pressButton('Bookmark');
  await enterText('Done so far', 'Found the number');
  failCommits(sqlDriver);

  await pressButton('Save bookmark');

  expectFailureMessage();
  expect(screen.getByLabelText('Done so far')).toHaveDisplayValue(
    'Found the number',
  );
});

test('Bookmark opens the paywall on free', async () => {
  await renderCard({ isPlus: false });

  await pressButton('Bookmark');

  expectPaywall();
});

test('a lapse makes the open bookmark read-only', async () => {
  const { billing } = await renderCard({ seed });
  await pressButton('Bookmark');

  await lapsePlus(billing);

  expect(screen.getByDisplayValue('Wrote the outline')).toHaveProp(
    'readOnly',
    true,
  );
  expectNoText('Save bookmark');
});

test('the Android back button closes the sheet and keeps the card', async () => {
  await renderCard();
  await pressButton('Bookmark');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expectNoText('Keep your place');
  expectText('Call the dentist');
});
