import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'
import {
  API_URL,
  PREVIEW_URL,
  STACK_ENVIRONMENT,
} from './test/e2e/support/stack'

const STARTUP_TIMEOUT_MS = 600_000

export default defineConfig({
  ...baseConfig,
  timeout: 600_000,
  workers: 1,
  globalSetup: undefined,
  use: {
    ...baseConfig.use,
    launchOptions: {
      ...baseConfig.use?.launchOptions,
      // A phone sends no CORS preflight, which would add a round trip to each request.
      args: ['--disable-web-security'],
    },
  },
  projects: [{ name: 'benchmark', testDir: 'test/benchmarks' }],
  webServer: [
    {
      command: `expo export --platform web -- dev/browser && expo serve dev/browser/dist --port ${new URL(PREVIEW_URL).port}`,
      url: PREVIEW_URL,
      env: { EXPO_OFFLINE: '1' },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command:
        'DATABASE_URL=$(scripts/venv python -m benchmarks.app_dataset) && npm run dev:server',
      url: `${API_URL}/health`,
      // The delay keeps the worker from paying out the dataset's pharmacies during a measurement.
      env: { ...STACK_ENVIRONMENT, MEDIVI_PHARMACIES__PAYOUT_DELAY: 'P1000D' },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
})
