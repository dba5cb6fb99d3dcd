import { setupServer } from 'msw/native'

import { bankCardHandlers } from './bank-cards'
import { contentHandlers } from './content'
import { coreHandlers } from './core'
import { healthCardHandlers } from './health-card'
import { createNearbyHandlers } from './nearby'
import { createNotificationHandlers } from './notifications'
import { pharmacyHandlers } from './pharmacy'
import { tokenHandlers } from './token'
import { transferHandlers } from './transfer'

/** Answers with the default handlers. A test scripts other replies with `fakeApi.use(...)`. */
export const fakeApi = setupServer(
  ...bankCardHandlers,
  ...contentHandlers,
  ...coreHandlers,
  ...healthCardHandlers,
  ...createNearbyHandlers(),
  ...createNotificationHandlers(),
  ...pharmacyHandlers,
  ...tokenHandlers,
  ...transferHandlers,
)
