import BottomSheet from '@gorhom/bottom-sheet'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { createContext, type ReactNode, use, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '../button'
import { sheetStyles } from '../sheet'
import { Text } from '../text'

interface HeadingProps {
  title: string
  isExpanded: boolean
  onExpandedChange: (isExpanded: boolean) => void
}

function Heading({ title, isExpanded, onExpandedChange }: HeadingProps) {
  const { t } = useTranslation('map')
  return (
    <View className="pt-2">
      <View
        className="h-1 self-center rounded-full"
        style={sheetStyles.handleIndicator}
      />
      <View className="flex-row items-center pl-4 pr-1.5">
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          weight="bold"
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          tone="secondary"
          label={t(isExpanded ? 'results.collapseList' : 'results.expandList')}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
    </View>
  )
}

// The library takes its handle as a component type, so the heading reaches it by context.
const HeadingContext = createContext<ReactNode>(null)

function Handle() {
  return use(HeadingContext)
}

interface ResultsSheetProps extends HeadingProps {
  collapsedHeight: number
  expandedHeight: number
  children: ReactNode
}

/** The Map tab's permanent sheet. Only its heading drags it, so the list scrolls at either height. */
export function ResultsSheet({
  collapsedHeight,
  expandedHeight,
  children,
  ...headingProps
}: ResultsSheetProps) {
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  )
  // The library lays the content out at the expanded height, but a list must know its visible height.
  const hiddenHeight = headingProps.isExpanded
    ? 0
    : expandedHeight - collapsedHeight
  return (
    <HeadingContext value={<Heading {...headingProps} />}>
      <BottomSheet
        accessible={false}
        index={headingProps.isExpanded ? 1 : 0}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundStyle={sheetStyles.background}
        onChange={index => headingProps.onExpandedChange(index === 1)}
      >
        <View className="flex-1" style={{ paddingBottom: hiddenHeight }}>
          {children}
        </View>
      </BottomSheet>
    </HeadingContext>
  )
}
