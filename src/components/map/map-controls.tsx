import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_ZOOM, MIN_ZOOM } from '@src/lib/map/camera'

import { IconButton } from '../button'
import { Divider } from '../section'

const GROUP_CLASS_NAME = 'rounded-full border border-gray-200 bg-white'

interface MapControlsProps {
  zoom: number
  onZoomChange: (zoom: number) => void
  /** Shows the button that returns to the search area. */
  onReset?: () => void
}

export function MapControls({ zoom, onZoomChange, onReset }: MapControlsProps) {
  const { t } = useTranslation('map')
  return (
    <View className="gap-2">
      {onReset && (
        <View className={GROUP_CLASS_NAME}>
          <IconButton
            icon={LocateFixed}
            size={20}
            tone="primary"
            label={t('view.reset')}
            onPress={onReset}
          />
        </View>
      )}
      <View className={GROUP_CLASS_NAME}>
        <IconButton
          icon={Plus}
          size={20}
          label={t('view.zoomIn')}
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => onZoomChange(zoom + 1)}
        />
        <Divider />
        <IconButton
          icon={Minus}
          size={20}
          label={t('view.zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => onZoomChange(zoom - 1)}
        />
      </View>
    </View>
  )
}
