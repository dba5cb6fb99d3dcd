import { useTranslation } from 'react-i18next'

import { Card } from '@src/components/card'
import { OptionList } from '@src/components/option-sheet'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@src/i18n/language'

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}))

interface LanguageScreenProps {
  language: Language
  onChange: (language: Language) => void
  onBack: () => void
}

export function LanguageScreen({
  language,
  onChange,
  onBack,
}: LanguageScreenProps) {
  const { t } = useTranslation('more')
  return (
    <Screen title={t('language')} onBack={onBack}>
      <Card hasRows>
        <OptionList options={OPTIONS} value={language} onChange={onChange} />
      </Card>
      <Text variant="small" tone="secondary">
        {t('languageHint')}
      </Text>
    </Screen>
  )
}
