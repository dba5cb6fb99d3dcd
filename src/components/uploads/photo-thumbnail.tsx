import { Image, type ImageSource } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, Pressable, View } from 'react-native'

import { Icon } from '@src/components/icon'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'

interface PhotoThumbnailProps {
  label: string
  image: ImageSource
}

/** An uploaded photo that opens full screen. Documents are private, so none is cached on disk. */
export function PhotoThumbnail({ label, image }: PhotoThumbnailProps) {
  const { t } = useTranslation('uploads')
  const [isOpen, setIsOpen] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const close = () => setIsOpen(false)

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('viewLabel', { label })}
        onPress={() => setIsOpen(true)}
        className="flex-1 gap-1.5 active:opacity-70"
      >
        <View className="h-32 overflow-hidden rounded-card border border-gray-100 bg-gray-50">
          {hasFailed ? (
            <View className="flex-1 items-center justify-center gap-1">
              <Icon icon={ImageOff} tone="secondary" />
              <Text variant="caption" tone="secondary">
                {t('unavailable')}
              </Text>
            </View>
          ) : (
            <Image
              source={image}
              cachePolicy="memory"
              contentPosition="top"
              style={{ flex: 1 }}
              onError={() => setHasFailed(true)}
            />
          )}
        </View>
        <Text variant="small" tone="secondary">
          {label}
        </Text>
      </Pressable>
      <Modal visible={isOpen} animationType="fade" onRequestClose={close}>
        <Screen title={label} isScrollable={false} onClose={close}>
          <Image
            accessibilityLabel={label}
            source={image}
            cachePolicy="memory"
            contentFit="contain"
            style={{ flex: 1 }}
          />
        </Screen>
      </Modal>
    </>
  )
}
