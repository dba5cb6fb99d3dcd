import { View } from 'react-native'
import QRCodeSvg from 'react-native-qrcode-svg'

import { colors } from '@src/theme/colors'

interface QrCodeProps {
  value: string
  /** Describes the code to screen readers. */
  label: string
  size?: number
}

export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card bg-white p-4"
    >
      <QRCodeSvg value={value} size={size} color={colors.gray[900]} />
    </View>
  )
}
