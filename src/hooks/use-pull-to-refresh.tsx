import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { colors } from '@src/theme/colors'

/** Returns a scroll view's `refreshControl`, which spins until `refresh` settles. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!refresh) return undefined

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary[500]}
      colors={[colors.primary[500]]}
      onRefresh={() => {
        setIsRefreshing(true)
        void refresh().finally(() => setIsRefreshing(false))
      }}
    />
  )
}
