import type { Schemas } from '@src/api/types'

import { http } from './http'

type Guide = Schemas['Guide']
type NewsItem = Schemas['NewsItem']

export function buildGuide(overrides: Partial<Guide> = {}): Guide {
  return {
    id: '8a1c3e5f-7b9d-4f20-a468-1c3e5f7b9d01',
    slug: 'top-up',
    audience: 'customer',
    title: 'Top up your wallet',
    body: 'Add money by card or by transfer.\n## By bank transfer\n1. Scan the code.',
    ...overrides,
  }
}

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: '9b2d4f60-8cae-4031-b579-2d4f608cae02',
    title: 'Medivi comes to Da Nang',
    body: 'Pharmacies in Da Nang now accept Medivi.\n- Find them on the map.',
    publishedAt: '2027-01-08T01:00:00Z',
    ...overrides,
  }
}

export const contentHandlers = [
  http.get('/guides', ({ response }) =>
    response(200).json({ items: [buildGuide()] }),
  ),
  http.get('/guides/{slug}', ({ response }) =>
    response(200).json(buildGuide()),
  ),
  http.get('/news', ({ response }) =>
    response(200).json({ items: [buildNewsItem()], nextCursor: null }),
  ),
]
