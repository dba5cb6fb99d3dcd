import Flashlight from 'lucide-react-native/icons/flashlight'
import FlashlightOff from 'lucide-react-native/icons/flashlight-off'
import Keyboard from 'lucide-react-native/icons/keyboard'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button, IconButton } from '@src/components/button'
import { Header } from '@src/components/header'
import { Notice } from '@src/components/notice'
import { ScanFrame } from '@src/components/pay/scan-frame'
import { Text } from '@src/components/text'
import { colors } from '@src/theme/colors'

interface ScanScreenProps {
  renderCamera: (isTorchOn: boolean) => ReactNode
  isResolving: boolean
  failure: { message: string; isUnsupported: boolean } | undefined
  onEnterCode: () => void
  onClose: () => void
}

export function ScanScreen({
  renderCamera,
  isResolving,
  failure,
  onEnterCode,
  onClose,
}: ScanScreenProps) {
  const { t } = useTranslation('pay')
  const insets = useSafeAreaInsets()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const idleStatus = failure ? 'refused' : 'searching'

  return (
    <View className="flex-1 bg-gray-900">
      <View className="absolute inset-0">{renderCamera(isTorchOn)}</View>
      <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }}>
        <Header
          title={t('scan.title')}
          tone="inverse"
          onClose={onClose}
          headerAction={
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              tone="inverse"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      </View>
      <View pointerEvents="none" className="z-10 flex-row">
        <View className="flex-1 bg-black/60" />
        <View className="z-10 aspect-square w-[66%] max-w-[280px] items-center justify-center">
          <ScanFrame status={isResolving ? 'reading' : idleStatus} />
          {isResolving && (
            <ActivityIndicator size="large" color={colors.white} />
          )}
        </View>
        <View className="flex-1 bg-black/60" />
      </View>
      <View
        className="flex-[2] bg-black/60"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-1 justify-between px-4 pb-3 pt-6">
          {failure ? (
            <Notice
              fill="error"
              title={failure.isUnsupported ? t('scan.unsupported') : undefined}
              message={
                failure.isUnsupported
                  ? t('scan.unsupportedHint')
                  : failure.message
              }
            />
          ) : (
            <View className="items-center gap-1">
              <Text
                aria-live="polite"
                tone="inverse"
                weight="medium"
                className="text-center"
              >
                {t(isResolving ? 'scan.reading' : 'scan.instruction')}
              </Text>
              <Text
                variant="small"
                tone="inverse"
                className="text-center opacity-80"
              >
                {t('scan.hint')}
              </Text>
            </View>
          )}
          <Button
            variant="overlay"
            icon={Keyboard}
            label={t('scan.enterCode')}
            onPress={onEnterCode}
          />
        </View>
      </View>
    </View>
  )
}
