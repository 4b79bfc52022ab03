import { strToU8 } from 'fflate';

import type { FileService } from '../../src/api/services';

const URI_PREFIX = 'memory://';

export interface FakeFiles extends FileService {
  getFile(uri: string): { fileName: string; bytes: Uint8Array };
  setFreeBytes(byteCount: number): void;
}

export function createFakeFiles(): FakeFiles {
  const bytesByFileName = new Map<string, Uint8Array>();
  let freeBytes = Infinity;
  return {
    writeFile: async (fileName, content) => {
      bytesByFileName.set(fileName, typeof content === 'string' ? strToU8(content) : content);
      return URI_PREFIX + fileName;
    },
    deleteFile: async (fileName) => {
      bytesByFileName.delete(fileName);
    },
    listFileNames: async () => [...bytesByFileName.keys()],
    getFreeBytes: async () => freeBytes,
    getFile: (uri) => {
      const fileName = uri.slice(URI_PREFIX.length);
      const bytes = bytesByFileName.get(fileName);
      if (!bytes) throw new RangeError(`uri ${uri} is not a written file`);
      return { fileName, bytes };
    },
    setFreeBytes: (byteCount) => {
      freeBytes = byteCount;
    },
  };
}
