import { listNews } from '@src/api/content'
import { useLanguageStore } from '@src/state/language-store'

import { usePagedQuery } from './use-paged-query'

export function useNews() {
  const language = useLanguageStore(state => state.language)
  return usePagedQuery(['/news', language], listNews)
}
