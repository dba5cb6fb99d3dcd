import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import useSWRMutation from 'swr/mutation'

import { getErrorMessage } from '@src/api/errors'
import { lookUpRecipient, type Recipient } from '@src/api/transfers'
import type { DestinationFormState } from '@src/components/transfer/destination-form-state'
import {
  buildDestination,
  type DestinationInput,
  isNumberComplete,
  removeSeparators,
} from '@src/lib/destinations'

function isBankMissing({ type, bankBin }: DestinationInput): boolean {
  return type === 'bankAccount' && bankBin === undefined
}

function isNumberMissing({ number }: DestinationInput): boolean {
  return removeSeparators(number) === ''
}

/**
 * Holds a destination and the recipient that the server found for it. Lookups are rate-limited, so
 * one runs when the number is prefilled, pasted, complete or left, and not on every keystroke.
 */
export function useDestinationForm(
  initialInput: DestinationInput,
): DestinationFormState {
  const { t } = useTranslation('transfer')
  const [input, setInput] = useState(initialInput)
  const [isSubmitted, setIsSubmitted] = useState(false)
  // A mutation, because a query would put a full card number into the cache key.
  const lookup = useSWRMutation(
    '/transfers/lookup',
    (_key, { arg }: { arg: DestinationInput }) =>
      lookUpRecipient(buildDestination(arg)),
    { throwOnError: false, revalidate: false },
  )

  async function lookUp(
    target: DestinationInput,
  ): Promise<Recipient | undefined> {
    lookup.reset()
    if (isBankMissing(target) || isNumberMissing(target)) return undefined
    return lookup.trigger(target)
  }

  const lookUpInitialInput = useEffectEvent(() => void lookUp(initialInput))
  useEffect(() => lookUpInitialInput(), [])

  function changeNumber(number: string) {
    const nextInput = { ...input, number }
    const addedLength =
      removeSeparators(number).length - removeSeparators(input.number).length
    setInput(nextInput)
    if (addedLength > 1 || isNumberComplete(nextInput)) void lookUp(nextInput)
    else lookup.reset()
  }

  function changeBank(bankBin: string) {
    const nextInput = { ...input, bankBin }
    setInput(nextInput)
    void lookUp(nextInput)
  }

  function leaveNumber() {
    if (!lookup.data && !lookup.error && !lookup.isMutating) void lookUp(input)
  }

  async function verify() {
    setIsSubmitted(true)
    return lookup.data ?? lookUp(input)
  }

  const lookupError = lookup.error ? getErrorMessage(lookup.error) : undefined
  return {
    input,
    recipient: lookup.data,
    isChecking: lookup.isMutating,
    bankError:
      isSubmitted && isBankMissing(input) ? t('bank.required') : undefined,
    numberError:
      isSubmitted && isNumberMissing(input)
        ? t(`destinations.${input.type}.required`)
        : lookupError,
    changeNumber,
    changeBank,
    leaveNumber,
    verify,
  }
}
