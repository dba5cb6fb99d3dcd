import type { TFunction } from 'i18next'

import type { Recipient } from '@src/api/transfers'
import type { Payee } from '@src/components/money/payee'
import {
  type DestinationInput,
  formatDestinationNumber,
} from '@src/lib/destinations'

import { DESTINATION_ICONS } from './destination-icons'

/** The recipient as the amount and review steps show it. A national ID has no name. */
export function buildPayee(
  destination: DestinationInput,
  { name, bankName }: Recipient,
  t: TFunction<'transfer'>,
): Payee {
  const typeName = t(`destinations.${destination.type}.name`)
  const number = formatDestinationNumber(destination)
  if (!name)
    return {
      name: number,
      detail: typeName,
      icon: DESTINATION_ICONS[destination.type],
    }
  return { name, detail: `${bankName ?? typeName} · ${number}` }
}
