import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePullToRefresh } from '@src/hooks/use-pull-to-refresh'

import { Header, type HeaderProps } from './header'

interface ScreenProps extends HeaderProps {
  children: ReactNode
  /** Replaces the standard header, for example with a `TabTitle`. */
  header?: ReactNode
  /** The main action. It stays above the keyboard and the home indicator. */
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
          >
            <View className="grow gap-4 px-4 pb-4 pt-2">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  )
}
