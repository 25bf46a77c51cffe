import {
  expectFailureMessage,
  expectNoText,
  expectText,
} from '../../../test/assertions';
import { buildTask, DEFAULT_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { shareImage } from '../../../test/shareImage';
import { pressButton } from '../../../test/userActions';

async function renderShelf(doneTimes) {
  const app = await renderApp({
    tasks: doneTimes.map(doneAt => buildTask({ doneAt })),
  });
  await pressButton(/^Your shelf/);
  return app;
}

test('an empty shelf shows the message of the dog and no share button', async () => {
  await renderShelf([]);

  expectText('No hurry to fill it');
  expectNoText('Share image');
});

test('a charm earned on Sunday 3 January is in the week of 28 December', async () => {
  await renderShelf(['2027-01-03T23:00']);

  expectText('28 December – 3 January');
});

test('a week that is larger than a page has its whole count', async () => {
  await renderShelf(Array(70).fill(DEFAULT_NOW));

  expectText('70 charms');
});

test('the shared image has at most 16 charms', async () => {
  const { shareService } = await renderShelf(Array(20).fill(DEFAULT_NOW));

  expect((await shareImage(shareService)).charmCount).toBe(16);
});

test('a failed share shows an error', async () => {
  const { shareService } = await renderShelf([DEFAULT_NOW]);
  jest
    .spyOn(shareService, 'shareView')
    .mockRejectedValue(new Error('capture failed'));

  await pressButton('Share image');
  await pressButton('Share');

  expectFailureMessage();
});
