import type { PropsWithChildren, ReactElement } from 'react'
import { AppState } from 'react-native'
import { SWRConfig, type SWRConfiguration } from 'swr'

import { isApiError } from '@src/api/errors'
import { subscribeToForeground } from '@src/lib/app-state'

import {
  subscribeToReconnect,
  useConnectivityStore,
} from './connectivity-store'

const SWR_CONFIG: SWRConfiguration = {
  provider: () => new Map(),
  dedupingInterval: 500,
  // A refusal would only be repeated.
  shouldRetryOnError: error => !isApiError(error),
  isOnline: () => !useConnectivityStore.getState().isOffline,
  isVisible: () => AppState.currentState !== 'background',
  initFocus: subscribeToForeground,
  initReconnect: subscribeToReconnect,
}

/** Makes queries refetch when the app returns to the foreground or comes back online. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  return <SWRConfig value={SWR_CONFIG}>{children}</SWRConfig>
}
