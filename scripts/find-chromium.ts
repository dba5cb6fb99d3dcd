import { existsSync } from 'node:fs'
import path from 'node:path'

/** Returns CHROMIUM_PATH, or else the `chromium` on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(existsSync)
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    )
  }
  return executablePath
}
