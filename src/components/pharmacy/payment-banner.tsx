import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { Icon } from '@src/components/icon'
import { Text } from '@src/components/text'
import { useAnnouncement } from '@src/hooks/use-announcement'
import { useFormatters } from '@src/hooks/use-formatters'
import { colors } from '@src/theme/colors'

interface PaymentBannerProps {
  /** The payments that have just arrived, newest first. */
  payments: PharmacyPayment[]
  onPress: (payment: PharmacyPayment) => void
}

/** Wraps a screen's header, and covers it while there is a payment to announce. */
export function PaymentBanner({
  children,
  ...bannerProps
}: PropsWithChildren<PaymentBannerProps>) {
  return (
    <View className="z-10">
      {children}
      {bannerProps.payments.length > 0 && <Banner {...bannerProps} />}
    </View>
  )
}

function Banner({ payments, onPress }: PaymentBannerProps) {
  const { t } = useTranslation('pharmacy')
  const { formatMoney } = useFormatters()
  const [payment, ...earlierPayments] = payments
  const title = t('payments.banner', { amount: formatMoney(payment.amount) })
  useAnnouncement(`${title}, ${payment.reference}`)

  return (
    <Animated.View
      key={payment.id}
      entering={FadeInUp.duration(200)}
      style={{
        position: 'absolute',
        top: 0,
        left: 16,
        right: 16,
        backgroundColor: colors.white,
      }}
    >
      <Pressable
        role="button"
        onPress={() => onPress(payment)}
        className="min-h-[104px] items-center justify-center rounded-card bg-primary-600 px-4 py-3 active:bg-primary-700"
      >
        <Text variant="title" tone="inverse">
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={CircleCheck} size={18} tone="inverse" />
          <Text
            variant="small"
            tone="inverse"
            className="shrink"
          >{`${payment.payerName} · ${payment.reference}`}</Text>
        </View>
        {earlierPayments.length > 0 && (
          <Text variant="small" weight="semibold" tone="inverse">
            {t('payments.bannerMore', { count: earlierPayments.length })}
          </Text>
        )}
      </Pressable>
    </Animated.View>
  )
}
