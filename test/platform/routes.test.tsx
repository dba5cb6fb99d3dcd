import { readdirSync } from 'node:fs'

import { act, screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import { i18n } from '@src/i18n'
import { renderApp } from '@test/support/render'

const SEGMENT_VALUES: Record<string, string> = {
  code: '10000008',
  id: buildTransaction().id,
  slug: 'top-up',
}

function toUrl(file: string): string {
  return `/${file}`
    .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[(\w+)\]/g, (_segment, name) => SEGMENT_VALUES[name])
}

const urls = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.tsx') && !/_layout|\+/.test(file))
  .map(file => toUrl(file) || '/')

// A later step of a flow has no draft when it is opened directly, and must redirect, not crash.
describe.each(['en', 'vi'] as const)('in %s', language => {
  test.each(urls)('%s renders without an error', async url => {
    const consoleError = jest.spyOn(console, 'error')

    await renderApp(url, { language, isSignedIn: !url.startsWith('/sign-in') })
    await act(() => jest.advanceTimersByTimeAsync(1_000))

    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0)
    expect(screen.queryByText(i18n.t('system:crash.hint'))).toBeNull()
    expect(screen.queryByText(i18n.t('system:notFound.title'))).toBeNull()
    expect(consoleError.mock.calls).toEqual([])
  })
})

afterEach(() => jest.restoreAllMocks())
