import { clsx } from 'clsx'
import Nfc from 'lucide-react-native/icons/nfc'
import Pill from 'lucide-react-native/icons/pill'
import QrCode from 'lucide-react-native/icons/qr-code'
import Wallet from 'lucide-react-native/icons/wallet'
import { View } from 'react-native'

import { useLayoutSize } from '@src/hooks/use-layout-size'

import { Icon } from './icon'
import { LogoMark } from './logo-mark'

const MIN_PANEL_HEIGHT = 170

const TILES = [
  { icon: QrCode, className: 'left-[11%] top-[15%] -rotate-6' },
  { icon: Pill, className: 'right-[14%] top-[11%] rotate-6' },
  { icon: Wallet, className: 'bottom-[11%] left-[15%] rotate-6' },
  { icon: Nfc, className: 'bottom-[15%] right-[10%] -rotate-6' },
]

/** Fills the spare height. With the keyboard open or on a short screen, only the logo remains. */
export function SignInIllustration() {
  const [size, measure] = useLayoutSize()
  return (
    <View
      aria-hidden
      className="max-h-[260px] min-h-14 grow justify-end"
      onLayout={measure}
    >
      {size && size.height >= MIN_PANEL_HEIGHT ? (
        <Panel />
      ) : (
        <LogoMark size={56} />
      )}
    </View>
  )
}

function Panel() {
  return (
    <View className="absolute inset-0 items-center justify-center overflow-hidden rounded-panel bg-primary-50">
      <View className="absolute h-[340px] w-[340px] rounded-full border border-primary-500/10" />
      <View className="absolute h-[240px] w-[240px] rounded-full border border-primary-500/20" />
      <View className="absolute h-[148px] w-[148px] rounded-full bg-primary-500/10" />
      <LogoMark size={84} />
      {TILES.map(({ icon, className }) => (
        <View
          key={className}
          className={clsx('absolute rounded-2xl bg-white p-3', className)}
        >
          <Icon icon={icon} size={28} tone="primary" />
        </View>
      ))}
    </View>
  )
}
