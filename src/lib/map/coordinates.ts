/** A WGS 84 position, in degrees. */
export interface Coordinates {
  lat: number
  lng: number
}

/** The bounding box of Vietnam, with its islands. */
export const VIETNAM_BOUNDS = { south: 7, west: 102, north: 24, east: 118 }

export type CoordinatesError = 'unreadable' | 'shortLink' | 'outsideVietnam'

export type ParsedCoordinates =
  | { coordinates: Coordinates; error?: undefined }
  | { coordinates?: undefined; error: CoordinatesError }

// In order of precision: the marker of a place link, a query, the viewport.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
  /@(-?[\d.]+),(-?[\d.]+)/,
]

// Decimal degrees, or degrees with minutes and optional seconds. Vietnamese
// map apps write the decimal separator as a comma.
const ANGLE_PATTERN =
  /(-?\d+(?:[.,]\d+)?)(?:\s*°\s*(\d+(?:[.,]\d+)?)\s*['′’](?:\s*(\d+(?:[.,]\d+)?)\s*["″”])?)?/g

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'))
}

function extractAngles(text: string): number[] {
  return [...text.matchAll(ANGLE_PATTERN)].map(
    ([, degrees, minutes, seconds]) =>
      parseDecimal(degrees) +
      parseDecimal(minutes) / 60 +
      parseDecimal(seconds) / 3600,
  )
}

function extractLinkAngles(link: string): number[] {
  const match = LINK_PATTERNS.map(pattern => pattern.exec(link)).find(Boolean)
  return match ? [Number(match[1]), Number(match[2])] : []
}

export function isInVietnam({ lat, lng }: Coordinates): boolean {
  const { south, west, north, east } = VIETNAM_BOUNDS
  return lat >= south && lat <= north && lng >= west && lng <= east
}

export function roundCoordinates(
  { lat, lng }: Coordinates,
  decimalCount: number,
): Coordinates {
  return {
    lat: Number(lat.toFixed(decimalCount)),
    lng: Number(lng.toFixed(decimalCount)),
  }
}

/** Reads a position in Vietnam from typed coordinates or a map app's link. */
export function parseCoordinates(text: string): ParsedCoordinates {
  const isLink = /https?:\/\//i.test(text)
  const angles = isLink ? extractLinkAngles(text) : extractAngles(text)
  if (angles.length !== 2) return { error: isLink ? 'shortLink' : 'unreadable' }

  // Vietnam's latitudes and longitudes do not overlap, so either order is valid.
  const coordinates = { lat: Math.min(...angles), lng: Math.max(...angles) }
  return isInVietnam(coordinates)
    ? { coordinates }
    : { error: 'outsideVietnam' }
}

/** `21.02450, 105.84120`, which is precise to about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`
}
