import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import { useFormatters } from '@src/hooks/use-formatters'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'
import { type Coordinates, roundCoordinates } from '@src/lib/map/coordinates'
import { formatDistance } from '@src/lib/map/distance'
import { findNearestPlace } from '@src/lib/map/places'

import { Button } from '../button'
import { Notice } from '../notice'
import { Screen } from '../screen'
import { TextField } from '../text-field'
import { LocationNotice } from './location-notice'
import { PinShape } from './pin-shape'
import { useCoordinateDraft } from './use-coordinate-draft'

const COORDINATE_DECIMAL_COUNT = 6

interface CoordinatePickerProps {
  initialValue: Coordinates | null
  defaultCenter: Coordinates
  onConfirm: (coordinates: Coordinates) => void
  onClose: () => void
}

/** Picks a position by moving the map, from the phone's location, or as text. */
export function CoordinatePicker({
  initialValue,
  defaultCenter,
  onConfirm,
  onClose,
}: CoordinatePickerProps) {
  const { t } = useTranslation('map')
  const { language } = useFormatters()
  const { MapView, openSettings } = useAdapters()
  const draft = useCoordinateDraft(initialValue, defaultCenter)
  const [isSubmitted, setIsSubmitted] = useState(false)
  // On a short screen the hint would shrink the map until the notice covers the pin.
  const emptyHint = useIsShortScreen() ? undefined : t('picker.coordinatesHint')

  function describePosition(coordinates: Coordinates): string {
    const { name, distanceKm } = findNearestPlace(coordinates)
    return t('picker.nearPlace', {
      name,
      distance: formatDistance(distanceKm, language),
    })
  }

  function confirmPosition() {
    setIsSubmitted(true)
    if (draft.coordinates)
      onConfirm(roundCoordinates(draft.coordinates, COORDINATE_DECIMAL_COUNT))
  }

  const error = draft.text.trim() === '' ? 'empty' : draft.error
  return (
    <Screen
      title={t('picker.title')}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label={t('picker.confirm')} onPress={confirmPosition} />}
    >
      <View className="flex-1 overflow-hidden">
        <MapView region={draft.region} onCenterChange={draft.changeCenter} />
        <View
          className="absolute inset-x-0 top-0 h-1/2 items-center justify-end"
          style={{ pointerEvents: 'none' }}
        >
          <PinShape isSelected />
        </View>
        <View className="absolute inset-x-4 top-3">
          {draft.locationFailure ? (
            <LocationNotice
              failure={draft.locationFailure}
              message={t('picker.locationFailed')}
              onOpenSettings={openSettings}
              onRetry={draft.locate}
            />
          ) : (
            error === 'empty' && <Notice message={t('picker.instructions')} />
          )}
        </View>
      </View>
      <View className="gap-3 px-4 pb-1 pt-3">
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('picker.useMyLocation')}
          isLoading={draft.isLocating}
          onPress={draft.locate}
        />
        <TextField
          canPaste
          label={t('picker.coordinates')}
          placeholder={t('picker.example')}
          value={draft.text}
          hint={
            draft.coordinates ? describePosition(draft.coordinates) : emptyHint
          }
          errorMessage={
            isSubmitted && error ? t(`picker.errors.${error}`) : undefined
          }
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={draft.changeText}
        />
      </View>
    </Screen>
  )
}
