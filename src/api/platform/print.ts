import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PrintService } from '../services';

export const print: PrintService = {
  printToPdf: async ({ html, widthPt, heightPt }) => {
    try {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins: { left: 0, top: 0, right: 0, bottom: 0 },
        // Otherwise Android enlarges the text by the system's font scale.
        textZoom: 100,
      });
      const file = new File(uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    } catch (error) {
      // A failed print leaves its partial file in this directory, and does not report its name.
      const directory = new Directory(Paths.cache, 'Print');
      if (directory.exists) directory.delete();
      throw error;
    }
  },
};
