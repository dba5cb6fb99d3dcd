import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { OutcomeHeading } from '@src/components/money/outcome-heading'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'

const OUTCOMES = {
  linked: { status: 'success', title: 'link.doneTitle', message: 'link.done' },
  passwordChanged: {
    status: 'success',
    title: 'changePassword.doneTitle',
    message: 'changePassword.done',
  },
  locked: {
    status: 'failed',
    title: 'notice.lockedTitle',
    message: 'notice.locked',
  },
} as const

interface CardOutcomeScreenProps {
  outcome: keyof typeof OUTCOMES
  onDone: () => void
}

/** The result of a card operation that moves no money. */
export function CardOutcomeScreen({ outcome, onDone }: CardOutcomeScreenProps) {
  const { t } = useTranslation(['healthCard', 'common'])
  const { status, title, message } = OUTCOMES[outcome]
  return (
    <Screen
      header={<View />}
      footer={<Button label={t('common:done')} onPress={onDone} />}
    >
      <View className="grow justify-center pb-16">
        <OutcomeHeading status={status} title={t(title)}>
          <Text tone="secondary" className="mt-1 max-w-[320px] text-center">
            {t(message)}
          </Text>
        </OutcomeHeading>
      </View>
    </Screen>
  )
}
