import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { useLanguageStore } from '@src/state/language-store'

import { en } from './en'
import type { Language } from './language'
import { vi } from './vi'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

const resources: Record<Language, typeof en> = { en, vi }

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: useLanguageStore.getState().language,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
})

useLanguageStore.subscribe(({ language }) => void i18n.changeLanguage(language))
