import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

const VARIANT_CLASSES = {
  outlined: 'border border-gray-100',
  muted: 'bg-gray-25',
  primary: 'bg-primary-50',
}

interface CardProps {
  variant?: keyof typeof VARIANT_CLASSES
  /** Rows bring their own vertical padding, so the card adds little. */
  hasRows?: boolean
  className?: string
  children: ReactNode
}

export function Card({
  variant = 'outlined',
  hasRows = false,
  className,
  children,
}: CardProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card px-4',
        hasRows ? 'py-1.5' : 'py-4',
        VARIANT_CLASSES[variant],
        className,
      )}
    >
      {children}
    </View>
  )
}
