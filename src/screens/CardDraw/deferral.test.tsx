import { expectNoText } from '../../../test/assertions';
import { buildTask } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { drawCard, pressButton } from '../../../test/userActions';

async function skipOnlyTask(skipCount) {
  const app = await renderApp({ tasks: [buildTask()] });
  await drawCard();
  for (let index = 0; index < skipCount; index++) {
    await pressButton('I’d prefer another');
  }
  return app;
}

test('the second skip offers no deferral', async () => {
  await skipOnlyTask(2);

  expectNoText('Set aside');
});

test.each([
  ['Tomorrow', 'tomorrow'],
  ['Set aside', 'later'],
  ['Keep it in Today', 'today'],
])('"%s" on the third skip sets bucket %s', async (label, expectedBucket) => {
  const { sqlDriver } = await skipOnlyTask(3);

  await pressButton(label);

  expect(await sqlDriver.execute('SELECT bucket FROM tasks')).toEqual([
    [expectedBucket],
  ]);
});
