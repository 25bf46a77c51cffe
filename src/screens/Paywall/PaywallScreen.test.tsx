import {
  expectFailureMessage,
  expectNoText,
  expectText,
} from '../../../test/assertions';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  lapsePlus,
  pressButton,
  pressByRole,
} from '../../../test/userActions';
import { createPreferences } from '../../db/preferences';
import { unavailableBilling } from '../../services/billing/unavailableBilling';

const SUBSCRIBER_TEXT = 'Plus is on. Thank you.';

async function renderPaywall(options) {
  const app = await renderApp(options);
  await pressButton('Plus');
  return app;
}

async function purchaseInMode(mode) {
  const { billing } = await renderPaywall();
  billing.mode = mode;
  await pressButton('Try 7 days free');
}

test('purchases the selected plan', async () => {
  await renderPaywall();

  await pressByRole('radio', 'Monthly, ¥400 a month');
  await pressButton('Try 7 days free');

  expectText('This period runs until Saturday 13 February.');
});

test('offers no trial to a former subscriber', async () => {
  const { billing } = await renderPaywall({ isPlus: true });

  await lapsePlus(billing);

  expectNoText(/free|trial/);
  expectText(/^¥3,600 a year. Renews automatically/);
});

test('a cancelled purchase shows no error and stays free', async () => {
  await purchaseInMode('cancel');

  expectNoText(/didn’t/);
  expectNoText(SUBSCRIBER_TEXT);
});

test('a refused purchase shows an error and stays free', async () => {
  await purchaseInMode('fail');

  expectFailureMessage();
  expectNoText(SUBSCRIBER_TEXT);
});

test('a slow purchase shows an error after 15 s and stays free', async () => {
  await purchaseInMode('slow');

  await advanceTime(15_000);

  expectText(/^The store didn’t answer in time/);
  expectNoText(SUBSCRIBER_TEXT);
});

test('a success after the timeout grants Plus', async () => {
  await purchaseInMode('slow');

  await advanceTime(20_000);

  expectText(SUBSCRIBER_TEXT);
});

test('loads the plans after a retry', async () => {
  const { billing } = await renderApp();
  billing.mode = 'fail';
  await pressButton('Plus');
  billing.mode = 'succeed';

  await pressButton('Try again');

  expectText('Try 7 days free');
});

test('restores a subscription', async () => {
  await renderPaywall({ isPlus: true, settings: { plusActive: false } });

  await pressButton('Restore purchases');

  expectText(SUBSCRIBER_TEXT);
});

test('says that Plus is not on sale with the release Billing', async () => {
  await renderPaywall({ overrides: { billing: unavailableBilling } });

  expectText(/^Plus isn’t on sale yet/);
});

test('hides a link that has no URL', async () => {
  await renderPaywall({
    overrides: { externalLinks: { termsUrl: 'https://hitotsu.example/terms' } },
  });

  expectText('Terms');
  expectNoText('Privacy');
});

test.each([
  ['2028-01-13T09:59', true],
  ['2028-01-13T10:01', false],
])('a failed check at %s leaves plusActive %s', async (now, expected) => {
  const { billing, restartApp, keyValueStorage } = await renderApp({
    isPlus: true,
  });
  billing.mode = 'fail';

  await restartApp(now);

  expect(
    (await createPreferences(keyValueStorage).read('settings')).plusActive,
  ).toBe(expected);
});
