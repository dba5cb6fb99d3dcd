import { getGuide, listGuides } from '@src/api/content'
import { useLanguageStore } from '@src/state/language-store'

import { useQuery } from './use-query'

export function useGuides() {
  const language = useLanguageStore(state => state.language)
  return useQuery(['/guides', language], listGuides)
}

export function useGuide(slug: string) {
  const language = useLanguageStore(state => state.language)
  return useQuery(['/guides', language, slug], () => getGuide(slug))
}
