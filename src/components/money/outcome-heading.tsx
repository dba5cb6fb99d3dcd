import { clsx } from 'clsx'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import Undo2 from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { Text } from '@src/components/text'
import { useAnnouncement } from '@src/hooks/use-announcement'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'
import { colors } from '@src/theme/colors'

const STYLES = {
  // Only success is green, because a pharmacist may read the colour alone.
  checking: { Glyph: null, halo: 'bg-pending-50', disc: 'bg-pending-600' },
  success: { Glyph: Check, halo: 'bg-primary-50', disc: 'bg-primary-500' },
  pending: { Glyph: Clock, halo: 'bg-pending-50', disc: 'bg-pending-600' },
  failed: { Glyph: X, halo: 'bg-error-50', disc: 'bg-error-600' },
  reversed: { Glyph: Undo2, halo: 'bg-info-50', disc: 'bg-info-600' },
}

interface OutcomeHeadingProps {
  status: keyof typeof STYLES
  title: string
  children?: ReactNode
}

/** The large status mark and title at the top of a result. */
export function OutcomeHeading({
  status,
  title,
  children,
}: OutcomeHeadingProps) {
  const { Glyph, halo, disc } = STYLES[status]
  // A pending result has a notice and actions below it, which must stay in view.
  const isCompact = useIsShortScreen() || status === 'pending'
  useAnnouncement(title)
  return (
    <View className="items-center">
      <Animated.View key={status} aria-hidden entering={ZoomIn.duration(250)}>
        <View
          className={clsx('rounded-full', isCompact ? 'p-3' : 'p-[26px]', halo)}
        >
          <View
            className={clsx(
              'items-center justify-center rounded-full',
              isCompact ? 'h-14 w-14' : 'h-[76px] w-[76px]',
              disc,
            )}
          >
            {Glyph ? (
              <Glyph size={isCompact ? 28 : 36} color={colors.white} />
            ) : (
              <ActivityIndicator size="large" color={colors.white} />
            )}
          </View>
        </View>
      </Animated.View>
      <Text
        role="heading"
        variant="heading"
        weight="bold"
        className={clsx('text-center', isCompact ? 'mt-3' : 'mt-5')}
      >
        {title}
      </Text>
      {children}
    </View>
  )
}
