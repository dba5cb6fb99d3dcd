import { api } from './client'
import type { Schemas } from './types'

export async function fetchGuides() {
  return (await api.get('/guides')).items
}

export function fetchGuide(slug: string) {
  return api.get('/guides/{slug}', { path: { slug } })
}

export function fetchNews(cursor: string | undefined) {
  return api.get('/news', { query: { cursor } })
}

export function sendFeedback(body: Schemas['FeedbackRequest']) {
  return api.post('/feedback', { body })
}
