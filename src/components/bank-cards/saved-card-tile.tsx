import Landmark from 'lucide-react-native/icons/landmark'
import Trash from 'lucide-react-native/icons/trash'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import Svg, { Circle } from 'react-native-svg'

import type { Schemas } from '@src/api/types'
import { IconButton } from '@src/components/button'
import { Icon } from '@src/components/icon'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import { colors } from '@src/theme/colors'

type SavedCard = Schemas['SavedBankCard']

const CARD_COLORS = [
  colors.primary[600],
  colors.gray[900],
  colors.pending[600],
  colors.info[600],
]

/** Depends on the bank alone, so a card keeps its colour when another is deleted. */
function getCardColor(card: SavedCard) {
  return CARD_COLORS[Number(card.bankBin) % CARD_COLORS.length]
}

export function useCardLabel() {
  const { t } = useTranslation('bankCard')
  return (card: SavedCard) =>
    t('book.cardLabel', {
      bankName: card.bankName,
      lastDigits: card.maskedPan.slice(-4),
    })
}

function DeleteAction() {
  const { t } = useTranslation('bankCard')
  return (
    <View
      aria-hidden
      className="ml-2 w-24 items-center justify-center gap-1 rounded-panel bg-error-50"
    >
      <Icon icon={Trash} size={24} tone="error" />
      <Text variant="small" weight="semibold" tone="error">
        {t('book.delete')}
      </Text>
    </View>
  )
}

interface SavedCardTileProps {
  card: SavedCard
  onDelete: () => void
}

/** A swipe to the left and the button both call `onDelete`, which asks for confirmation. */
export function SavedCardTile({ card, onDelete }: SavedCardTileProps) {
  const { t } = useTranslation('bankCard')
  const { formatDate } = useFormatters()
  const getCardLabel = useCardLabel()
  const swipeable = useRef<SwipeableMethods>(null)

  function handleSwipeOpen() {
    swipeable.current?.close()
    onDelete()
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpen={handleSwipeOpen}
    >
      <View
        className="overflow-hidden rounded-panel p-5 pt-3"
        style={{ backgroundColor: getCardColor(card) }}
      >
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          fill={colors.white}
          opacity={0.07}
        >
          <Circle cx="96%" cy="100%" r={130} />
          <Circle cx="72%" cy="125%" r={100} />
        </Svg>
        <View className="flex-row items-center gap-2">
          <Icon icon={Landmark} tone="inverse" />
          <Text variant="heading" tone="inverse" className="flex-1">
            {card.bankName}
          </Text>
          <IconButton
            icon={Trash}
            size={20}
            tone="inverse"
            label={t('book.deleteLabel', { card: getCardLabel(card) })}
            className="-mr-3"
            onPress={onDelete}
          />
        </View>
        <Text
          variant="title"
          weight="semibold"
          tone="inverse"
          isTabular
          aria-label={getCardLabel(card)}
          className="mt-8"
        >
          {card.maskedPan}
        </Text>
        <Text variant="small" tone="inverse">
          {t('book.savedOn', { date: formatDate(card.createdAt) })}
        </Text>
      </View>
    </Swipeable>
  )
}
