import { useTranslation } from 'react-i18next'

import type { Complaint } from '@src/api/complaints'
import { Badge } from '@src/components/badge'

const STATUS_FILLS = {
  open: 'info',
  inProgress: 'pending',
  resolved: 'success',
} as const

export function ComplaintStatusBadge({ status }: Pick<Complaint, 'status'>) {
  const { t } = useTranslation('complaints')
  return <Badge fill={STATUS_FILLS[status]} label={t(`status.${status}`)} />
}
