import { captureRef } from 'react-native-view-shot'

import type { Sharing } from '@src/adapters/sharing'

import { showBanner } from './banner'
import { SHARE_EVENT } from './device-settings'
import { browserFileSharer } from './file-sharer'

/** Shows shared text in the banner, and downloads a shared picture. */
export const browserSharing: Sharing = {
  async shareText(text) {
    showBanner('Share sheet', text)
    window.dispatchEvent(new CustomEvent(SHARE_EVENT, { detail: text }))
  },
  async shareView(ref, fileName) {
    const response = await fetch(await captureRef(ref, { result: 'data-uri' }))
    await browserFileSharer.shareFile({
      name: `${fileName}.png`,
      mimeType: 'image/png',
      bytes: new Uint8Array(await response.arrayBuffer()),
    })
  },
}
