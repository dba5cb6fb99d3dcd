import { api } from './client'
import type { Schemas } from './types'

export async function listGuides() {
  return (await api.get('/guides')).items
}

export function getGuide(slug: string) {
  return api.get('/guides/{slug}', { path: { slug } })
}

export function listNews(cursor: string | undefined) {
  return api.get('/news', { query: { cursor } })
}

export function sendFeedback(body: Schemas['FeedbackRequest']) {
  return api.post('/feedback', { body })
}
