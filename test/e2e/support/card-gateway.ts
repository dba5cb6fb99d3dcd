import type { FrameLocator, Page } from '@playwright/test'

import type { Schemas } from '@src/api/types'

import type { Customer } from './backend'
import { FIXED_AMOUNT_CODE } from './payments'

export const TEST_CARDS = {
  success: '9704 3600 0000 0018',
  secondSuccess: '9704 0700 0000 0026',
  refused: '9704 1800 0000 0034',
  slow: '9704 0500 0000 0042',
} as const

/** Opens the review of a 186,000 dong payment. */
export const PAY_PATH = `/pay?payload=${encodeURIComponent(FIXED_AMOUNT_CODE)}`

const BANK_OTP = '123456'

export function getGatewayFrame(checkoutPage: Page): FrameLocator {
  return checkoutPage.frameLocator('#napas-widget-container iframe')
}

/** Runs `action`, which makes the app open its in-app browser, and returns that browser's page. */
export async function waitForCheckout(
  page: Page,
  action: () => Promise<void>,
): Promise<Page> {
  const popup = page.waitForEvent('popup')
  await action()
  return popup
}

export async function enterCard(
  checkoutPage: Page,
  cardNumber: string,
): Promise<void> {
  const frame = getGatewayFrame(checkoutPage)
  await frame.locator('[name=number]').fill(cardNumber)
  await frame.locator('[name=holder]').fill('NGUYEN THI HUONG')
  await frame.locator('[name=issueDate]').fill('03/24')
  await frame.locator('[name=issueDate]').press('Enter')
}

export async function enterBankOtp(checkoutPage: Page): Promise<void> {
  const field = getGatewayFrame(checkoutPage).locator('[name=otp]')
  await field.fill(BANK_OTP)
  await field.press('Enter')
}

/** Starts a top-up through the API and returns it with its checkout link. */
export function startTopUp(
  customer: Customer,
  amount = 100_000,
): Promise<Schemas['BankCardPayment']> {
  return customer.post('/top-ups/bankcard', {
    amount,
    confirmation: customer.getConfirmation(),
  })
}

/** Tops up with a test card in `page`, outside the app, and waits for the return page. */
export async function topUpByCard(
  page: Page,
  customer: Customer,
  cardNumber: string,
): Promise<void> {
  const { checkout } = await startTopUp(customer)
  await page.goto(String(checkout?.url))
  await enterCard(page, cardNumber)
  await enterBankOtp(page)
  await page.locator('main.status').waitFor()
}
