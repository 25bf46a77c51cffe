import { test as baseTest, expect } from '@playwright/test';

/** Fails a test on any uncaught exception or console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function tapByRole(page, role, name) {
  await page.getByRole(role, { name, exact: true }).tap();
}

export async function tapButton(page, name) {
  await tapByRole(page, 'button', name);
}

export async function runDevCommand(page, label) {
  await tapButton(page, 'Dev menu');
  await tapButton(page, label);
  await expect(page.getByText('Developer tools')).toBeHidden();
}

/** Skips onboarding, then runs the given dev menu commands. */
export async function openHome(page, ...devCommands) {
  await page.goto('/');
  await tapButton(page, 'Skip');
  for (const label of devCommands) {
    await runDevCommand(page, label);
  }
}
