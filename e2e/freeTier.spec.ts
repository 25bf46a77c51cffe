import { expect } from '@playwright/test';
import {
  openHome,
  runDevCommand,
  tapButton,
  tapByRole,
  test,
} from './fixtures';

test.beforeEach(({ page }) => openHome(page, 'Load sample data'));

test('Capture: sorts dictated text', async ({ page }) => {
  await tapButton(page, 'Tell the cat');
  await tapButton(page, 'Speak to the cat');
  await expect(page.getByText('every Monday').first()).toBeVisible();

  await tapButton(page, 'Sort');

  await expect(page.getByText('I heard 3 things')).toBeVisible();
});

test('Lists: deletes a task and undoes it', async ({ page }) => {
  for (const label of ['Lists', 'More for Buy milk', 'Delete']) {
    await tapButton(page, label);
  }
  await expect(page.getByText('Buy milk')).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(page.getByText('Buy milk')).toBeVisible();
});

test('Lists: archives open tasks after 8 days', async ({ page }) => {
  await runDevCommand(page, 'Advance 8 days');

  await tapButton(page, 'Lists');
  await tapByRole(page, 'radio', 'Storage box');

  await expect(page.getByText('11 things, kept safe')).toBeVisible();
});

test('Task editor: adds a task with minutes', async ({ page }) => {
  await tapButton(page, 'Lists');
  await tapButton(page, 'Add a task');
  await page.getByRole('textbox').fill('<b>Water</b> the fern');

  for (const label of [/^Minutes left/, '15 min', 'Save']) {
    await tapButton(page, label);
  }

  await expect(
    page.getByRole('button', { name: 'More for <b>Water</b> the fern' }),
  ).toBeVisible();
  await expect(page.getByText('15 min')).toBeVisible();
});

test('Recurring errands: adds a recurring', async ({ page }) => {
  await tapButton(page, 'Recurring');
  await tapButton(page, 'Add an errand');
  await page.getByRole('textbox').fill('Pack lunch');
  await tapByRole(page, 'checkbox', 'Saturday');
  await tapByRole(page, 'checkbox', 'Sunday');

  await tapButton(page, 'Save');

  await expect(page.getByText('Every weekday')).toBeVisible();
});

test('Shelf: previews an image of charms with no text', async ({ page }) => {
  await tapButton(page, /^Your shelf/);

  await tapButton(page, 'Share image');

  const image = page.getByTestId('shared-image');
  await expect(image.getByLabel(/ charm$/)).toHaveCount(16);
  await expect(image).toHaveText('');
});

test('History: searches the last 7 days', async ({ page }) => {
  await tapButton(page, 'History');
  await tapButton(page, 'Search');

  await page.getByRole('textbox').fill('PARCEL');

  await expect(page.getByText('Reply to Mina')).toBeHidden();
  await expect(page.getByText('Post the parcel')).toBeVisible();
});

test('Letters: opens the free letter', async ({ page }) => {
  await tapButton(page, 'Letters');

  await page
    .getByRole('button', { name: /free letter$/ })
    .first()
    .tap();

  await expect(page.getByText(/^Your first letter is free/)).toBeVisible();
});

test('Settings: deletes all data', async ({ page }) => {
  for (const label of [
    'Settings',
    'Delete all data',
    'Delete everything',
    'Skip',
  ]) {
    await tapButton(page, label);
  }

  await expect(
    page.getByRole('heading', { name: '0 things today' }),
  ).toBeVisible();
});
