import type { FileSharer, SharedFile } from '@src/adapters/file-sharer'

export function createFakeFileSharer() {
  return {
    shareFile: jest.fn<Promise<void>, [SharedFile]>(async () => {}),
  } satisfies FileSharer
}
