import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { Language } from '@src/i18n/language'

interface LanguageState {
  language: Language
  setLanguage: (language: Language) => void
}

/** The language of the interface: the phone's until the user chooses one. */
export const useLanguageStore = create<LanguageState>()(
  persist(
    set => ({
      language: getLocales()[0]?.languageCode === 'vi' ? 'vi' : 'en',
      setLanguage: language => set({ language }),
    }),
    { name: 'language', storage: createJSONStorage(() => AsyncStorage) },
  ),
)
