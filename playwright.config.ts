import {defineConfig} from '@playwright/test';
import {browserLaunchOptions} from './scripts/findBrowser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-AU',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: browserLaunchOptions(),
  },
  projects: [
    {name: 'product', testIgnore: ['**/shared-data/**', '**/package/**']},
    {name: 'package', testDir: 'e2e/package', timeout: 1_200_000},
    {name: 'shared-data', testDir: 'e2e/shared-data'},
  ],
});
