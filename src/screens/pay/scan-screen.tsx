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
import { Text } from '@src/components/text'
import { colors } from '@src/theme/colors'

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
]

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
          <View className="absolute -inset-1">
            {CORNER_CLASSES.map(className => (
              <View
                key={className}
                className={`absolute h-12 w-12 border-white ${className}`}
              />
            ))}
          </View>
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
