import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import type { ReactElement } from 'react'

import { CardReaderPanel } from '@dev/card-reader/card-reader-panel'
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
  return (
    <>
      <App adapters={adapters} />
      {usesFakeCard && <CardReaderPanel reader={cardReader} apiUrl={apiUrl} />}
    </>
  )
}

setApiUrl(apiUrl)
registerRootComponent(PhoneApp)
