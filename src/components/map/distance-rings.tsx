import { Circle } from 'react-native-svg'

import { useFormatters } from '@src/hooks/use-formatters'
import { formatDistance } from '@src/lib/map/distance'
import type { Ring } from '@src/lib/map/rings'
import { colors } from '@src/theme/colors'

import { MapLabel } from './map-label'

/** The rings and their centre, as SVG elements. Blue marks the user, as in other map apps. */
export function DistanceRings({
  rings,
  isUserAtCenter,
}: {
  rings: Ring[]
  isUserAtCenter: boolean
}) {
  const center = { cx: rings[0].center.x, cy: rings[0].center.y }
  const centerColor = isUserAtCenter ? colors.info[600] : colors.gray[900]
  return (
    <>
      {rings.map(({ distanceKm, radius, isOutermost }) => (
        <Circle
          key={distanceKm}
          {...center}
          r={radius}
          fill={colors.primary[500]}
          fillOpacity={isOutermost ? 0.07 : 0}
          stroke={colors.primary[500]}
          strokeOpacity={isOutermost ? 0.6 : 0.2}
          strokeWidth={isOutermost ? 1.5 : 1}
        />
      ))}
      {isUserAtCenter && (
        <Circle {...center} r={16} fill={centerColor} fillOpacity={0.18} />
      )}
      <Circle
        {...center}
        r={7}
        fill={centerColor}
        stroke={colors.white}
        strokeWidth={3}
      />
    </>
  )
}

export function RingLabel({
  ring: { labelBox, distanceKm, isOutermost },
}: {
  ring: Ring
}) {
  const { language } = useFormatters()
  if (!labelBox) return null
  return (
    <MapLabel
      text={formatDistance(distanceKm, language)}
      center={labelBox}
      weight={isOutermost ? 'semibold' : 'medium'}
      tone={isOutermost ? 'inverse' : 'primaryStrong'}
      backgroundClassName={
        isOutermost ? 'bg-primary-500 px-2.5 py-0.5' : 'bg-primary-50 px-1'
      }
    />
  )
}
