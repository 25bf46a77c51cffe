import { expect } from '@playwright/test';
import { openHome, runDevCommand, tapButton, test } from './fixtures';

test('purchases Plus, writes a report, and can still read it after a lapse', async ({
  page,
}) => {
  await openHome(page);
  await tapButton(page, 'Plus');
  await tapButton(page, 'Try 7 days free');
  await expect(page.getByText('Plus is on. Thank you.')).toBeVisible();
  await tapButton(page, 'Close');
  await tapButton(page, 'Report');
  const reportField = page.getByRole('textbox');
  await reportField.fill('A slow start.');

  await runDevCommand(page, 'Lapse Plus');
  await page.reload();
  await tapButton(page, 'Report');

  await expect(reportField).toHaveValue('A slow start.');
  await expect(reportField).not.toBeEditable();
});

test('shows the oldest completion in History', async ({ page }) => {
  await openHome(page, 'Load sample data', 'Grant Plus');

  await tapButton(page, 'History');

  await expect(page.getByText('Clear the inbox')).toBeVisible();
});

test('sorts through Django and PostgreSQL', async ({ page }) => {
  await openHome(page, 'Grant Plus');
  await tapButton(page, 'Tell the cat');
  await page.getByRole('textbox').fill('learn the piano');

  await tapButton(page, 'Sort');
  await tapButton(page, 'Allow cloud sorting');

  await expect(page.getByText('Sorted in the cloud')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Set aside' })).toBeChecked();
});
