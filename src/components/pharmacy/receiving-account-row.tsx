import Landmark from 'lucide-react-native/icons/landmark'

import type { PharmacyProfile } from '@src/api/pharmacy'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { groupDigits } from '@src/lib/identifiers'

export function ReceivingAccountRow({
  account,
}: {
  account: PharmacyProfile['receivingAccount']
}) {
  const accountNo = groupDigits(account.accountNo).replaceAll(' ', '\u00A0')
  return (
    <ListRow
      leading={<IconCircle icon={Landmark} />}
      title={account.holderName}
      subtitle={`${account.bankName} · ${accountNo}`}
    />
  )
}
