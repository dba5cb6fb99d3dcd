import { shareAsync } from 'expo-sharing'
import type { RefObject } from 'react'
import { Share, type View } from 'react-native'
import { captureRef } from 'react-native-view-shot'

/** The system share sheet. Both functions also resolve when the user dismisses it. */
export interface Sharing {
  shareText: (text: string) => Promise<void>
  /** Shares a picture of a view, which needs `collapsable={false}` and a background colour. */
  shareView: (ref: RefObject<View | null>, fileName: string) => Promise<void>
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  async shareView(ref, fileName) {
    const uri = await captureRef(ref, { format: 'png', fileName })
    // view-shot returns a file URL on Android and a bare path on iOS.
    const fileUrl = uri.startsWith('file://') ? uri : `file://${uri}`
    await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png' })
  },
}
