import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const MANAGE = 'npm run -s dev:manage --';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // One more than two cores, because the playback tests mostly wait for the video.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  // The reporter lists a test that passed only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: 'fernwell.apiUrl', value: API_URL }] },
      ],
    },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    {
      name: 'screens',
      testMatch: '*.screens.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'states',
      testMatch: '*.states.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: `${MANAGE} prepare_database --reset && concurrently --kill-others "${MANAGE} serve --port ${API_PORT}" "${MANAGE} work"`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `npm run -s export:preview && sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
