import type { LocalAlerts } from '@src/adapters/local-alerts'

import { showBanner } from './banner'

/** Shows each alert as the preview's banner, which cannot be tapped. */
export const browserLocalAlerts: LocalAlerts = {
  async enable() {},
  async show({ title, body }) {
    showBanner(title, body)
  },
  onPress: () => () => {},
  async dismissAll() {},
}
