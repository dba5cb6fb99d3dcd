import { View } from 'react-native'

interface ProgressBarProps {
  value: number
  maximum: number
  /** Names the measured quantity for screen readers. */
  label: string
}

export function ProgressBar({ value, maximum, label }: ProgressBarProps) {
  const percent =
    maximum > 0 ? Math.min(100, Math.ceil((value / maximum) * 100)) : 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-gray-100"
    >
      <View
        className="h-full rounded-full bg-primary-500"
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
