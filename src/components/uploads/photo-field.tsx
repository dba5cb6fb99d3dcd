import { Image, type ImageSource } from 'expo-image'
import Camera from 'lucide-react-native/icons/camera'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ImageUp from 'lucide-react-native/icons/image-up'
import Images from 'lucide-react-native/icons/images'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import type { PhotoSource } from '@src/adapters/photo-picker'
import { IconButton, LinkButton } from '@src/components/button'
import { Field, type FieldProps } from '@src/components/field'
import { Icon, IconCircle } from '@src/components/icon'
import { ListRow, RowText } from '@src/components/list-row'
import { Notice } from '@src/components/notice'
import { ProgressBar } from '@src/components/progress-bar'
import { Sheet } from '@src/components/sheet'
import { Text } from '@src/components/text'

export interface PhotoFieldState {
  image: ImageSource | undefined
  /** From 0 to 1 while the photo uploads, otherwise undefined. */
  progress: number | undefined
  failureMessage: string | undefined
  isCameraDenied: boolean
  onPick: (source: PhotoSource) => void
  /** Set while a photo from before a restart is available. */
  onPickRecovered: (() => void) | undefined
  /** Undefined when sending the same photo again cannot succeed. */
  onRetry: (() => void) | undefined
  onRemove: () => void
  onOpenSettings: () => void
}

export function PhotoField({
  label,
  hint,
  errorMessage,
  ...state
}: FieldProps & PhotoFieldState) {
  const { t } = useTranslation(['uploads', 'common'])
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const shownError = state.failureMessage ?? errorMessage

  function pickFrom(source: PhotoSource) {
    setIsSheetOpen(false)
    state.onPick(source)
  }

  function pickRecovered() {
    setIsSheetOpen(false)
    state.onPickRecovered?.()
  }

  return (
    <Field label={label} hint={hint} errorMessage={shownError}>
      {state.image ? (
        <View className="flex-row items-center gap-3 rounded-card border border-gray-200 p-3 pr-1">
          <View
            aria-hidden
            className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-control bg-gray-50"
          >
            <Icon icon={Images} tone="disabled" />
            <Image
              source={state.image}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          </View>
          <UploadStatus
            label={label}
            state={state}
            onReplace={() => setIsSheetOpen(true)}
          />
          <IconButton
            icon={Trash2}
            size={20}
            tone="secondary"
            label={t('removeLabel', { label })}
            onPress={state.onRemove}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('addLabel', { label })}
          onPress={() => setIsSheetOpen(true)}
          className={`min-h-[98px] flex-row items-center gap-3 rounded-card border border-dashed bg-gray-25 p-4 active:bg-gray-50 ${shownError ? 'border-error-600' : 'border-gray-400'}`}
        >
          <IconCircle icon={Camera} size={48} />
          <RowText title={t('add')} subtitle={t('addHint')} tone="primary" />
        </Pressable>
      )}
      {state.isCameraDenied && (
        <Notice
          fill="pending"
          message={t('cameraDenied')}
          action={{
            label: t('common:openSettings'),
            onPress: state.onOpenSettings,
          }}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
      >
        <View>
          {state.onPickRecovered && (
            <ListRow
              title={t('useRecovered')}
              leading={<IconCircle icon={ImageUp} />}
              onPress={pickRecovered}
            />
          )}
          <ListRow
            title={t('takePhoto')}
            leading={<IconCircle icon={Camera} />}
            onPress={() => pickFrom('camera')}
          />
          <ListRow
            title={t('chooseFromLibrary')}
            leading={<IconCircle icon={Images} />}
            onPress={() => pickFrom('library')}
          />
        </View>
      </Sheet>
    </Field>
  )
}

interface UploadStatusProps {
  label: string
  state: PhotoFieldState
  onReplace: () => void
}

function UploadStatus({ label, state, onReplace }: UploadStatusProps) {
  const { t } = useTranslation(['uploads', 'common'])
  if (state.progress !== undefined) {
    return (
      <View className="flex-1 gap-2">
        <Text variant="small" weight="medium" isTabular>
          {t('uploading', { percent: Math.floor(state.progress * 100) })}
        </Text>
        <ProgressBar value={state.progress} maximum={1} label={label} />
      </View>
    )
  }

  const hasFailed = state.failureMessage !== undefined
  return (
    <View className="flex-1 pt-2">
      <View className="flex-row items-center gap-1.5">
        {!hasFailed && <Icon icon={CircleCheck} size={18} tone="success" />}
        <Text
          weight="medium"
          tone={hasFailed ? 'error' : 'success'}
          className="shrink"
        >
          {t(hasFailed ? 'notUploaded' : 'uploaded')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-5">
        {state.onRetry && (
          <LinkButton label={t('common:retry')} onPress={state.onRetry} />
        )}
        <LinkButton
          label={t('replace')}
          accessibilityLabel={t('replaceLabel', { label })}
          onPress={onReplace}
        />
      </View>
    </View>
  )
}
