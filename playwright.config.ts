import { defineConfig } from '@playwright/test'

import { findChromium } from './scripts/find-chromium'
import {
  PREVIEW_URL,
  STACK_ENVIRONMENT,
  USES_DEV_STACK,
} from './test/e2e/support/stack'

const screenshotProjects = Object.entries({ en: 'en-US', vi: 'vi-VN' }).map(
  ([language, locale]) => ({
    name: `screenshots-${language}`,
    testDir: 'test/screenshots',
    timeout: 240_000,
    use: { locale, deviceScaleFactor: 2 },
  }),
)

export default defineConfig({
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './test/e2e/support/global-setup.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Ho_Chi_Minh',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'e2e', testDir: 'test/e2e' }, ...screenshotProjects],
  webServer: USES_DEV_STACK
    ? undefined
    : {
        command: 'npm run dev -- --reset',
        url: `${PREVIEW_URL}/status`,
        // Under CI, Metro does not watch files, so an edit cannot reload a page during a test.
        env: { ...STACK_ENVIRONMENT, CI: '1' },
        timeout: 180_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
})
