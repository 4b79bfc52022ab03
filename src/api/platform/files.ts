import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../services';

/** In the cache, which neither platform includes in a device backup. */
function getOutputDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'output');
  directory.create({ idempotent: true });
  return directory;
}

export const files: FileService = {
  writeFile: async (fileName, content) => {
    const file = new File(getOutputDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },
  deleteFile: async (fileName) => {
    const file = new File(getOutputDirectory(), fileName);
    if (file.exists) file.delete();
  },
  listFileNames: async () =>
    getOutputDirectory()
      .list()
      .map(({ name }) => name),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
