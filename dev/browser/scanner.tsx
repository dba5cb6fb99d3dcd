import {
  type FormEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
} from 'react'
import { createPortal } from 'react-dom'
import { StyleSheet, View } from 'react-native'

import type { Scanner, ScannerViewProps } from '@src/adapters/scanner'

import { useDevItems } from './dev-api'
import { SCAN_EVENT } from './device-settings'
import { useDeviceStore } from './device-store'

function SampleCodes({
  onScan,
}: Pick<ScannerViewProps, 'onScan'>): ReactElement {
  const samples = useDevItems('/dev/qr-samples')

  function submitPayload(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault()
    onScan(String(new FormData(event.currentTarget).get('payload')))
  }

  return (
    <section className="preview-scanner">
      <h2>Preview camera: choose a code to scan</h2>
      <div>
        {samples?.map(({ label, payload }) => (
          <button key={payload} onClick={() => onScan(payload)}>
            {label}
          </button>
        ))}
      </div>
      <form onSubmit={submitPayload}>
        <input
          name="payload"
          aria-label="QR payload"
          placeholder="Or paste a payload"
          required
        />
        <button>Scan</button>
      </form>
    </section>
  )
}

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  const showsTools = useDeviceStore(state => state.showsTools)
  const handleScanEvent = useEffectEvent((event: Event) =>
    onScan((event as CustomEvent<string>).detail),
  )

  useEffect(() => {
    const listener = (event: Event) => handleScanEvent(event)
    window.addEventListener(SCAN_EVENT, listener)
    return () => window.removeEventListener(SCAN_EVENT, listener)
  }, [])

  return (
    <View
      testID="camera-preview"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: isTorchOn ? '#6B706E' : '#2B302E' },
      ]}
    >
      {showsTools &&
        createPortal(<SampleCodes onScan={onScan} />, document.body)}
    </View>
  )
}

export const browserScanner: Scanner = {
  usePermission: () => ({
    status: useDeviceStore(state => state.isCameraAllowed)
      ? 'granted'
      : 'denied',
  }),
  View: ScannerView,
}
