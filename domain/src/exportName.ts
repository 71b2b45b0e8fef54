import { compact } from 'es-toolkit';

import type { Dates } from './contracts/reports';

const LONGEST_PART = 14;

/** A file's name without its ending: its dates, and then the names of the filters that were on. */
export const exportName = ({ from, to }: Dates, ...parts: (string | undefined)[]) => {
  // File systems refuse these characters, and take 255 bytes, of which an Indic letter needs three.
  const safe = compact(parts).map((part) =>
    [...part.replace(/[\p{Cc}\s/\\:*?"<>|%#]+/gu, '_')].slice(0, LONGEST_PART).join(''),
  );
  return ['weftwatch', from, to, ...safe].join('-');
};

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
