import { clsx } from 'clsx'
import User from 'lucide-react-native/icons/user'
import { View } from 'react-native'

import { getInitials } from '@src/lib/identifiers'
import { type Fill, fills } from '@src/theme/tones'

import { IconCircle } from './icon'
import { Text } from './text'

function getInitialsVariant(size: number) {
  if (size > 64) return 'title'
  return size > 48 ? 'heading' : 'small'
}

interface AvatarProps {
  name: string | null | undefined
  size?: number
  fill?: Fill
}

/** A person's initials, or an icon when `name` has no letters. */
export function Avatar({ name, size = 40, fill = 'neutral' }: AvatarProps) {
  const initials = getInitials(name ?? '')
  if (!initials) return <IconCircle icon={User} size={size} fill={fill} />
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        fills[fill].className,
      )}
      style={{ width: size, height: size }}
    >
      <Text
        variant={getInitialsVariant(size)}
        weight="semibold"
        tone={fills[fill].tone}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </View>
  )
}

/** A bank's short code, in place of its logo. */
export function Monogram({ text }: { text: string }) {
  return (
    <View
      aria-hidden
      className="h-7 min-w-12 items-center justify-center rounded-md bg-primary-100 px-1"
    >
      <Text
        variant="caption"
        weight="bold"
        tone="primaryStrong"
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  )
}
