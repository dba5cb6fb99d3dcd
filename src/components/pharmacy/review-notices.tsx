import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import type { PharmacyProfile } from '@src/api/pharmacy'
import { Notice } from '@src/components/notice'
import { maskNumber } from '@src/lib/identifiers'

export function SuspensionNotice({ profile }: { profile: PharmacyProfile }) {
  const { t } = useTranslation('pharmacy')
  if (profile.status !== 'suspended') return null
  return (
    <Notice
      fill="error"
      title={t('review.suspendedTitle')}
      message={t('review.suspended', { reason: profile.suspensionReason })}
    />
  )
}

/** The state of the registration or of the latest change, unless it was approved. */
export function ReviewNotice({ profile }: { profile: PharmacyProfile }) {
  const { t } = useTranslation('pharmacy')
  const { review, approvedAccount } = profile
  if (!review) return null

  const subject = approvedAccount ? 'change' : 'registration'
  if (review.status === 'rejected') {
    return (
      <Notice
        fill="error"
        title={t(`review.${subject}RejectedTitle`)}
        message={t(`review.${subject}Rejected`, {
          reason: review.rejectionReason,
        })}
      />
    )
  }
  const account =
    approvedAccount &&
    `${approvedAccount.bankName} ${maskNumber(approvedAccount.accountNo)}`
  return (
    <Notice
      fill="pending"
      icon={Clock}
      title={t(`review.${subject}PendingTitle`)}
      message={t(`review.${subject}Pending`, { account })}
    />
  )
}
