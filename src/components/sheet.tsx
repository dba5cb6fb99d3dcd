import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import {
  createContext,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors } from '@src/theme/colors'

import { IconButton } from './button'
import { Text } from './text'

/** Tells a `TextField` to use the input that keeps its sheet above the keyboard. */
export const IsInSheetContext = createContext(false)

const TALL_SNAP_POINTS = ['92%']

export const sheetStyles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  handleIndicator: { width: 36, backgroundColor: colors.gray[200] },
})

export interface SheetProps {
  isOpen: boolean
  onClose: () => void
  /** Shown with a close button. Without it the content supplies its own heading. */
  title?: string
  /** Pass false while a request runs: dragging, the backdrop and Android's back button do nothing. */
  isDismissible?: boolean
  /** A fixed height without gutter or scrolling, for content with its own `BottomSheetFlatList`. */
  isTall?: boolean
  children: ReactNode
}

/** A modal bottom sheet. Its content renders at the app's root, outside any route's context. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null
}

function OpenSheet({
  onClose,
  title,
  isDismissible = true,
  isTall = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)

  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) onClose()
    return true
  })

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    )
    return () => subscription.remove()
  }, [])

  function handleDismiss() {
    // The library also reports the dismissal that follows unmounting, when the ref is null.
    if (modalRef.current) onClose()
  }

  const titleRow = title !== undefined && (
    <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon={X}
        tone="secondary"
        label={t('close')}
        isDisabled={!isDismissible}
        onPress={onClose}
      />
    </View>
  )

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={isDismissible}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handleIndicator}
      backdropComponent={isDismissible ? DismissingBackdrop : InertBackdrop}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        {isTall ? (
          <View
            aria-modal
            role="dialog"
            className="flex-1"
            style={{ paddingBottom: insets.bottom }}
          >
            {titleRow}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              aria-modal
              role="dialog"
              style={{ paddingBottom: insets.bottom }}
            >
              {titleRow}
              <View className="gap-4 px-4 pb-4">{children}</View>
            </View>
          </BottomSheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  )
}

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.4,
  accessible: false,
}

function DismissingBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="close" />
  )
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />
  )
}
