import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://127.0.0.1:8082';
const STARTUP_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: [
    {
      command: 'npm run dev:api',
      url: 'http://127.0.0.1:8000/version',
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
      stderr: 'ignore',
    },
    {
      command: 'npm run dev:preview',
      // Waiting for the bundle keeps its first build out of the test timeouts.
      url: `${PREVIEW_URL}/dev/preview.bundle?platform=web&dev=true`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
