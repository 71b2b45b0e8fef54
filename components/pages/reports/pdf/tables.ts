import type { Ranking, Report, Summary } from '@weftwatch/domain/contracts/reports';

import { lossesOf } from '@/components/pages/reports/lossesOf';
import { i18n, localName } from '@/locales';
import { formatPercent, formatTenths, formatWhole, NO_FIGURE } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { operatorName, reasonName, styleName, stylesOf } from '../reportWords';
import { html } from './html';

// A longer table may run over pages, and then its head is repeated.
const MOST_ROWS_KEPT_TOGETHER = 15;

interface Column<Row> {
  head: string;
  cell: (row: Row) => string;
  /** Words are set left. Figures are set right. */
  isWords?: boolean;
}

export const table = <Row>(title: string, rows: readonly Row[], columns: Column<Row>[]) => {
  const classOf = ({ isWords }: Column<Row>) => (isWords ? 'words' : '');
  return (
    rows.length > 0 &&
    html`<section class="${rows.length <= MOST_ROWS_KEPT_TOGETHER && 'whole'}">
      <h2>${title}</h2>
      <table>
        <thead>
          <tr>
            ${columns.map((column) => html`<th class="${classOf(column)}">${column.head}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${rows.map(
            (row) =>
              html`<tr>
                ${columns.map((column) => html`<td class="${classOf(column)}">${column.cell(row)}</td>`)}
              </tr>`,
          )}
        </tbody>
      </table>
    </section>`
  );
};

export const reportTables = (report: Report, ranking: Ranking) => {
  const { t } = i18n;
  const downtimeHead = `${t('figures.downtime')} (${t('units.min')})`;
  const efficiency: Column<Summary> = {
    head: t('figures.efficiency'),
    cell: (row) => formatPercent(row.efficiencyPct),
  };
  const metres: Column<{ metres: number }> = {
    head: t('figures.metres'),
    cell: (row) => formatTenths(row.metres),
  };
  const picks: Column<Summary> = {
    head: t('figures.picks'),
    cell: (row) => formatWhole(row.picks),
  };
  const downtime: Column<Summary> = {
    head: downtimeHead,
    cell: (row) => formatTenths(row.downtimeMinutes),
  };
  const figures = [
    efficiency,
    metres,
    { head: t('figures.lostMetres'), cell: (row: Summary) => formatTenths(row.lostMetres) },
    picks,
    downtime,
  ];

  return [
    table(t('reports.losses'), lossesOf(report), [
      { head: t('reports.lossesHint'), cell: (row) => row.label, isWords: true },
      { head: '', cell: (row) => formatPercent(row.value) },
    ]),
    table(t('reports.byShift'), report.shifts, [
      { head: t('common.shift'), cell: (row) => localName(row.name), isWords: true },
      ...figures,
    ]),
    table(t('reports.byReason'), report.reasons, [
      { head: t('stoppages.reason'), cell: reasonName, isWords: true },
      { head: downtimeHead, cell: (row) => formatTenths(row.minutes) },
      { head: t('figures.stoppages'), cell: (row) => formatWhole(row.count) },
    ]),
    table(t('reports.operators'), report.operators, [
      { head: t('users.role.operator'), cell: operatorName, isWords: true },
      ...figures,
    ]),
    table(t('styles.title'), stylesOf(report), [
      { head: t('beams.style'), cell: styleName, isWords: true },
      ...figures,
    ]),
    table(t('reports.defects'), report.defects, [
      { head: t('quality.defectType'), cell: (row) => localName(row.label), isWords: true },
      { head: t('reports.issues'), cell: (row) => formatWhole(row.count) },
      metres,
    ]),
    table(t('analytics.worstFirst'), ranking.looms, [
      {
        head: t('loom.title'),
        cell: (row) => joinFacts(row.code, row.bottleneck && t('analytics.bottleneck')),
        isWords: true,
      },
      {
        head: t('analytics.topReason'),
        cell: (row) =>
          joinFacts(
            row.topReason && reasonName(row.topReason),
            row.missingCounts > 0 && t('analytics.missingCounts', { count: row.missingCounts }),
          ) || NO_FIGURE,
        isWords: true,
      },
      ...figures,
    ]),
  ];
};
