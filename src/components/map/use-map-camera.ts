import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { MapViewProps } from '@src/adapters/map-view'
import {
  clampCamera,
  fitCamera,
  panCamera,
  scaleCamera,
} from '@src/lib/map/camera'
import {
  type Camera,
  type Point,
  unprojectPoint,
} from '@src/lib/map/projection'

const TRANSITION_DURATION_MS = 220

interface CameraOptions extends Pick<
  MapViewProps,
  'region' | 'onCenterChange'
> {
  /** The width at which the region is drawn, in pixels. */
  regionDiameter: number
  /** The pixel of the map's view at which the camera's position is drawn. */
  anchor: Point
}

/**
 * Gestures change `liveCamera` on the UI thread, without rendering. `camera`,
 * from which the map is drawn, is updated when a gesture ends.
 */
export function useMapCamera({
  region,
  regionDiameter,
  anchor,
  onCenterChange,
}: CameraOptions) {
  const fittedCamera = useMemo(
    () => fitCamera(region.center, region.radiusKm, regionDiameter),
    [region, regionDiameter],
  )
  const [userMove, setUserMove] = useState<{
    region: typeof region
    camera: Camera
  }>()
  const isMoved = userMove?.region === region
  const camera = isMoved ? userMove.camera : fittedCamera

  const liveCamera = useSharedValue({ ...camera })
  useEffect(() => {
    liveCamera.set(
      withTiming({ ...camera }, { duration: TRANSITION_DURATION_MS }),
    )
  }, [camera, liveCamera])

  function moveCamera(target: Camera) {
    const clampedTarget = clampCamera(target)
    setUserMove({ region, camera: clampedTarget })
    onCenterChange?.(unprojectPoint(clampedTarget))
  }

  const panGesture = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }))
    })
    .onEnd(() => scheduleOnRN(moveCamera, liveCamera.get()))
  const pinchGesture = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalOffset = { x: focalX - anchor.x, y: focalY - anchor.y }
      liveCamera.set(scaleCamera(liveCamera.get(), scaleChange, focalOffset))
    })
    .onEnd(() => scheduleOnRN(moveCamera, liveCamera.get()))

  return {
    camera,
    liveCamera,
    gesture: Gesture.Simultaneous(panGesture, pinchGesture),
    isMoved,
    moveCamera,
    resetCamera: () => setUserMove(undefined),
  }
}
