import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface SharedFile {
  name: string
  mimeType: string
  bytes: Uint8Array<ArrayBuffer>
}

export interface FileSharer {
  shareFile(file: SharedFile): Promise<void>
}

export const nativeFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(bytes)
    await shareAsync(file.uri, { mimeType })
  },
}
