import CreditCard from 'lucide-react-native/icons/credit-card'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TopUpInstructions } from '@src/api/wallet'
import { Button } from '@src/components/button'
import { Card } from '@src/components/card'
import { ArticleBody } from '@src/components/content/article-body'
import { CopyRow } from '@src/components/detail-rows'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { Notice } from '@src/components/notice'
import { QrCode } from '@src/components/qr-code'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { Text } from '@src/components/text'

interface TopUpScreenProps {
  instructions: QueryState<TopUpInstructions>
  guide: { title: string; body: string } | undefined
  /** Why a bank card cannot be charged now. */
  blockedReason: string | undefined
  onTopUpByBankCard: () => void
  onShare: (text: string) => void
  onRefresh: () => Promise<unknown>
  onBack: () => void
}

export function TopUpScreen({
  instructions,
  guide,
  blockedReason,
  onTopUpByBankCard,
  onShare,
  onRefresh,
  onBack,
}: TopUpScreenProps) {
  const { t } = useTranslation('wallet')
  return (
    <Screen title={t('topUp.title')} onBack={onBack} onRefresh={onRefresh}>
      <Card variant={blockedReason ? 'muted' : 'primary'} hasRows>
        <ListRow
          leading={
            <IconCircle
              icon={CreditCard}
              fill={blockedReason ? 'neutral' : 'solid'}
            />
          }
          title={t('topUp.bankCard')}
          subtitle={blockedReason ?? t('topUp.bankCardHint')}
          isDisabled={blockedReason !== undefined}
          onPress={onTopUpByBankCard}
        />
      </Card>
      <Section title={t('topUp.bankTransfer')}>
        <View className="gap-3">
          <QueryContent
            query={{ ...instructions, refresh: onRefresh }}
            skeleton={
              <SkeletonGroup>
                <Skeleton className="h-[440px] rounded-card" />
              </SkeletonGroup>
            }
          >
            {data => (
              <BankTransferDetails instructions={data} onShare={onShare} />
            )}
          </QueryContent>
        </View>
      </Section>
      {guide && (
        <Section title={guide.title}>
          <ArticleBody body={guide.body} />
        </Section>
      )}
    </Screen>
  )
}

interface BankTransferDetailsProps {
  instructions: TopUpInstructions
  onShare: (text: string) => void
}

function BankTransferDetails({
  instructions,
  onShare,
}: BankTransferDetailsProps) {
  const { t } = useTranslation('wallet')
  const { bankName, accountNo, holderName, transferNote, qrPayload } =
    instructions
  return (
    <>
      <Card hasRows>
        <QrCode value={qrPayload} label={t('topUp.qrLabel')} size={168} />
        <Text variant="small" tone="secondary" className="pb-3 text-center">
          {t('topUp.qrHint')}
        </Text>
        <View className="border-t border-gray-100 pt-1">
          <CopyRow label={t('topUp.bank')} value={bankName} />
          <CopyRow label={t('topUp.accountNo')} value={accountNo} />
          <CopyRow label={t('topUp.holderName')} value={holderName} />
          <CopyRow label={t('topUp.transferNote')} value={transferNote} />
        </View>
      </Card>
      <Notice message={t('topUp.noteWarning')} />
      <Button
        variant="secondary"
        icon={Share}
        label={t('topUp.share')}
        onPress={() =>
          onShare(
            t('topUp.shareText', {
              bankName,
              accountNo,
              holderName,
              transferNote,
            }),
          )
        }
      />
    </>
  )
}
