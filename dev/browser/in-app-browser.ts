import type { InAppBrowser } from '@src/adapters/in-app-browser'

const CLOSE_POLL_INTERVAL_MS = 300

let popup: Window | null = null

/** Shows the page in a phone-sized popup. */
export const popupInAppBrowser: InAppBrowser = {
  async open(url) {
    popup = window.open(
      url,
      'medivi-in-app-browser',
      'popup,width=390,height=844',
    )
    if (!popup) throw new Error('The browser blocked the popup')
    while (!popup.closed) {
      await new Promise(resolve => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS))
    }
  },
  close() {
    popup?.close()
  },
}
