import '@expo/metro-runtime'
import './preview.css'
import './react-native-web-shims'

import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'

import { CardReaderPanel } from '@dev/card-reader/card-reader-panel'
import { setApiUrl } from '@src/api/transport'
import { App } from '@src/app-root'

import { browserAdapters, cardReader } from './adapters'
import { Banner } from './banner'
import { API_URL } from './dev-api'
import { useDeviceStore } from './device-store'
import { SidePanel } from './side-panel'

const DESKTOP_MIN_WIDTH = 800

function PhonePreview(): ReactElement {
  const hardwareKey = useDeviceStore(({ isRooted, nfc, biometry }) =>
    [isRooted, nfc, biometry].join(),
  )
  const showsTools = useDeviceStore(state => state.showsTools)
  return (
    <>
      {/* A phone's hardware does not change while the app runs, so a change restarts the app. */}
      <App key={hardwareKey} adapters={browserAdapters} />
      <CardReaderPanel reader={cardReader} apiUrl={API_URL} />
      {showsTools && <Banner />}
    </>
  )
}

/** The frame loads this page again at phone width, so the app measures a phone-sized window. */
function DesktopPreview(): ReactElement {
  return (
    <main className="preview-desktop">
      <iframe
        title="Medivi"
        src={window.location.href}
        allow="clipboard-read; clipboard-write"
      />
      <SidePanel />
    </main>
  )
}

setApiUrl(API_URL)
registerRootComponent(
  window.innerWidth >= DESKTOP_MIN_WIDTH ? DesktopPreview : PhonePreview,
)
