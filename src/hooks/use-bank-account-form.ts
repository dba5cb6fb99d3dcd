import type { Recipient } from '@src/api/transfers'
import type { BankAccountFieldsProps } from '@src/components/banks/bank-account-fields'
import { removeSeparators } from '@src/lib/destinations'

import { useBanks } from './use-banks'
import { useDestinationForm } from './use-destination-form'

export interface VerifiedBankAccount {
  bankBin: string
  bankName: string
  accountNo: string
  holderName: string
}

/** The state behind `BankAccountFields`, for forms outside the transfer flow. */
export function useBankAccountForm(initialAccount?: {
  bankBin: string
  accountNo: string
}) {
  const initialNumber = initialAccount?.accountNo ?? ''
  const banks = useBanks()
  const form = useDestinationForm({
    type: 'bankAccount',
    bankBin: initialAccount?.bankBin,
    number: initialNumber,
  })
  const { bankBin } = form.input
  const accountNo = removeSeparators(form.input.number)

  function buildAccount(
    recipient: Recipient | undefined,
  ): VerifiedBankAccount | undefined {
    if (!bankBin || !recipient?.name || !recipient.bankName) return undefined
    return {
      bankBin,
      bankName: recipient.bankName,
      accountNo,
      holderName: recipient.name,
    }
  }

  return {
    fieldsProps: { form, banks } satisfies BankAccountFieldsProps,
    verifiedAccount: buildAccount(form.recipient),
    verify: async () => buildAccount(await form.verify()),
    isDirty: bankBin !== initialAccount?.bankBin || accountNo !== initialNumber,
  }
}
