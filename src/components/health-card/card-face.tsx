import Lock from 'lucide-react-native/icons/lock'
import Nfc from 'lucide-react-native/icons/nfc'
import { type ReactNode, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { AmountText } from '@src/components/amount-text'
import { Icon } from '@src/components/icon'
import { LogoMark } from '@src/components/logo-mark'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import { maskNumber } from '@src/lib/identifiers'
import { colors } from '@src/theme/colors'

const ACTIVE_GRADIENT = [colors.primary[400], colors.primary[700]]
const LOCKED_GRADIENT = [colors.gray[600], colors.gray[900]]

function CardSurface({
  isLocked = false,
  children,
}: {
  isLocked?: boolean
  children: ReactNode
}) {
  const gradientId = useId()
  const [startColor, endColor] = isLocked ? LOCKED_GRADIENT : ACTIVE_GRADIENT
  return (
    <View className="min-h-[208px] justify-between gap-6 overflow-hidden rounded-[16px] p-[18px]">
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 358 208"
          preserveAspectRatio="xMaxYMax slice"
        >
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={358} height={208} fill={`url(#${gradientId})`} />
          <Rect
            x={244}
            y={52}
            width={68}
            height={176}
            rx={34}
            fill="white"
            opacity={0.06}
          />
          <Rect
            x={190}
            y={106}
            width={196}
            height={68}
            rx={34}
            fill="white"
            opacity={0.1}
          />
        </Svg>
      </View>
      <View className="flex-row items-center gap-2">
        <LogoMark size={26} isInverse />
        <Text variant="heading" tone="inverse" className="flex-1">
          Medivi
        </Text>
        <Icon icon={isLocked ? Lock : Nfc} size={24} tone="inverse" />
      </View>
      {children}
    </View>
  )
}

function EmbossedLine({ name, number }: { name: string; number: string }) {
  return (
    <View className="flex-row items-end gap-3">
      <Text
        variant="small"
        weight="medium"
        tone="inverse"
        numberOfLines={2}
        className="flex-1"
      >
        {name.toUpperCase()}
      </Text>
      <Text variant="small" weight="medium" tone="inverse" isTabular>
        {number}
      </Text>
    </View>
  )
}

interface CardFaceProps {
  cardNo: string
  holderName: string
  balance: number
  isLocked?: boolean
}

export function CardFace({
  cardNo,
  holderName,
  balance,
  isLocked,
}: CardFaceProps) {
  const { t } = useTranslation('healthCard')
  const { formatMoney } = useFormatters()
  const label = t('faceLabel', {
    name: holderName,
    lastDigits: cardNo.slice(-4),
    balance: formatMoney(balance),
  })
  return (
    <View accessible role="summary" aria-label={label}>
      <CardSurface isLocked={isLocked}>
        <View className="gap-3">
          <View>
            <Text variant="small" tone="inverse">
              {t('balance')}
            </Text>
            <AmountText amount={balance} variant="display" tone="inverse" />
          </View>
          <EmbossedLine name={holderName} number={maskNumber(cardNo)} />
        </View>
      </CardSurface>
    </View>
  )
}

/** An illustration of the card, for a user who has not linked one. */
export function BlankCardFace() {
  const { t } = useTranslation('healthCard')
  return (
    <View aria-hidden>
      <CardSurface>
        <EmbossedLine name={t('title')} number={maskNumber('••••')} />
      </CardSurface>
    </View>
  )
}
