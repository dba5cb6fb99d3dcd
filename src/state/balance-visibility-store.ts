import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface BalanceVisibilityState {
  isBalanceHidden: boolean
  toggleBalance: () => void
}

export const useBalanceVisibilityStore = create<BalanceVisibilityState>()(
  persist(
    set => ({
      isBalanceHidden: false,
      toggleBalance: () =>
        set(state => ({ isBalanceHidden: !state.isBalanceHidden })),
    }),
    {
      name: 'balance-visibility',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
)
