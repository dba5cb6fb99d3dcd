import { clsx } from 'clsx'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

/** A grey block. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return (
    <View
      className={clsx(
        'bg-black/[0.07]',
        !className.includes('rounded') && 'rounded-md',
        className,
      )}
    />
  )
}

/** Pulses the `Skeleton` blocks inside it and reads as "Loading". Reduced motion stops the pulse. */
export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode
  className?: string
}) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  )
}

/** Stands in for rows with an icon, two lines and an amount. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[60px] flex-row items-center gap-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
          <Skeleton className="h-3.5 w-16" />
        </View>
      ))}
    </SkeletonGroup>
  )
}

/** Stands in for a centred summary above a panel of details. */
export function DetailSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-3">
      <Skeleton className="h-14 w-14 rounded-full" />
      <Skeleton className="h-4 w-40" />
      <Skeleton className="h-9 w-52" />
      <Skeleton className="mt-4 h-48 w-full rounded-card" />
    </SkeletonGroup>
  )
}
