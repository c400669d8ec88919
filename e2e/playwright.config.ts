import { getAppUrl, LOOPBACK_HOST } from '@quadhop/dev/addresses';
import { getChromiumPath } from '@quadhop/dev/scripts/prerequisites';
import { defineConfig } from '@playwright/test';

// `npm test` and `npm run screenshots` start the backend and serve the app before they run this.
export default defineConfig({
  projects: [
    { name: 'empty-campus', testDir: 'empty-campus' },
    { name: 'tests', testDir: 'tests' },
    { name: 'screens', testDir: 'screens' },
  ],
  outputDir: 'test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The sample buses run on the real clock. A test that passes only on retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  // The emulator starts a process for a function's first call, which takes seconds under load.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: getAppUrl(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: [
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
        '--no-proxy-server',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--disable-gpu',
      ],
    },
  },
});
