import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface MapState {
  /** The city of the last Province search. */
  cityCode: string | null
  setCityCode: (cityCode: string) => void
}

export const useMapStore = create<MapState>()(
  persist(
    set => ({ cityCode: null, setCityCode: cityCode => set({ cityCode }) }),
    {
      name: 'map',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
)
