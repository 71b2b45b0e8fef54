import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { localName } from '@/locales';
import { selectCurrentRun } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';

import { presets, rangeOf, type Period } from './dateRanges';
import { useReportChoicesQuery } from './services/api';

/** The dates, shift and operator of a report, with what there is to choose from. */
export const useReportFilters = (initial?: ReportQuery) => {
  const { t, i18n } = useTranslation();
  const calendarToday = useFactoryTime().today;
  // After midnight, the night shift under way still belongs to the date on which it began.
  const today = useAppSelector(selectCurrentRun)?.date ?? calendarToday;

  const [period, setPeriod] = useState<Period>(() => {
    if (!initial) return 'today';
    const { from, to } = initial;
    return (
      presets.find(
        (name) => rangeOf(name, today).from === from && rangeOf(name, today).to === to,
      ) ?? { from, to }
    );
  });
  const [shiftId, setShiftId] = useState(initial?.shiftId ?? null);
  const [operatorId, setOperatorId] = useState(initial?.operatorId ?? null);

  const range = rangeOf(period, today);
  const choices = useReportChoicesQuery(range).data;
  const shifts = (choices?.shifts ?? []).map(({ id, name }) => ({
    value: id,
    label: localName(name),
  }));
  const operators = (choices?.operators ?? []).map(({ userId, name }) => ({
    value: userId,
    label: name,
  }));

  // One who did not work on the new dates is no longer on offer, and so no longer chosen.
  const pickerOf = (all: string, offered: typeof shifts, chosen: string | null) => {
    const found = offered.find(({ value }) => value === chosen);
    return {
      options: [{ value: null, label: all }, ...offered],
      value: found || !choices ? chosen : null,
      text: found?.label ?? all,
    };
  };
  const shift = { ...pickerOf(t('reports.allShifts'), shifts, shiftId), onChange: setShiftId };
  const operator = {
    ...pickerOf(t('reports.allOperators'), operators, operatorId),
    onChange: setOperatorId,
  };

  const query: ReportQuery = {
    ...range,
    shiftId: shift.value ?? undefined,
    operatorId: operator.value ?? undefined,
  };
  return { query, period, setPeriod, shift, operator, dates: describeRange(range, i18n.language) };
};

export type Filters = ReturnType<typeof useReportFilters>;
