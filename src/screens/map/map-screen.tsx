import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAdapters } from '@src/adapters/context'
import type { MapRegion } from '@src/adapters/map-view'
import type { NearbyPharmacy } from '@src/api/nearby'
import { CitySheet } from '@src/components/map/city-sheet'
import { LocationNotice } from '@src/components/map/location-notice'
import { NoResults } from '@src/components/map/no-results'
import { PharmacyRow } from '@src/components/map/pharmacy-row'
import { ResultsSheet } from '@src/components/map/results-sheet'
import { SearchControls } from '@src/components/map/search-controls'
import { Footnote } from '@src/components/message'
import { PagedList } from '@src/components/paged-list'
import type { PagedQueryState } from '@src/components/query-state'
import { useLayoutSize } from '@src/hooks/use-layout-size'
import type { SearchArea } from '@src/hooks/use-search-area'

const COUNTRY_REGION: MapRegion = {
  center: { lat: 15.5, lng: 109.5 },
  radiusKm: 900,
}
/** The collapsed sheet's share of the height. An error needs room for its Retry button. */
const SHEET_RATIOS = { results: 0.36, error: 0.48 }
const CONTROLS_MARGIN = 8

interface MapScreenProps {
  area: SearchArea
  query: PagedQueryState<NearbyPharmacy>
  totalCount: number | undefined
  onPharmacyPress: (pharmacy: NearbyPharmacy) => void
}

function useResultsTitle(
  { center, radiusKm: radius }: SearchArea,
  count: number | undefined,
): string {
  const { t } = useTranslation('map')
  if (!center) return t('location.locating')
  if (count === undefined) return t('results.title', { radius })
  return count === 0
    ? t('results.empty', { radius })
    : t('results.count', { count, radius })
}

function useRegion({ center, radiusKm }: SearchArea): MapRegion {
  const { lat, lng } = center ?? {}
  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? COUNTRY_REGION
        : { center: { lat, lng }, radiusKm },
    [lat, lng, radiusKm],
  )
}

export function MapScreen({
  area,
  query,
  totalCount,
  onPharmacyPress,
}: MapScreenProps) {
  const { t } = useTranslation('map')
  const { MapView } = useAdapters()
  const title = useResultsTitle(area, totalCount)
  const region = useRegion(area)
  const listRef = useRef<FlashListRef<NearbyPharmacy>>(null)
  const [selectedId, setSelectedId] = useState<string>()
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false)
  const [isListExpanded, setIsListExpanded] = useState(false)

  const controlsTop = useSafeAreaInsets().top + CONTROLS_MARGIN
  const [screenSize, measureScreen] = useLayoutSize()
  const [controlsSize, measureControls] = useLayoutSize()
  const windowHeight = useWindowDimensions().height
  const screenHeight = screenSize?.height ?? windowHeight
  const controlsBottom = controlsTop + (controlsSize?.height ?? 0)
  const hasError =
    !query.data && (query.isOffline || query.errorMessage !== undefined)
  const collapsedHeight = Math.round(
    screenHeight * SHEET_RATIOS[hasError ? 'error' : 'results'],
  )
  const expandedHeight = screenHeight - controlsBottom - CONTROLS_MARGIN

  function openPharmacy(pharmacy: NearbyPharmacy) {
    setSelectedId(pharmacy.id)
    onPharmacyPress(pharmacy)
  }

  function handlePinPress(pinId: string) {
    const pharmacies = query.data ?? []
    const index = pharmacies.findIndex(pharmacy => pharmacy.id === pinId)
    if (pinId === selectedId) return openPharmacy(pharmacies[index])
    setSelectedId(pinId)
    void listRef.current?.scrollToIndex({ index, animated: false })
  }

  const listHeader = (
    <>
      {area.locationFailure && (
        <LocationNotice
          failure={area.locationFailure}
          message={t('location.fallback')}
          onOpenSettings={area.openLocationSettings}
          onRetry={() => area.changeMode('nearMe')}
        />
      )}
      {query.hasNextPage && (
        <Footnote
          message={t('results.partial', { shownCount: query.data?.length })}
        />
      )}
    </>
  )

  return (
    <View className="flex-1 bg-white" onLayout={measureScreen}>
      <MapView
        region={region}
        ringCenter={area.center && (area.mode === 'nearMe' ? 'user' : 'city')}
        pins={query.data}
        selectedPinId={selectedId}
        insets={{ top: controlsBottom, bottom: collapsedHeight }}
        onPinPress={handlePinPress}
      />
      <View
        className="absolute inset-x-0"
        style={{ top: controlsTop }}
        onLayout={measureControls}
      >
        <SearchControls
          area={area}
          onCityPress={() => setIsCitySheetOpen(true)}
        />
      </View>
      <ResultsSheet
        title={title}
        collapsedHeight={collapsedHeight}
        expandedHeight={expandedHeight}
        isExpanded={isListExpanded}
        onExpandedChange={setIsListExpanded}
      >
        {/* A new key returns the list to its top for a new search. */}
        <PagedList
          key={JSON.stringify(region)}
          ref={listRef}
          query={query}
          header={listHeader}
          renderItem={pharmacy => (
            <PharmacyRow
              pharmacy={pharmacy}
              isSelected={pharmacy.id === selectedId}
              onPress={() => openPharmacy(pharmacy)}
            />
          )}
          emptyState={
            <NoResults
              radiusKm={area.radiusKm}
              onRadiusChange={area.changeRadius}
              onCityPress={() => setIsCitySheetOpen(true)}
            />
          }
        />
      </ResultsSheet>
      <CitySheet
        isOpen={isCitySheetOpen}
        selectedCode={area.mode === 'province' ? area.city.code : null}
        onSelect={area.changeCity}
        onClose={() => setIsCitySheetOpen(false)}
      />
    </View>
  )
}
