import type { Ranking, Report } from '@weftwatch/domain/contracts/reports';
import { compact } from 'es-toolkit';

import { i18n } from '@/locales';
import { formatPercent } from '@/utils/numbers';

import { headlineFigures, noticesOf } from '../reportWords';
import { dayChart } from './charts';
import { html } from './html';
import { printedFigures, printedHeader, printedPage } from './page';
import { reportTables } from './tables';

interface Printed {
  factoryName: string;
  /** The dates, shift and operator, in words. */
  selection: string;
  printedAt: string;
  report: Report;
  ranking: Ranking;
}

export const reportHtml = ({ factoryName, selection, printedAt, report, ranking }: Printed) => {
  const { t } = i18n;
  const target = t('figures.target', { target: formatPercent(report.targetEfficiencyPct) });
  const figures = [
    { label: t('figures.efficiency'), value: formatPercent(report.efficiencyPct), hint: target },
    ...headlineFigures(report),
  ];

  return printedPage(
    factoryName,
    html`${printedHeader(t('reports.pdfTitle', { time: printedAt }), factoryName, selection)}
    ${printedFigures(figures)}
    ${compact(Object.values(noticesOf(report))).map((notice) => html`<p class="notice">${notice}</p>`)}
    ${
      report.days.length > 1 &&
      html`<section class="whole">
        <h2>${t('reports.byDay')}</h2>
        ${dayChart(report)}
      </section>`
    }
    ${reportTables(report, ranking)} `,
  );
};
