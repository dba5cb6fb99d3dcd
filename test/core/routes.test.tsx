import { readdirSync } from 'node:fs'

import { act, screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import {
  buildComplaint,
  buildStaffPharmacy,
  PHARMACY_ID,
  replyWithPharmacies,
} from '@dev/fake-api/pharmacy'
import { fakeApi } from '@dev/fake-api/server'
import { i18n } from '@src/i18n'
import { renderApp } from '@test/support/render'

const SEGMENT_VALUES: Record<string, string> = {
  code: '10000008',
  complaintId: buildComplaint().id,
  id: buildTransaction().id,
  pharmacyId: PHARMACY_ID,
  slug: 'top-up',
  transactionId: buildTransaction().id,
}

function toUrl(file: string): string {
  return `/${file}`
    .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[(\w+)\]/g, (_segment, name) => SEGMENT_VALUES[name])
}

const urls = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.tsx') && !/_layout|\+/.test(file))
  .map(file => toUrl(file) || '/')

afterEach(() => jest.restoreAllMocks())

// A later step of a flow has no draft when it is opened directly, and must redirect, not crash.
test.each(urls)('%s renders without an error', async url => {
  const consoleError = jest.spyOn(console, 'error')
  fakeApi.use(replyWithPharmacies(buildStaffPharmacy()))

  await renderApp(url, { isSignedIn: !url.startsWith('/sign-in') })
  await act(() => jest.advanceTimersByTimeAsync(1_000))

  expect(screen.getAllByRole('button').length).toBeGreaterThan(0)
  expect(screen.queryByText(i18n.t('system:crash.hint'))).toBeNull()
  expect(screen.queryByText(i18n.t('system:notFound.title'))).toBeNull()
  expect(consoleError.mock.calls).toEqual([])
})
