import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { localName } from '@/locales';
import { useWorkingDate } from '@/services/floor/hooks';
import { selectStyles } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { hallName } from '@/utils/words';

import { presets, rangeOf, type Period } from './dateRanges';
import { useReportChoicesQuery } from './services/api';

const FIELDS = ['shiftId', 'operatorId', 'styleId', 'hall'] as const;

/** The dates, shift, operator, style and hall of a report, with what there is to choose from. */
export const useReportFilters = (initial?: ReportQuery) => {
  const { t, i18n } = useTranslation();
  const today = useWorkingDate();

  const [period, setPeriod] = useState<Period>(() => {
    if (!initial) return 'today';
    const { from, to } = initial;
    return (
      presets.find(
        (name) => rangeOf(name, today).from === from && rangeOf(name, today).to === to,
      ) ?? { from, to }
    );
  });
  const [chosen, setChosen] = useState<Partial<ReportQuery>>(initial ?? {});
  const range = rangeOf(period, today);
  const choices = useReportChoicesQuery(range).data;
  const styles = useAppSelector(selectStyles) ?? [];
  const { shifts = [], operators = [], halls = [] } = choices ?? {};

  const offers = {
    shiftId: shifts.map(({ id, name }) => ({ value: id, label: localName(name) })),
    operatorId: operators.map(({ userId, name }) => ({ value: userId, label: name })),
    styleId: styles.map(({ id, name }) => ({ value: id, label: name })),
    hall: halls.length > 1 ? halls.map((hall) => ({ value: hall, label: hallName(hall) })) : [],
  };
  const pickers = FIELDS.map((field) => {
    // One who did not work on the new dates is no longer on offer, and so no longer chosen.
    const found = offers[field].find(({ value }) => value === chosen[field]);
    return {
      field,
      name: found?.label,
      label: t(`reports.filter.${field}`),
      options: [{ value: null, label: t(`reports.all.${field}`) }, ...offers[field]],
      value: found || !choices ? (chosen[field] ?? null) : null,
      onChange: (value: string | null) => setChosen({ ...chosen, [field]: value ?? undefined }),
    };
  });

  const query: ReportQuery = {
    ...range,
    ...Object.fromEntries(pickers.map(({ field, value }) => [field, value ?? undefined])),
  };
  return {
    query,
    period,
    setPeriod,
    pickers,
    names: compact(pickers.map(({ name }) => name)),
    dates: describeRange(range, i18n.language),
  };
};

export type Filters = ReturnType<typeof useReportFilters>;
