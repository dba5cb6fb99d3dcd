import { CameraView, useCameraPermissions } from 'expo-camera'
import { type ComponentType, type ReactElement, useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { subscribeToForeground } from '@src/lib/app-state'

export interface CameraPermission {
  status: 'pending' | 'granted' | 'denied'
}

export interface ScannerViewProps {
  isTorchOn: boolean
  /** Called for every camera frame that holds a QR code. */
  onScan: (payload: string) => void
}

export interface Scanner {
  /** Asks for the camera on mount, and checks again when the user returns from Settings. */
  usePermission: () => CameraPermission
  /** The camera preview. It fills its parent. */
  View: ComponentType<ScannerViewProps>
}

function usePermission(): CameraPermission {
  const [permission, , getPermission] = useCameraPermissions({ request: true })

  useEffect(() => subscribeToForeground(getPermission), [getPermission])

  if (!permission || permission.status === 'undetermined') {
    return { status: 'pending' }
  }
  return { status: permission.granted ? 'granted' : 'denied' }
}

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display value, which can omit parts of the payload.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  )
}

export const nativeScanner: Scanner = { usePermission, View: ScannerView }
