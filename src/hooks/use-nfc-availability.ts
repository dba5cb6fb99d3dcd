import { useEffect, useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import type { NfcAvailability } from '@src/adapters/nfc-reader'
import { subscribeToForeground } from '@src/lib/app-state'

export interface NfcState {
  /** `enabled` until the phone answers, so that most users never see the layout change. */
  availability: NfcAvailability
  openSettings: () => void
}

/** Checks again when the app returns to the foreground, as it does after the NFC settings. */
export function useNfcAvailability(): NfcState {
  const { nfcReader } = useAdapters()
  const [availability, setAvailability] = useState<NfcAvailability>('enabled')

  useEffect(() => {
    const updateAvailability = () =>
      void nfcReader.getAvailability().then(setAvailability)
    updateAvailability()
    return subscribeToForeground(updateAvailability)
  }, [nfcReader])

  async function openSettings() {
    await nfcReader.openSettings()
    setAvailability(await nfcReader.getAvailability())
  }

  return { availability, openSettings }
}
