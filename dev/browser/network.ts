import { AxiosError } from 'axios'

import type { Network } from '@src/adapters/network'
import { httpClient } from '@src/api/transport'

import { useDeviceStore } from './device-store'

httpClient.interceptors.request.use(config => {
  if (!useDeviceStore.getState().isOffline) return config
  throw new AxiosError('The preview is offline', AxiosError.ERR_NETWORK)
})

export const browserNetwork: Network = {
  subscribe: listener =>
    useDeviceStore.subscribe(({ isOffline }, previous) => {
      if (isOffline !== previous.isOffline) listener(!isOffline)
    }),
}
