import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location'

export type PositionResult =
  | { status: 'found'; lat: number; lng: number }
  | { status: 'denied' | 'disabled' | 'timeout' }

export interface LocationService {
  /** Asks for the permission when needed. `timeout` means that the phone got no fix. */
  getCurrentPosition: () => Promise<PositionResult>
}

export const POSITION_TIMEOUT_MS = 10_000
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 }

async function readPosition(): Promise<PositionResult> {
  const { coords } =
    (await getLastKnownPositionAsync(RECENT_FIX)) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }))
  return { status: 'found', lat: coords.latitude, lng: coords.longitude }
}

export const nativeLocation: LocationService = {
  async getCurrentPosition() {
    // iOS reports the permission as denied while location services are off, so they come first.
    if (!(await hasServicesEnabledAsync())) return { status: 'disabled' }
    const permission = await requestForegroundPermissionsAsync()
    if (!permission.granted) return { status: 'denied' }

    // expo-location has no timeout option, and indoors a fix may never arrive.
    return new Promise(resolve => {
      const resolveTimeout = () => resolve({ status: 'timeout' })
      const timer = setTimeout(resolveTimeout, POSITION_TIMEOUT_MS)
      void readPosition()
        .then(resolve, resolveTimeout)
        .finally(() => clearTimeout(timer))
    })
  },
}
