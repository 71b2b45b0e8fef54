import { XLSX_TYPE } from '@weftwatch/domain/exportName';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../appServices';

// In points. iOS takes the margins from here, and Android from the page's own CSS.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const shareBytesAs =
  (type: { mimeType: string; UTI: string }) => async (name: string, bytes: Uint8Array) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, type);
  };

export const shareSheet: Sharing = {
  sharePdf: async (name, html) => {
    const { uri } = await printToFileAsync({ html, ...A4 });
    const file = new File(Paths.cache, name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  shareCsv: shareBytesAs({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  shareWorkbook: shareBytesAs({
    mimeType: XLSX_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  }),

  removeFiles: async () => {
    for (const entry of Paths.cache.list()) if (entry.name.startsWith('weftwatch-')) entry.delete();
  },
};
