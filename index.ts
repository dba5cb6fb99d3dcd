import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { createElement } from 'react'

import { nativeAdapters } from '@src/adapters/native-adapters'
import { setApiUrl } from '@src/api/transport'
import { App } from '@src/app-root'

setApiUrl(Constants.expoConfig?.extra?.apiUrl)
registerRootComponent(() => createElement(App, { adapters: nativeAdapters }))
