import useSWR from 'swr'

import { getApiUrl } from '@dev/ports'

export const API_URL = getApiUrl(window.location.href)

interface DevItems {
  '/dev/logins': {
    phone: string
    name: string
    description: string
    pin?: string
  }
  '/dev/qr-samples': { label: string; payload: string }
  '/dev/sms': { phone: string; text: string }
}

async function fetchItems(path: string) {
  const response = await fetch(API_URL + path)
  return (await response.json()).items
}

/** Reads a list from the dev server. It bypasses the app's client, so it works while "offline". */
export function useDevItems<Path extends keyof DevItems>(
  path: Path,
  refreshInterval?: number,
): DevItems[Path][] | undefined {
  return useSWR(path, fetchItems, {
    refreshInterval,
    dedupingInterval: 0,
    errorRetryInterval: 1000,
  }).data
}
