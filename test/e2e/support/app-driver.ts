import { expect, type Locator, type Page } from '@playwright/test'

import {
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
  KEYCHAIN_PREFIX,
  SCAN_EVENT,
  SHARE_EVENT,
} from '@dev/browser/device-settings'
import type { Language } from '@src/i18n/language'

import { type Customer, TEST_PIN } from './backend'

/** Operates the preview as a person operates the phone. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly language: Language,
  ) {}

  /** Changes the simulated phone, before or after the app has opened. */
  async setDevice(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      ([key, changes]) => {
        const stored = JSON.parse(localStorage.getItem(key) ?? '{}')
        localStorage.setItem(key, JSON.stringify({ ...stored, ...changes }))
        window.dispatchEvent(new StorageEvent('storage', { key }))
      },
      [DEVICE_SETTINGS_KEY, changes] as const,
    )
  }

  /** Puts the customer's session and token in the keychain, and opens the app at `path`. */
  async signIn(customer: Customer, path = '/'): Promise<void> {
    const { sessionToken, userId, token } = customer
    await customer.patch('/me', { language: this.language })
    await this.setKeychainItem('session', { token: sessionToken, userId })
    if (token)
      await this.setKeychainItem(`token-credential.${userId}`, token.credential)
    await this.page.goto(path)
  }

  /** Finds visible text. Screens lower in the stack stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
  }

  /** Finds the topmost button with this label, so a sheet's button wins over the screen's. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last()
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click()
  }

  /** Taps digits on the app's own keypad. */
  async typeDigits(digits: string): Promise<void> {
    for (const digit of digits) await this.tap(digit)
  }

  typePin(pin = TEST_PIN): Promise<void> {
    return this.typeDigits(pin)
  }

  async scanCode(payload: string): Promise<void> {
    await expect(this.page.getByTestId('camera-preview')).toBeAttached()
    await this.page.evaluate(
      ([type, detail]) =>
        window.dispatchEvent(new CustomEvent(type, { detail })),
      [SCAN_EVENT, payload],
    )
  }

  /** Resolves with the next text that the app shares. Call it before the tap. */
  waitForSharedText(): Promise<string> {
    return this.page.evaluate(
      type =>
        new Promise<string>(resolve =>
          window.addEventListener(type, event =>
            resolve((event as CustomEvent<string>).detail),
          ),
        ),
      SHARE_EVENT,
    )
  }

  private async setKeychainItem(key: string, value: object): Promise<void> {
    await this.page.evaluate(
      ([key, json]) => localStorage.setItem(key, json),
      [KEYCHAIN_PREFIX + key, JSON.stringify(value)],
    )
  }
}
