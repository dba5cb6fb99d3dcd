import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

/** Calls every `AppState` listener that has not been removed. */
export function changeAppState(status: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock
  const activeCalls = calls.filter(
    ([type], index) =>
      type === 'change' && results[index].value.remove.mock.calls.length === 0,
  )
  act(() => activeCalls.forEach(([, listener]) => listener(status)))
}
