export const DEFAULT_API_PORT = 8000
export const DEFAULT_METRO_PORT = 8081

/** The preview and the API move by the same MEDIVI_PORT_OFFSET, so one address gives the other. */
export function getApiUrl(previewUrl: string): string {
  const url = new URL(previewUrl)
  url.port = String(Number(url.port) - DEFAULT_METRO_PORT + DEFAULT_API_PORT)
  return url.origin
}
