import '../global.css'

import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

import { AdaptersContext } from './adapters/context'
import type { Adapters } from './adapters/types'

const routes = require.context('../app', true, /\.tsx$/)

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  )
}
