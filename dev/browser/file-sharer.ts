import type { FileSharer } from '@src/adapters/file-sharer'

/** Downloads the file, since a desktop browser has no share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
    link.download = name
    link.click()
    URL.revokeObjectURL(link.href)
  },
}
