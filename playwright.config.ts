import {defineConfig} from '@playwright/test';
import which from 'which';

/** With PORT set, the tests use the preview that already runs there, such as `npm run dev`. */
const port = process.env.PORT ?? '8090';
const browserPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);

if (!browserPath) {
  throw new Error('Chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable');
}

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: browserPath, args: ['--disable-gpu', '--disable-quic']},
  },
  webServer: {
    command: 'npx tsx dev/scripts/servePreviewBuild.ts',
    cwd: __dirname,
    env: {PORT: port},
    url: `http://localhost:${port}`,
    reuseExistingServer: process.env.PORT !== undefined,
    timeout: 600_000,
  },
});
