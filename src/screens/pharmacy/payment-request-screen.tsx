import Hourglass from 'lucide-react-native/icons/hourglass'
import TimerOff from 'lucide-react-native/icons/timer-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PaymentRequest } from '@src/api/pharmacy'
import { AmountText } from '@src/components/amount-text'
import { Button } from '@src/components/button'
import { EmptyState } from '@src/components/empty-state'
import { OutcomeHeading } from '@src/components/money/outcome-heading'
import { Notice } from '@src/components/notice'
import { LiveBadge } from '@src/components/pharmacy/live-badge'
import { PaymentDetails } from '@src/components/pharmacy/payment-details'
import { QrCode } from '@src/components/qr-code'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import { formatCountdown } from '@src/lib/dates'

interface PaymentRequestScreenProps {
  request: PaymentRequest
  remainingSeconds: number
  isLive: boolean
  /** The server cannot be asked whether the code was paid. */
  isOffline: boolean
  isRenewing: boolean
  onRenew: () => void
  onNewRequest: () => void
  onClose: () => void
}

export function PaymentRequestScreen({
  request,
  remainingSeconds,
  isLive,
  isOffline,
  isRenewing,
  onRenew,
  onNewRequest,
  onClose,
}: PaymentRequestScreenProps) {
  const { t } = useTranslation(['pharmacy', 'common'])

  if (request.payment) {
    const footer = (
      <>
        <Button
          variant="secondary"
          label={t('request.next')}
          onPress={onNewRequest}
        />
        <Button label={t('common:done')} onPress={onClose} />
      </>
    )
    return (
      <Screen footer={footer} onClose={onClose}>
        <OutcomeHeading
          status={request.payment.status}
          title={t(`payments.status.${request.payment.status}`)}
        >
          <AmountText amount={request.amount} variant="hero" />
        </OutcomeHeading>
        <PaymentDetails payment={request.payment} />
      </Screen>
    )
  }

  const footer = request.status === 'expired' && (
    <Button
      label={t('request.renew')}
      isLoading={isRenewing}
      onPress={onRenew}
    />
  )
  return (
    <Screen title={t('request.title')} footer={footer} onClose={onClose}>
      {isOffline && (
        <Notice
          fill="pending"
          icon={WifiOff}
          title={t('common:offline.title')}
          message={t('request.unconfirmed')}
        />
      )}
      <View className="items-center">
        <AmountText amount={request.amount} variant="hero" />
        {request.note ? (
          <Text tone="secondary" className="text-center">
            {request.note}
          </Text>
        ) : null}
      </View>
      {request.status === 'open' && (
        <OpenCode
          request={request}
          remainingSeconds={remainingSeconds}
          isLive={isLive}
        />
      )}
      {request.status === 'processing' && (
        <EmptyState
          icon={Hourglass}
          fill="pending"
          title={t('request.processingTitle')}
          hint={t('request.processingHint')}
        />
      )}
      {request.status === 'expired' && (
        <EmptyState
          icon={TimerOff}
          fill="neutral"
          title={t('request.expiredTitle')}
          hint={t('request.expiredHint')}
        />
      )}
    </Screen>
  )
}

function OpenCode({
  request,
  remainingSeconds,
  isLive,
}: Pick<PaymentRequestScreenProps, 'request' | 'remainingSeconds' | 'isLive'>) {
  const { t } = useTranslation('pharmacy')
  const { formatMoney } = useFormatters()
  return (
    <>
      <View className="gap-4 rounded-panel bg-primary-50 p-4">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="small" weight="medium" className="shrink">
            {t('request.waiting')}
          </Text>
          <LiveBadge isLive={isLive} />
        </View>
        <QrCode
          value={request.qrPayload}
          label={t('request.codeLabel', {
            amount: formatMoney(request.amount),
          })}
          size={220}
        />
        <Text
          isTabular
          weight="semibold"
          tone="primaryStrong"
          className="text-center"
        >
          {t('request.expiresIn', { time: formatCountdown(remainingSeconds) })}
        </Text>
      </View>
      <Text tone="secondary" className="text-center">
        {t('request.hint')}
      </Text>
    </>
  )
}
