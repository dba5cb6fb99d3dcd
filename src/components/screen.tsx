import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayoutSize } from '@src/hooks/use-layout-size'
import { usePullToRefresh } from '@src/hooks/use-pull-to-refresh'

import { Header, type HeaderProps } from './header'

const BODY_BOTTOM_PADDING = 16

interface ScreenProps extends HeaderProps {
  children: ReactNode
  /** Replaces the standard header, for example with a `TabTitle`. */
  header?: ReactNode
  /** The main action. It stays above the keyboard, under a divider while the body overflows. */
  footer?: ReactNode
  /** Pass false when the body scrolls by itself, as a `PagedList` does. It then has no gutter. */
  isScrollable?: boolean
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean
  onRefresh?: () => Promise<unknown>
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isTab = false,
  onRefresh,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets()
  const refreshControl = usePullToRefresh(onRefresh)
  const [viewportSize, measureViewport] = useLayoutSize()
  const [bodySize, measureBody] = useLayoutSize()
  const isBodyClipped =
    bodySize &&
    viewportSize &&
    bodySize.height - BODY_BOTTOM_PADDING > viewportSize.height
  return (
    <View
      className="flex-1 bg-white"
      style={{
        paddingTop: insets.top,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header ?? <Header {...headerProps} />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
            onLayout={measureViewport}
          >
            <View
              className="grow gap-4 px-4 pt-2"
              style={{ paddingBottom: BODY_BOTTOM_PADDING }}
              onLayout={measureBody}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View
            className={clsx(
              'gap-2 border-t px-4 pb-3 pt-2',
              isBodyClipped ? 'border-gray-200' : 'border-transparent',
            )}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}
