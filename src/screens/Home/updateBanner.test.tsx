import { Linking } from 'react-native';
import {
  expectNoText,
  expectText,
  expectTodayCount,
} from '../../../test/assertions';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const BANNER_TEXT = 'A new version is here';

async function launchWithServer(serverBehavior) {
  const app = await renderApp();
  Object.assign(app.apiServer, serverBehavior);
  await app.restartApp();
  return app;
}

test('a newer version shows a banner that opens the store', async () => {
  const { externalLinks } = await launchWithServer({ latestVersion: '99.0.0' });

  await pressButton('Update');

  expect(Linking.openURL).toHaveBeenCalledWith(externalLinks.storeUrl);
});

test.each([
  ['fails', { latestVersion: '99.0.0', status: 500 }],
  ['is slow', { latestVersion: '99.0.0', delayMs: 9000 }],
  ['is malformed', { latestVersion: null }],
])(
  'Home shows without a banner when the response %s',
  async (_name, serverBehavior) => {
    await launchWithServer(serverBehavior);

    expectTodayCount(0);
    expectNoText(BANNER_TEXT);
  },
);

test('a dismissed banner returns only for a later version', async () => {
  const { apiServer, restartApp } = await launchWithServer({
    latestVersion: '99.0.0',
  });
  await pressButton('Dismiss the update notice');
  await restartApp();
  expectNoText(BANNER_TEXT);

  apiServer.latestVersion = '99.1.0';
  await restartApp();

  expectText(BANNER_TEXT);
});
