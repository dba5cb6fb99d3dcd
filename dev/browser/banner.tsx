import { type ReactElement, useEffect, useRef } from 'react'
import { create } from 'zustand'

import { useDevItems } from './dev-api'

const DURATION_MS = 20_000
const SMS_POLL_INTERVAL_MS = 1_000

const useBannerStore = create<{ banner?: { title: string; text: string } }>(
  () => ({}),
)

/** Shows what a phone would show outside the app: an SMS, an alert or a share sheet. */
export function showBanner(title: string, text: string): void {
  useBannerStore.setState({ banner: { title, text } })
}

function hideBanner(): void {
  useBannerStore.setState({ banner: undefined })
}

/** Shows each SMS that arrives after the page has loaded. */
function useSmsBanners(): void {
  const messages = useDevItems('/dev/sms', SMS_POLL_INTERVAL_MS)
  const hasLoaded = useRef(false)

  useEffect(() => {
    const newest = messages?.[0]
    if (hasLoaded.current && newest)
      showBanner(`SMS to ${newest.phone}`, newest.text)
    hasLoaded.current = messages !== undefined
  }, [messages])
}

export function Banner(): ReactElement | null {
  const banner = useBannerStore(state => state.banner)
  useSmsBanners()

  useEffect(() => {
    const timer = setTimeout(hideBanner, DURATION_MS)
    return () => clearTimeout(timer)
  }, [banner])

  if (!banner) return null
  return (
    <aside className="preview-banner" role="status">
      <h2>{banner.title}</h2>
      <p>{banner.text}</p>
      <button aria-label="Dismiss" onClick={hideBanner}>
        ×
      </button>
    </aside>
  )
}
