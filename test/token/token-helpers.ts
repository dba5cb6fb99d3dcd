import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { TOKEN_DEVICE_ID, TOKEN_SECRET } from '@dev/fake-api/token'
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/adapters'
import { TEST_SESSION } from '@test/support/render'

export const TEST_PIN = '482913'

/** Adapters of a phone whose keychain holds the fake API's token. */
export async function createEnrolledAdapters(): Promise<FakeAdapters> {
  const adapters = createFakeAdapters()
  await adapters.keychain.set(
    `token-credential.${TEST_SESSION.userId}`,
    JSON.stringify({ deviceId: TOKEN_DEVICE_ID, secret: TOKEN_SECRET }),
  )
  return adapters
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false })
  await act(async () => void fireEvent.press(button))
}

/** Presses `digits` on the app's keypad, for a PIN, a card password or an amount. */
export async function typeDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    // A query by role and name searches every button's subtree, which is too slow for each key.
    const key = await waitFor(() => {
      const enabledKeys = screen
        .getAllByLabelText(digit)
        .filter(element => !element.props.accessibilityState.disabled)
      expect(enabledKeys).toHaveLength(1)
      return enabledKeys[0]
    })
    await act(async () => void fireEvent.press(key))
  }
}
