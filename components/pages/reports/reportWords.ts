import type { ReasonTotal } from '@weftwatch/domain/contracts/floor';
import type { RankedLoom, Report } from '@weftwatch/domain/contracts/reports';
import { roundTenth } from '@weftwatch/domain/efficiency';

import { palette, tones } from '@/constants/theme';
import { i18n, localName } from '@/locales';
import { formatTenths, formatWhole } from '@/utils/numbers';
import { describeDay, describePicks, inHours } from '@/utils/words';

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

export const describeStopRate = ({ stopsPer100kPicks }: Pick<RankedLoom, 'stopsPer100kPicks'>) =>
  stopsPer100kPicks !== null &&
  i18n.t('analytics.stopRate', { rate: formatTenths(stopsPer100kPicks) });

export const colorAgainst = (target: number, percent: number | null) =>
  Number(percent) < target ? tones.warning.edge : palette.primary;

const signed = (value: number) =>
  (roundTenth(value) < 0 ? '−' : '+') + formatTenths(Math.abs(value));

export const describeEfficiencyChange = ({ efficiencyPct }: Report, before?: Report) =>
  efficiencyPct !== null &&
  !!before?.efficiencyPct &&
  i18n.t('reports.pointsOnBefore', { change: signed(efficiencyPct - before.efficiencyPct) });

const timeFigure = (label: string, minutes: number) => ({
  label,
  value: formatTenths(minutes),
  unit: i18n.t('units.min'),
  hint: inHours(minutes),
});

/** The figures that follow the efficiency. `before` is the period to compare the metres with. */
export const headlineFigures = (report: Report, before?: Report) => [
  {
    label: i18n.t('figures.metres'),
    value: formatTenths(report.metres),
    hint: before?.metres
      ? i18n.t('reports.percentOnBefore', {
          change: signed((report.metres / before.metres - 1) * 100),
        })
      : undefined,
  },
  { label: i18n.t('figures.lostMetres'), value: formatTenths(report.lostMetres) },
  { label: i18n.t('figures.picks'), value: formatWhole(report.picks) },
  timeFigure(i18n.t('figures.downtime'), report.downtimeMinutes),
  { label: i18n.t('figures.stoppages'), value: formatWhole(report.stoppageCount) },
  ...(report.idleMinutes > 0 ? [timeFigure(i18n.t('figures.idle'), report.idleMinutes)] : []),
];

export const isEmpty = (report: Report) =>
  report.picks + report.downtimeMinutes + report.stoppageCount + report.defects.length === 0;

export const noticesOf = ({
  missingCounts,
  uncountedLooms,
  picksOutsideShifts,
  daysOff,
}: Report) => ({
  daysOff:
    daysOff.length > 0 &&
    i18n.t('floor.dayOff', {
      label: daysOff
        .map(({ date, label }) => `${label} (${describeDay(date)})`)
        .reverse()
        .join(', '),
    }),
  notCounted: uncountedLooms > 0 && i18n.t('reports.notCounted', { count: uncountedLooms }),
  missingCounts: missingCounts > 0 && i18n.t('reports.missingCounts', { count: missingCounts }),
  outsideShifts:
    picksOutsideShifts > 0 &&
    i18n.t('reports.outsideShifts', { amount: describePicks(picksOutsideShifts) }),
});
