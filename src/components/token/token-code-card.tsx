import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@src/components/icon'
import { ProgressBar } from '@src/components/progress-bar'
import { Text } from '@src/components/text'
import { groupDigits } from '@src/lib/identifiers'
import { TOTP_STEP_MS } from '@src/lib/totp'

export interface TokenCodeCardProps {
  code: string
  remainingSeconds: number
}

export function TokenCodeCard({ code, remainingSeconds }: TokenCodeCardProps) {
  const { t } = useTranslation('token')
  const countdown = t('code.changesIn', { seconds: remainingSeconds })
  return (
    <View className="items-center rounded-panel bg-primary-50 px-6 py-6">
      <View className="flex-row items-center gap-1.5 rounded-full bg-white px-3 py-1.5">
        <Icon icon={ShieldCheck} size={16} tone="primary" />
        <Text
          variant="small"
          weight="medium"
          tone="primaryStrong"
          className="shrink"
        >
          {t('code.active')}
        </Text>
      </View>
      <Text variant="small" tone="secondary" className="mt-5">
        {t('code.label')}
      </Text>
      <Text
        variant="hero"
        isTabular
        maxFontSizeMultiplier={1.15}
        aria-label={t('code.accessibilityLabel', {
          digits: groupDigits(code, 1),
        })}
      >
        {groupDigits(code, 3)}
      </Text>
      <View className="mb-2 mt-3 w-44">
        <ProgressBar
          value={remainingSeconds * 1000}
          maximum={TOTP_STEP_MS}
          label={countdown}
        />
      </View>
      <Text variant="small" tone="secondary" isTabular>
        {countdown}
      </Text>
    </View>
  )
}
