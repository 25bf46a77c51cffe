import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressByRole } from '../../../test/userActions';
import { createPreferences } from '../../db/preferences';

async function readAnswers(keyValueStorage) {
  return (await createPreferences(keyValueStorage).read('profile')).answers;
}

test('Skip saves the default answers', async () => {
  const { keyValueStorage } = await renderApp({ answers: null });

  await pressButton('Skip');

  expect(await readAnswers(keyValueStorage)).toEqual({
    lifeArea: 'both',
    stepSize: 'normal',
    dailyMinutes: 60,
    dailyTaskLimit: null,
  });
});

test('saves the answer to each question', async () => {
  const { keyValueStorage } = await renderApp({ answers: null });

  for (const answer of [/^Work/, /^Tiny/, /^30 minutes/]) {
    await pressByRole('radio', answer);
    await pressButton('Next');
  }
  await pressByRole('radio', /^3 things/);
  await pressButton('Let’s begin');

  expect(await readAnswers(keyValueStorage)).toEqual({
    lifeArea: 'work',
    stepSize: 'tiny',
    dailyMinutes: 30,
    dailyTaskLimit: 3,
  });
});

test('does not show again after a restart', async () => {
  const { restartApp } = await renderApp({ answers: null });
  await pressButton('Skip');

  await restartApp();

  expect(screen.getByText('One thing at a time')).toBeVisible();
});
