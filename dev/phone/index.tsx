import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import type { ReactElement } from 'react'

import { nativeAdapters } from '@src/adapters/native-adapters'
import { setApiUrl } from '@src/api/transport'
import { App } from '@src/app-root'
import { FakeCardReader } from '@test/fakes/fake-card-reader'

const { apiUrl, usesFakeCard } = Constants.expoConfig?.extra ?? {}

const cardReader = new FakeCardReader()
const adapters = usesFakeCard
  ? { ...nativeAdapters, nfcReader: cardReader }
  : nativeAdapters

function PhoneApp(): ReactElement {
  return <App adapters={adapters} />
}

setApiUrl(apiUrl)
registerRootComponent(PhoneApp)
