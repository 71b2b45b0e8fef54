import type { ReasonTotal } from '@weftwatch/domain/contracts/floor';
import type { RankedLoom, Report } from '@weftwatch/domain/contracts/reports';

import { palette, seriesColors, statusTones, tones } from '@/constants/theme';
import { i18n, localName } from '@/locales';
import { formatTenths, formatWhole } from '@/utils/numbers';

// What the screens and the PDF say alike.

export const reasonName = ({ reasonId, label }: Pick<ReasonTotal, 'reasonId' | 'label'>) =>
  reasonId ? localName(label) : i18n.t('stoppages.unassigned');

export const operatorName = ({ operatorId, name }: Report['operators'][number]) =>
  operatorId ? name : i18n.t('assignments.noOperator');

export const styleName = ({ styleId, name }: Report['styles'][number]) =>
  styleId ? name : i18n.t('styles.none');

/** None in a mill that does not use styles. */
export const stylesOf = ({ styles }: Report) =>
  styles.some(({ styleId }) => styleId) ? styles : [];

export const describeMinutes = (minutes: number) =>
  i18n.t('units.minutes', { minutes: formatTenths(minutes) });

export const describeMetres = (metres: number) =>
  i18n.t('units.metres', { value: formatTenths(metres) });

export const describePicks = (picks: number) =>
  i18n.t('units.picks', { value: formatWhole(picks) });

export const describeStopRate = ({ stopsPer100kPicks }: Pick<RankedLoom, 'stopsPer100kPicks'>) =>
  stopsPer100kPicks !== null &&
  i18n.t('analytics.stopRate', { rate: formatTenths(stopsPer100kPicks) });

export const colorAgainst = (target: number, percent: number | null) =>
  Number(percent) < target ? tones.warning.edge : palette.primary;

/** The figures that follow the efficiency. */
export const headlineFigures = (report: Report) => [
  { label: i18n.t('figures.metres'), value: formatTenths(report.metres) },
  { label: i18n.t('figures.stoppages'), value: formatWhole(report.stoppageCount) },
  { label: i18n.t('figures.picks'), value: formatWhole(report.picks) },
  {
    label: i18n.t('figures.downtime'),
    value: formatTenths(report.downtimeMinutes),
    unit: i18n.t('units.min'),
  },
  {
    label: i18n.t('figures.idle'),
    value: formatTenths(report.idleMinutes),
    unit: i18n.t('units.min'),
  },
];

/** Woven, then lost to each reason, then unexplained. Together they make the capacity. */
export const capacityParts = ({ capacity, reasons }: Report) =>
  [
    { label: i18n.t('reports.woven'), value: capacity.woven, color: statusTones.running.edge },
    ...reasons.map((reason, index) => ({
      label: reasonName(reason),
      value: reason.lostPicks,
      color: seriesColors[index % seriesColors.length] ?? palette.primary,
    })),
    {
      label: i18n.t('reports.unexplained'),
      value: capacity.unexplained,
      color: statusTones.idle.edge,
    },
    { label: i18n.t('reports.notCountedYet'), value: capacity.notCounted, color: palette.outline },
  ].filter(({ value }) => value > 0);

export const isEmpty = (report: Report) =>
  report.picks + report.downtimeMinutes + report.stoppageCount + report.defects.length === 0;

export const noticesOf = ({ missingCounts, uncountedLooms, picksOutsideShifts }: Report) => ({
  notCounted: uncountedLooms > 0 && i18n.t('reports.notCounted', { count: uncountedLooms }),
  missingCounts: missingCounts > 0 && i18n.t('reports.missingCounts', { count: missingCounts }),
  outsideShifts:
    picksOutsideShifts > 0 &&
    i18n.t('reports.outsideShifts', { amount: describePicks(picksOutsideShifts) }),
});
