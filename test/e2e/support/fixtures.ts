import { test as base, expect } from '@playwright/test'
import { createInstance, type i18n } from 'i18next'

import { en } from '@src/i18n/en'
import type { Language } from '@src/i18n/language'
import { vi } from '@src/i18n/vi'

import { AppDriver } from './app-driver'

// react-native-web only logs this; on a phone, a string outside <Text> crashes the app.
const BARE_TEXT_ERROR = 'Unexpected text node'

interface Fixtures {
  app: AppDriver
  language: Language
  /** The app's texts in the project's language: `t('common:retry')`. */
  t: i18n['t']
}

export const test = base.extend<Fixtures>({
  language: ({ locale }, use) => use(locale?.startsWith('vi') ? 'vi' : 'en'),

  t: async ({ language }, use) => {
    const translations = createInstance()
    await translations.init({
      resources: { en, vi },
      lng: language,
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    })
    await use(translations.t)
  },

  app: [
    async ({ page, language }, use) => {
      const errors: string[] = []
      page.on('pageerror', error => errors.push(error.stack ?? error.message))
      page.on('console', message => {
        if (message.text().includes(BARE_TEXT_ERROR))
          errors.push(message.text())
      })

      // This page gives access to the preview's localStorage without loading the app.
      await page.goto('/status')
      const app = new AppDriver(page, language)
      await app.setDevice({ showsTools: false })
      await use(app)

      expect(errors, 'uncaught errors in the app').toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
