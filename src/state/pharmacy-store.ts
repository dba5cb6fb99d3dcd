import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** The branch that the Pharmacy tab shows. */
export const useSelectedPharmacyStore = create<{ pharmacyId?: string }>()(
  persist(() => ({}), {
    name: 'selected-pharmacy',
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

export function selectPharmacy(pharmacyId: string): void {
  useSelectedPharmacyStore.setState({ pharmacyId })
}

/** The WebSocket of the selected branch. `changeCount` rises whenever its data should be refetched. */
export const useLiveStore = create(() => ({ isLive: false, changeCount: 0 }))
