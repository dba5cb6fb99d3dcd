/** The colours of the base map. */
export const mapColors = {
  sea: '#C5E0EF',
  land: '#F7F7F5',
  foreignLand: '#E7E7E4',
  island: '#6B8494',
  grid: '#D3D7D5',
} as const
