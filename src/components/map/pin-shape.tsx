import Svg, { Path } from 'react-native-svg'

import { colors } from '@src/theme/colors'

const PIN_OUTLINE =
  'M16 38C16 38 2.5 25 2.5 15.5a13.5 13.5 0 0 1 27 0C29.5 25 16 38 16 38z'
const CROSS = 'M16 10v11M10.5 15.5h11'

/** A pharmacy pin whose tip is the centre of its bottom edge. */
export function PinShape({ isSelected }: { isSelected: boolean }) {
  const height = isSelected ? 46 : 35
  return (
    <Svg width={height * 0.8} height={height} viewBox="0 0 32 40">
      <Path
        d={PIN_OUTLINE}
        fill={isSelected ? colors.gray[900] : colors.primary[500]}
        stroke={colors.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={CROSS}
        stroke={colors.white}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  )
}
