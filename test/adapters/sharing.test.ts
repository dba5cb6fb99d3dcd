import { shareAsync } from 'expo-sharing'
import { captureRef } from 'react-native-view-shot'

import { nativeSharing } from '@src/adapters/sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const PATH = '/cache/receipt.png'
const FILE_URL = `file://${PATH}`

test.each([PATH, FILE_URL])(
  'shares the capture at %s as a file URL',
  async uri => {
    jest.mocked(captureRef).mockResolvedValue(uri)

    await nativeSharing.shareView({ current: null }, 'receipt')

    expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe(FILE_URL)
  },
)
