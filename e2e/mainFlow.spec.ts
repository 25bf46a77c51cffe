import { expect } from '@playwright/test';
import { tapButton, test } from './fixtures';

async function swipeRight(page, locator) {
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = offset => [
    { x: box.x + offset, y: box.y + box.height / 2 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(40),
  });
  for (const offset of [70, 110, 150, 190]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  // Without a pause, Chromium starts a fling and uses the next tap to stop it.
  await page.waitForTimeout(200);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('captures and completes a task, and keeps the data after a reload', async ({
  page,
}) => {
  await page.goto('/');
  for (const label of ['Next', 'Next', 'Next', 'Let’s begin', 'Tell the cat']) {
    await tapButton(page, label);
  }
  await page
    .getByRole('textbox')
    .fill('buy milk, wash the dishes, email boss tomorrow');
  for (const label of ['Sort', 'Save', 'Draw a card']) {
    await tapButton(page, label);
  }
  await swipeRight(page, page.getByRole('button', { name: 'Face-down card' }));
  await tapButton(page, 'Done');
  await tapButton(page, 'Back to Home');

  await page.reload();

  await expect(
    page.getByRole('heading', { name: '1 thing today' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Your shelf, 1 this week' }),
  ).toBeVisible();
});
