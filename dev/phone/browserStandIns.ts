import { XLSX_TYPE } from '@weftwatch/domain/exportName';

import type { AppServices } from '@/services/appServices';

const download = (name: string, type: string, content: BlobPart) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();
};

/** What a browser lacks: a keychain and a share sheet. */
export const browserStandIns: Pick<AppServices, 'secrets' | 'sharing'> = {
  secrets: {
    getItemAsync: async (key) => localStorage.getItem(`secret/${key}`),
    setItemAsync: async (key, value) => localStorage.setItem(`secret/${key}`, value),
    deleteItemAsync: async (key) => localStorage.removeItem(`secret/${key}`),
  },
  sharing: {
    // A phone prints this page to a PDF. Here it can be opened and printed by hand.
    sharePdf: async (name, html) => download(`${name}.html`, 'text/html', html),
    shareCsv: async (name, bytes) => download(name, 'text/csv', new Uint8Array(bytes)),
    shareWorkbook: async (name, bytes) => download(name, XLSX_TYPE, new Uint8Array(bytes)),
    // A page cannot reach what it has downloaded.
    removeFiles: async () => undefined,
  },
};
