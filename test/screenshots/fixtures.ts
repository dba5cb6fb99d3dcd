import path from 'node:path'

import { test as base } from '@test/e2e/support/fixtures'

const SMALL_VIEWPORT = { width: 320, height: 568 }
const LARGE_TEXT_CSS = 'body { text-size-adjust: 130% }'
// Layout, sheets and the safe area settle over a few frames, with no event at the end.
const SETTLE_MS = 400

/** `isMain` adds a picture at 320×568 and one with text at 1.3 times its size. */
type Capture = (name: string, options?: { isMain?: boolean }) => Promise<void>

export const test = base.extend<{ capture: Capture }>({
  capture: async ({ page, language, viewport }, use, { file }) => {
    const directory = path.join(
      'screenshots',
      path.basename(file, '.spec.ts'),
      language,
    )

    async function saveScreenshot(name: string) {
      await page.mouse.move(0, 0)
      await page.waitForTimeout(SETTLE_MS)
      await page.screenshot({ path: path.join(directory, `${name}.png`) })
    }

    // The safe area follows a resize, and a sheet reads it only at the next layout.
    async function resizeViewport({ width, height }: typeof SMALL_VIEWPORT) {
      await page.setViewportSize({ width, height: height + 1 })
      await page.waitForTimeout(SETTLE_MS)
      await page.setViewportSize({ width, height })
    }

    await use(async (name, { isMain = false } = {}) => {
      await saveScreenshot(name)
      if (!isMain || !viewport) return

      const style = await page.addStyleTag({ content: LARGE_TEXT_CSS })
      await saveScreenshot(`${name}.large-text`)
      await style.evaluate((element: HTMLElement) => element.remove())

      await resizeViewport(SMALL_VIEWPORT)
      await saveScreenshot(`${name}.small`)
      await resizeViewport(viewport)
    })
  },
})

export { expect } from '@test/e2e/support/fixtures'
