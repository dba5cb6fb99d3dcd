import KeyRound from 'lucide-react-native/icons/key-round'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'

import type { CardLinkState } from '@src/api/health-cards'
import { Button } from '@src/components/button'
import { DetailRows } from '@src/components/detail-rows'
import { EmptyState } from '@src/components/empty-state'
import { CardActivityRow } from '@src/components/health-card/card-activity-row'
import { CardFace } from '@src/components/health-card/card-face'
import { ListRow } from '@src/components/list-row'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { useFormatters } from '@src/hooks/use-formatters'
import type { CardContents } from '@src/lib/health-card/pages'
import { groupDigits } from '@src/lib/identifiers'

interface CardDetailsScreenProps {
  contents: CardContents
  linkState: CardLinkState
  /** Absent when the card or the wallet is already linked. */
  onLink?: () => void
  onLoad: () => void
  onChangePassword: () => void
  onBack: () => void
}

/** What the last tap read from a card, which need not be the user's own. */
export function CardDetailsScreen({
  contents,
  linkState,
  onLink,
  onLoad,
  onChangePassword,
  onBack,
}: CardDetailsScreenProps) {
  const { t } = useTranslation('healthCard')
  const { formatRelativeDateTime } = useFormatters()
  const { cardNo, holderName, records } = contents
  const footer = (
    <>
      <Button
        variant={onLink ? 'secondary' : 'primary'}
        label={t('movement.load.title')}
        onPress={onLoad}
      />
      {onLink && <Button label={t('actions.link')} onPress={onLink} />}
    </>
  )
  return (
    <Screen title={t('details.title')} footer={footer} onBack={onBack}>
      <CardFace {...contents} />
      <DetailRows
        rows={[
          { label: t('details.holder'), value: holderName },
          {
            label: t('details.cardNo'),
            value: groupDigits(cardNo),
            copyValue: cardNo,
          },
          {
            label: t('details.link'),
            value: t(`details.linkState.${linkState}`),
          },
        ]}
      />
      <Section title={t('details.records')}>
        {records.map(({ at, ...record }, index) => (
          <CardActivityRow
            key={index}
            time={formatRelativeDateTime(at)}
            {...record}
          />
        ))}
        {records.length === 0 && (
          <EmptyState
            icon={ReceiptText}
            title={t('details.noRecords')}
            hint={t('details.noRecordsHint')}
          />
        )}
      </Section>
      <ListRow
        icon={KeyRound}
        title={t('actions.changePassword')}
        onPress={onChangePassword}
      />
    </Screen>
  )
}
