import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { type Coordinates, formatCoordinates } from '@src/lib/map/coordinates'
import {
  DEFAULT_CITY,
  getProvince,
  getProvinceCenter,
} from '@src/lib/provinces'

import { SelectField } from '../field'
import { Icon } from '../icon'
import { CoordinatePicker } from './coordinate-picker'
import { LocationPreview } from './location-preview'

interface CoordinateFieldProps {
  value: Coordinates | null
  onChange: (coordinates: Coordinates) => void
  /** Without a `value`, the picker opens on this province's centre. */
  provinceCode?: string | null
  errorMessage?: string
  isDisabled?: boolean
}

export function CoordinateField({
  value,
  onChange,
  provinceCode = null,
  ...fieldProps
}: CoordinateFieldProps) {
  const { t } = useTranslation('map')
  const [isOpen, setIsOpen] = useState(false)
  const closePicker = () => setIsOpen(false)

  return (
    <View className="gap-2">
      <SelectField
        {...fieldProps}
        label={t('picker.label')}
        placeholder={t('picker.placeholder')}
        value={value ? formatCoordinates(value) : undefined}
        leading={<Icon icon={MapPin} tone="secondary" />}
        onPress={() => setIsOpen(true)}
      />
      {value && <LocationPreview {...value} />}
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closePicker}
      >
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
          <CoordinatePicker
            initialValue={value}
            defaultCenter={getProvinceCenter(
              getProvince(provinceCode) ?? DEFAULT_CITY.province,
            )}
            onConfirm={coordinates => {
              closePicker()
              onChange(coordinates)
            }}
            onClose={closePicker}
          />
        </GestureHandlerRootView>
      </Modal>
    </View>
  )
}
