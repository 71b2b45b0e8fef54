import { compact } from 'es-toolkit';

import { i18n } from '@/locales';
import { joinFacts } from '@/utils/words';

import { html } from '../reports/pdf/html';
import { printedFigures, printedHeader, printedPage } from '../reports/pdf/page';
import { table } from '../reports/pdf/tables';
import type { BriefWords } from './useBriefWords';

export const briefHtml = (words: BriefWords, factoryName: string, printedAt: string) =>
  printedPage(
    factoryName,
    html`${printedHeader(joinFacts(factoryName, printedAt), joinFacts(i18n.t('brief.title'), words.title), words.hours)}
    ${printedFigures(words.figures)}
    ${compact([words.doubts, ...words.notes]).map((notice) => html`<p class="notice note">${notice}</p>`)}
    ${[words.worst, words.breakdowns, words.beams].map(({ title, rows }) =>
      table(title, rows, [
        { head: '', cell: (row) => row.title, isWords: true },
        { head: '', cell: (row) => row.subtitle, isWords: true },
        { head: '', cell: (row) => row.value },
      ]),
    )}`,
  );
