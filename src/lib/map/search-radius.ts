export const SEARCH_RADII_KM = [1, 3, 5, 10]
export const DEFAULT_RADIUS_KM = 3

export function getNextRadius(radiusKm: number): number | undefined {
  return SEARCH_RADII_KM.find(candidate => candidate > radiusKm)
}
