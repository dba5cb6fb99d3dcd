import { addNetworkStateListener } from 'expo-network'
import JailMonkey from 'jail-monkey'

import { nativeDeviceIntegrity } from '@src/adapters/device-integrity'
import { nativeNetwork } from '@src/adapters/network'

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }))
jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn(() => true) }))

test('the root check runs once and keeps its answer', () => {
  const answers = [
    nativeDeviceIntegrity.isRooted(),
    nativeDeviceIntegrity.isRooted(),
  ]

  expect(answers).toEqual([true, true])
  expect(JailMonkey.isJailBroken).toHaveBeenCalledTimes(1)
})

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])(
  'a network state with isConnected %s is reported as %s',
  (isConnected, expected) => {
    const listener = jest.fn()
    nativeNetwork.subscribe(listener)

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected })

    expect(listener).toHaveBeenCalledWith(expected)
  },
)
