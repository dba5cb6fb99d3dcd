import type { ReactNode } from 'react'
import { View } from 'react-native'

import { LinkButton } from './button'
import { Text } from './text'

interface SectionHeaderProps {
  title: string
  action?: { label: string; onPress: () => void }
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" weight="bold" className="shrink">
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  )
}

/** The small grey heading of a menu group or of a day in a list. */
export function GroupLabel({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="small"
      weight="semibold"
      tone="secondary"
      className="pb-1"
    >
      {title}
    </Text>
  )
}

/** Keeps a heading and its rows together, without the gap that a `Screen` puts between children. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  )
}

export function Divider() {
  return <View className="h-px bg-gray-100" />
}
