import { create } from 'zustand'

import type { Schemas } from '@src/api/types'

export interface ScannedCode {
  payload: string
  resolution: Schemas['QrResolution']
}

interface ScannedTransferState {
  scannedCode: ScannedCode | undefined
  setScannedCode: (scannedCode: ScannedCode | undefined) => void
}

/** Passes a VietQR code to the transfer flow in memory, because it can hold a full card number. */
export const useScannedTransferStore = create<ScannedTransferState>(set => ({
  scannedCode: undefined,
  setScannedCode: scannedCode => set({ scannedCode }),
}))
