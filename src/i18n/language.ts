export const LANGUAGES = ['vi', 'en'] as const

export type Language = (typeof LANGUAGES)[number]

/** Each name is in its own language, so that a user can leave a language they cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  vi: 'Tiếng Việt',
  en: 'English',
}
