import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'

import { type Fill, fills, type Tone, toneColors } from '@src/theme/tones'

interface IconProps {
  icon: LucideIcon
  size?: number
  tone?: Tone
}

/** A decorative icon: screen readers skip it, so the text or control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, tone = 'default' }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={toneColors[tone]} strokeWidth={1.9} />
    </View>
  )
}

interface IconCircleProps {
  icon: LucideIcon
  /** The diameter. */
  size?: number
  fill?: Fill
}

export function IconCircle({
  icon,
  size = 40,
  fill = 'primary',
}: IconCircleProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        fills[fill].className,
      )}
      style={{ width: size, height: size }}
    >
      <Icon
        icon={icon}
        size={Math.max(20, Math.round(size * 0.45))}
        tone={fills[fill].tone}
      />
    </View>
  )
}
