import { getStringAsync, setStringAsync } from 'expo-clipboard'

export interface Clipboard {
  copy: (text: string) => Promise<void>
  /** Returns an empty string when the clipboard holds no text or the user refuses the paste. */
  paste: () => Promise<string>
}

export const nativeClipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text)
  },
  paste: () => getStringAsync(),
}
