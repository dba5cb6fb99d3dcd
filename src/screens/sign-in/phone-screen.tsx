import Languages from 'lucide-react-native/icons/languages'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, LinkButton } from '@src/components/button'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { SignInIllustration } from '@src/components/sign-in-illustration'
import { Text } from '@src/components/text'
import { TextField } from '@src/components/text-field'
import { type Language, LANGUAGE_NAMES } from '@src/i18n/language'

interface PhoneScreenProps {
  phone: string
  language: Language
  hasSessionExpired: boolean
  isSubmitting: boolean
  errorMessage: string | undefined
  onChangePhone: (phone: string) => void
  onChangeLanguage: (language: Language) => void
  onSubmit: () => void
}

export function PhoneScreen({
  phone,
  language,
  hasSessionExpired,
  isSubmitting,
  errorMessage,
  onChangePhone,
  onChangeLanguage,
  onSubmit,
}: PhoneScreenProps) {
  const { t } = useTranslation('signIn')
  const otherLanguage = language === 'vi' ? 'en' : 'vi'
  return (
    <Screen
      header={<View className="h-4" />}
      footer={
        <>
          <Button
            label={t('sendCode')}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
          <LinkButton
            icon={Languages}
            tone="secondary"
            label={LANGUAGE_NAMES[otherLanguage]}
            className="-mb-2"
            onPress={() => onChangeLanguage(otherLanguage)}
          />
        </>
      }
    >
      <SignInIllustration />
      <View className="gap-2 py-2">
        <Text role="heading" variant="display">
          {t('title')}
        </Text>
        <Text tone="secondary">{t('subtitle')}</Text>
      </View>
      {hasSessionExpired && <Notice message={t('sessionExpired')} />}
      <TextField
        label={t('phoneLabel')}
        icon={Smartphone}
        value={phone}
        errorMessage={errorMessage}
        keyboardType="phone-pad"
        autoComplete="tel"
        textContentType="telephoneNumber"
        onChangeText={onChangePhone}
        onSubmitEditing={onSubmit}
      />
    </Screen>
  )
}
