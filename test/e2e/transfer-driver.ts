import { randomInt } from 'node:crypto'

import type { Page } from '@playwright/test'
import type { i18n } from 'i18next'

import type { DestinationType } from '@src/api/transfers'

import type { AppDriver } from './support/app-driver'
import { runOperatorSql } from './support/backend'
import type { test as base } from './support/fixtures'

const SAMPLE_PHOTO_PATH = 'src/assets/app-icon/icon.png'

// The fake bank scripts its answer by the last four digits.
export const REFUSING_ACCOUNT_NO = '0451009422'
export const DELAYING_ACCOUNT_NO = '0451009202'
export const UNAVAILABLE_ACCOUNT_NO = '0451009503'
export const UNLINKED_CARD_NO = '8401000000001125'
export const LOCKED_CARD_NO = '8401000000002230'

/** The steps of the transfer flow, in either language. */
export class TransferDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly page: Page,
    private readonly t: i18n['t'],
  ) {}

  async chooseType(type: DestinationType): Promise<void> {
    await this.app.tap(
      new RegExp(`^${this.t(`transfer:destinations.${type}.name`)}`),
    )
  }

  async chooseBank(name: string): Promise<void> {
    await this.app.tap(new RegExp(`^${this.t('transfer:bank.label')}: `))
    await this.fillField(this.t('transfer:bank.search'), name)
    await this.app.tap(name)
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .fill(text)
  }

  /** Chooses `type` and enters `number`. A bank account is at Vietcombank. */
  async enterRecipient(type: DestinationType, number: string): Promise<void> {
    await this.chooseType(type)
    if (type === 'bankAccount') await this.chooseBank('Vietcombank')
    await this.fillField(this.t(`transfer:destinations.${type}.field`), number)
    if (type === 'nationalId')
      await this.fillField(this.t('transfer:nationalId.repeat'), number)
  }

  async enterAmount(amount: number): Promise<void> {
    await this.app.tap(this.t('common:continue'))
    await this.app.typeDigits(String(amount))
  }

  async review(amount: number): Promise<void> {
    await this.enterAmount(amount)
    await this.app.tap(this.t('pay:amount.review'))
  }

  async confirm(): Promise<void> {
    await this.app.tap(
      new RegExp(`^${this.t('transfer:review.submit', { amount: '\\d' })}`),
    )
    await this.app.typePin()
  }

  /** Fills the ID verification form, and waits until its photo is uploaded. */
  async enterOwnId(nationalId: string): Promise<void> {
    const label = this.t('profile:submission.photo')
    await this.fillField(this.t('profile:identity.number'), nationalId)
    await this.app.tap(this.t('uploads:addLabel', { label }))
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.app.tap(this.t('uploads:chooseFromLibrary'))
    await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH)
    await this.app.getText(this.t('uploads:uploaded')).waitFor()
  }
}

export const transferFixtures: Parameters<
  typeof base.extend<{ transfer: TransferDriver }>
>[0] = {
  transfer: ({ app, page, t }, use) => use(new TransferDriver(app, page, t)),
}

export function createNationalId(): string {
  return `001${randomInt(100_000_000, 1_000_000_000)}`
}

/** Runs `call`, which names `submission_id`, on the pending submission of `nationalId`. */
export function decideSubmission(nationalId: string, call: string) {
  return runOperatorSql(
    `SELECT operator.${call} FROM operator.pending_national_ids WHERE national_id = '${nationalId}'`,
  )
}
