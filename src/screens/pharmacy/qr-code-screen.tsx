import Share from 'lucide-react-native/icons/share'
import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PharmacyPayment, PharmacyProfile } from '@src/api/pharmacy'
import { Button } from '@src/components/button'
import { Header } from '@src/components/header'
import { LogoMark } from '@src/components/logo-mark'
import { Notice } from '@src/components/notice'
import { PaymentBanner } from '@src/components/pharmacy/payment-banner'
import { QrCode } from '@src/components/qr-code'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'
import { groupDigits } from '@src/lib/identifiers'

interface QrCodeScreenProps {
  query: QueryState<PharmacyProfile>
  /** The view that `onShare` captures. */
  posterRef: Ref<View>
  arrivedPayments: PharmacyPayment[]
  onOpenPayment: (payment: PharmacyPayment) => void
  onShare: () => void
  onBack: () => void
}

export function QrCodeScreen({
  query,
  posterRef,
  arrivedPayments,
  onOpenPayment,
  onShare,
  onBack,
}: QrCodeScreenProps) {
  const { t } = useTranslation('pharmacy')
  const isShortScreen = useIsShortScreen()
  const footer = query.data && (
    <Button icon={Share} label={t('qrCode.share')} onPress={onShare} />
  )
  const header = (
    <PaymentBanner payments={arrivedPayments} onPress={onOpenPayment}>
      <Header title={t('qrCode.title')} onBack={onBack} />
    </PaymentBanner>
  )
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {profile => (
          <>
            <View
              ref={posterRef}
              collapsable={false}
              className="items-center gap-4 rounded-panel bg-primary-500 px-4 py-6"
            >
              <View className="flex-row items-center gap-2">
                <LogoMark isInverse size={28} />
                <Text weight="semibold" tone="inverse" className="shrink">
                  {t('qrCode.scanToPay')}
                </Text>
              </View>
              <QrCode
                value={profile.qrPayload}
                label={t('qrCode.title')}
                size={isShortScreen ? 164 : 216}
              />
              <Text variant="title" tone="inverse" className="text-center">
                {profile.approvedName}
              </Text>
              <View className="items-center rounded-card bg-primary-600 px-6 py-2">
                <Text variant="small" tone="inverse">
                  {t('qrCode.code')}
                </Text>
                <Text selectable isTabular variant="title" tone="inverse">
                  {groupDigits(profile.code)}
                </Text>
              </View>
            </View>
            <Notice fill="neutral" message={t('qrCode.hint')} />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}
