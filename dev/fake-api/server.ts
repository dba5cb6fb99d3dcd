import { setupServer } from 'msw/native'

import { coreHandlers } from './core'

/** Answers with the default handlers. A test scripts other replies with `fakeApi.use(...)`. */
export const fakeApi = setupServer(...coreHandlers)
