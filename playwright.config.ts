import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT } from './test/support/browser';
import { getChromiumOptions } from './tools/chromium';

process.env.TZ = PHONE_CONTEXT.timezoneId;

export default defineConfig({
  projects: ['e2e', 'sweep'].map((name) => ({ name, testDir: `test/${name}` })),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_CONTEXT, actionTimeout: 30_000, launchOptions: getChromiumOptions() },
});
