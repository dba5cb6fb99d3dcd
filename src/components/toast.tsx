import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'

import { useAnnouncement } from '@src/hooks/use-announcement'

import { Icon } from './icon'
import { Text } from './text'

const TOAST_KINDS = {
  success: { icon: CircleCheck, durationMs: 3000 },
  error: { icon: CircleAlert, durationMs: 6000 },
}

type ToastKind = keyof typeof TOAST_KINDS

const useToastStore = create<{ toast?: { message: string; kind: ToastKind } }>(
  () => ({}),
)

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } })
}

/** Shows the latest toast over the header, so that it covers no content. The root layout mounts it once. */
export function ToastHost() {
  const toast = useToastStore(state => state.toast)
  const insets = useSafeAreaInsets()
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const timeout = setTimeout(
      () => useToastStore.setState({ toast: undefined }),
      TOAST_KINDS[toast.kind].durationMs,
    )
    return () => clearTimeout(timeout)
  }, [toast])

  if (!toast) return null
  return (
    <View
      className="absolute inset-x-4 min-h-14 justify-center"
      style={{ top: insets.top, pointerEvents: 'none' }}
    >
      <Animated.View entering={FadeIn.duration(150)}>
        <View className="flex-row items-center justify-center gap-2 rounded-card bg-gray-900 px-4 py-3">
          <Icon icon={TOAST_KINDS[toast.kind].icon} tone="inverse" />
          <Text
            variant="small"
            weight="medium"
            tone="inverse"
            className="shrink"
          >
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  )
}
