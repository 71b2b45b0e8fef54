import type { Report } from '@weftwatch/domain/contracts/reports';
import { compact, partition, sortBy, sumBy } from 'es-toolkit';

import { statusTones } from '@/constants/theme';
import { i18n } from '@/locales';
import { describeMinutes } from '@/utils/words';

import { reasonName } from './reportWords';

const LOSSES_NAMED = 5;

/** As percentages of capacity: the five costliest reasons, "Unassigned", the rest together, and what no stop explains. */
export const lossesOf = ({ capacity, reasons }: Report) => {
  const shareOf = (picks: number) => (capacity.total > 0 ? (picks / capacity.total) * 100 : 0);
  const lossTo = (label: string, some: Report['reasons']) => ({
    label,
    value: shareOf(sumBy(some, ({ lostPicks }) => lostPicks)),
    detail: describeMinutes(sumBy(some, ({ minutes }) => minutes)),
    color: statusTones.stopped.edge,
  });
  const ranked = sortBy(reasons, [({ lostPicks }) => -lostPicks]);
  const [named, rest] = partition(
    ranked,
    (reason) => ranked.indexOf(reason) < LOSSES_NAMED || reason.reasonId === null,
  );

  return compact([
    ...named.map((reason) => lossTo(reasonName(reason), [reason])),
    rest.length > 0 && lossTo(i18n.t('reports.otherReasons'), rest),
    capacity.unexplained > 0 && {
      label: i18n.t('reports.unexplained'),
      value: shareOf(capacity.unexplained),
      detail: '',
      color: statusTones.idle.edge,
    },
  ]);
};
