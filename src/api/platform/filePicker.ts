import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../services';

export const filePicker: FilePicker = {
  pickFile: async () => {
    // No type filter: mail and cloud apps often change a file's MIME type.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
