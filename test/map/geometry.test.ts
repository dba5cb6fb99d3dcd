import { areOverlapping } from '@src/lib/map/boxes'
import {
  fitCamera,
  MAX_ZOOM,
  panCamera,
  scaleCamera,
} from '@src/lib/map/camera'
import {
  createClusterIndex,
  getMarkers,
  getShapeBox,
} from '@src/lib/map/clusters'
import { type Coordinates, isInVietnam } from '@src/lib/map/coordinates'
import { findNearestPlace, layOutPlaceLabels } from '@src/lib/map/places'
import {
  getPixel,
  projectCoordinates,
  unprojectPoint,
  type Viewport,
} from '@src/lib/map/projection'
import { layOutRings } from '@src/lib/map/rings'
import { getTilePaths } from '@src/lib/map/tiles'
import { searchCities } from '@src/lib/provinces'

const HANOI = { lat: 21.0245, lng: 105.8412 }
const BOUNDS = { x: 200, y: 300, width: 400, height: 600 }
const KM_PER_DEGREE = 111.195

function createViewport(center: Coordinates, radiusKm: number): Viewport {
  return {
    camera: fitCamera(center, radiusKm, 300),
    anchor: { x: 200, y: 300 },
    width: 400,
    height: 600,
  }
}

function createPins(count: number, spacingKm: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    name: `Pharmacy ${index}`,
    lat: HANOI.lat + (index * spacingKm) / KM_PER_DEGREE,
    lng: HANOI.lng,
  }))
}

describe('camera', () => {
  test('unprojecting reverses projecting', () => {
    expect(unprojectPoint(projectCoordinates(HANOI))).toEqual({
      lat: expect.closeTo(HANOI.lat, 9),
      lng: expect.closeTo(HANOI.lng, 9),
    })
  })

  test('a point at the search radius is on the outermost ring', () => {
    const viewport = createViewport(HANOI, 3)

    const pixel = getPixel(
      { ...HANOI, lat: HANOI.lat + 3 / KM_PER_DEGREE },
      viewport,
    )

    expect(viewport.anchor.y - pixel.y).toBeCloseTo(150, 0)
    expect(layOutRings(HANOI, 3, viewport).at(-1)?.radius).toBeCloseTo(150)
  })

  test('a pinch keeps the point between the fingers still', () => {
    const viewport = createViewport(HANOI, 3)
    const point = { lat: 21.03, lng: 105.85 }
    const pixel = getPixel(point, viewport)

    const camera = scaleCamera(viewport.camera, 2.5, {
      x: pixel.x - 200,
      y: pixel.y - 300,
    })

    expect(getPixel(point, { ...viewport, camera })).toEqual({
      x: expect.closeTo(pixel.x),
      y: expect.closeTo(pixel.y),
    })
  })

  test('a drag stops at the edge of Vietnam', () => {
    const camera = panCamera(createViewport(HANOI, 3).camera, { x: 1e7, y: 0 })

    expect(unprojectPoint(camera).lng).toBeCloseTo(102)
  })
})

describe('bundled data', () => {
  test('every city is in Vietnam, on a land tile', () => {
    const misplacedCities = searchCities('').filter(
      city =>
        !isInVietnam(city) ||
        getTilePaths('land', createViewport(city, 1)).length === 0,
    )

    expect(misplacedCities).toEqual([])
  })

  test.each([
    ['Hoàng Sa', { lat: 16.5, lng: 112 }],
    ['Trường Sa', { lat: 9.5, lng: 114 }],
  ])('%s is drawn and labelled', (name, center) => {
    const countryViewport = createViewport({ lat: 15.5, lng: 109.5 }, 900)

    expect(getTilePaths('islands', createViewport(center, 100))).not.toEqual([])
    expect(
      layOutPlaceLabels(countryViewport, BOUNDS, []).map(label => label.name),
    ).toContain(`QĐ. ${name} (Việt Nam)`)
  })

  test('a place name gives way to a pin', () => {
    const viewport = createViewport(HANOI, 5)
    const label = layOutPlaceLabels(viewport, BOUNDS, []).find(
      ({ isMajor }) => !isMajor,
    )!

    const labels = layOutPlaceLabels(viewport, BOUNDS, [
      { x: label.x, y: label.y, width: 40, height: 40 },
    ])

    expect(labels.map(({ name }) => name)).not.toContain(label.name)
  })

  test('finds the nearest place and its distance', () => {
    expect(
      findNearestPlace({ lat: 12.6675 + 1 / KM_PER_DEGREE, lng: 108.0378 }),
    ).toEqual({
      name: 'Buôn Ma Thuột',
      distanceKm: expect.closeTo(1, 1),
    })
  })
})

describe('clusters', () => {
  test('dense pins become a few markers that count them all', () => {
    const markers = getMarkers(
      createClusterIndex(createPins(200, 0.01)),
      createViewport(HANOI, 3),
    )

    expect(markers.length).toBeLessThanOrEqual(4)
    expect(markers.flatMap(marker => marker.pins)).toHaveLength(200)
  })

  test.each([1, 2, 3, 5, 10])(
    'no marker overlaps another within %i km',
    radiusKm => {
      const pins = createPins(60, 0).map((pin, index) => ({
        ...pin,
        lat: pin.lat + (Math.sin(index) * index) / 2000,
        lng: pin.lng + (Math.cos(index) * index) / 2000,
      }))

      const boxes = getMarkers(
        createClusterIndex(pins),
        createViewport(HANOI, radiusKm),
      ).map(getShapeBox)

      expect(boxes.length).toBeGreaterThan(1)
      expect(
        boxes.filter(box =>
          boxes.some(other => other !== box && areOverlapping(box, other)),
        ),
      ).toEqual([])
    },
  )

  test('a cluster splits at its expansion zoom', () => {
    const index = createClusterIndex(createPins(2, 0.2))
    const viewport = createViewport(HANOI, 3)
    const [{ expansionZoom = MAX_ZOOM }] = getMarkers(index, viewport)

    const markers = getMarkers(index, {
      ...viewport,
      camera: { ...viewport.camera, zoom: expansionZoom },
    })

    expect(expansionZoom).toBeLessThan(MAX_ZOOM)
    expect(markers).toHaveLength(2)
  })

  test('pins at one address have no expansion zoom', () => {
    const markers = getMarkers(
      createClusterIndex(createPins(2, 0)),
      createViewport(HANOI, 3),
    )

    expect(markers).toMatchObject([
      { pins: { length: 2 }, expansionZoom: undefined },
    ])
  })
})
