import { expectNoText, expectText } from '../../../test/assertions';
import { buildLines, buildTasks, CLOUD_USER } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import {
  advanceTime,
  lapsePlus,
  pressButton,
  pressByRole,
  sortText,
} from '../../../test/userActions';

test.each([
  ['on the free tier', { settings: CLOUD_USER.settings }],
  ['before consent is given', { isPlus: true }],
])('sends nothing %s', async (_name, options) => {
  const { apiServer } = await renderApp(options);

  await sortText('buy milk');

  expect(apiServer.sortRequests).toEqual([]);
});

test('after consent, sends only the install id and the items with their date words', async () => {
  const { apiServer } = await renderApp({
    isPlus: true,
    tasks: buildTasks('Saved task'),
  });
  await sortText('email boss tomorrow');

  await pressButton('Allow cloud sorting');

  expect(apiServer.sortRequests).toEqual([
    {
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      items: ['email boss tomorrow'],
    },
  ]);
});

test('remembers a declined consent and shows no fallback notice', async () => {
  const { apiServer, restartApp } = await renderApp({ isPlus: true });
  await sortText('buy milk');
  await pressButton('Keep sorting on this phone');

  await restartApp();
  await sortText('buy milk');

  expectText('Sorted on this phone');
  expectNoText(/so I sorted/);
  expect(apiServer.sortRequests).toEqual([]);
});

test('sends nothing after consent is withdrawn', async () => {
  const { apiServer } = await renderApp(CLOUD_USER);
  await pressButton('Settings');
  await pressByRole('switch', 'Allow cloud sorting');
  await pressButton('Back');

  await sortText('buy milk');

  expect(apiServer.sortRequests).toEqual([]);
});

test('sends nothing after a lapse', async () => {
  const { apiServer, billing } = await renderApp(CLOUD_USER);
  await lapsePlus(billing);

  await sortText('buy milk');

  expect(apiServer.sortRequests).toEqual([]);
});

test('withdrawing consent aborts the call in flight', async () => {
  const { apiServer, apiClient } = await renderApp(CLOUD_USER);
  const sortItems = jest.spyOn(apiClient, 'sortItems');
  apiServer.delayMs = 9000;
  await sortText('buy milk');

  await pressButton('Back');
  await pressButton('Settings');
  await pressByRole('switch', 'Allow cloud sorting');

  expect(sortItems.mock.calls[0][1].aborted).toBe(true);
});

test('falls back after 10 s without a response', async () => {
  const { apiServer } = await renderApp(CLOUD_USER);
  apiServer.delayMs = 60_000;
  await sortText('buy milk');
  await advanceTime(9000);
  expectNoText(/^I heard/);

  await advanceTime(1000);

  expectText(/^The cloud didn’t answer/);
});

test.each([
  [500, /^The cloud didn’t answer/],
  [429, /cloud sorts are used/],
])('status %d falls back with its reason', async (status, expected) => {
  const { apiServer } = await renderApp(CLOUD_USER);
  apiServer.status = status;

  await sortText('buy milk');

  expectText(expected);
});

test('more than 10 items show a notice', async () => {
  await renderApp(CLOUD_USER);

  await sortText(buildLines(11));

  expectText(/^The cloud takes up to 10 things/);
});

test('a failed call uses quota', async () => {
  const { apiServer } = await renderApp(CLOUD_USER);
  apiServer.status = 500;
  await sortText('buy milk');
  await pressButton('Save');

  await pressButton('Settings');

  expectText('19 of 20');
});

test('Settings shows the reset in local time', async () => {
  setTimeZone('America/Los_Angeles');
  await renderApp(CLOUD_USER);

  await pressButton('Settings');

  expectText('Resets at 07:00, your time');
});

test('the install id is the same after a restart', async () => {
  const { apiServer, restartApp } = await renderApp(CLOUD_USER);
  await sortText('buy milk');

  await restartApp();
  await sortText('buy milk');

  const [firstRequest, secondRequest] = apiServer.sortRequests;
  expect(secondRequest.installId).toBe(firstRequest.installId);
});
