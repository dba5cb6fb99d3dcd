import type { InAppBrowser } from '@src/adapters/in-app-browser'

export function createFakeInAppBrowser(): jest.Mocked<InAppBrowser> {
  return { open: jest.fn().mockResolvedValue(undefined), close: jest.fn() }
}
