import type { Ranking, Report } from '@weftwatch/domain/contracts/reports';
import { compact } from 'es-toolkit';

import { i18n } from '@/locales';
import { formatPercent } from '@/utils/numbers';

import { headlineFigures, noticesOf } from '../reportWords';
import { capacityBand, dayChart } from './charts';
import { html } from './html';
import { styles } from './styles';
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
    { label: t('figures.efficiency'), value: formatPercent(report.efficiencyPct), unit: target },
    ...headlineFigures(report),
  ];

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${factoryName}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        <header>
          <p class="muted">${t('reports.pdfTitle', { time: printedAt })}</p>
          <h1>${factoryName}</h1>
          <p>${selection}</p>
        </header>
        <div class="figures">
          ${figures.map(
            ({ label, value, unit = '' }) =>
              html`<div>
                <p class="muted">${label}</p>
                <strong>${value}</strong> <span class="muted">${unit}</span>
              </div>`,
          )}
        </div>
        ${compact(Object.values(noticesOf(report))).map((notice) => html`<p class="notice">${notice}</p>`)}
        <section class="whole">
          <h2>${t('reports.capacity')}</h2>
          ${capacityBand(report)}
          <p class="muted">${t('reports.capacityHint')}</p>
        </section>
        ${
          report.days.length > 1 &&
          html`<section class="whole">
            <h2>${t('reports.byDay')}</h2>
            ${dayChart(report)}
          </section>`
        }
        ${reportTables(report, ranking)}
      </body>
    </html>`.markup;
};
