import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/common/ChipRow';
import { DateRangeSheet } from '@/components/common/DateRangeSheet';
import { FilterChips } from '@/components/common/FilterChips';
import { PickerChip } from '@/components/common/PickerChip';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

import { presets } from './dateRanges';
import type { Filters } from './useReportFilters';

interface ReportFiltersProps {
  filters: Filters;
}

export const ReportFilters = ({ filters }: ReportFiltersProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const { period, setPeriod } = filters;
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <FilterChips
        label={t('reports.dates')}
        options={['chosen' as const, ...presets].map((value) => ({
          value,
          label: t(`reports.period.${value}`),
        }))}
        value={typeof period === 'string' ? period : 'chosen'}
        onChange={(value) => (value === 'chosen' ? setIsChoosing(true) : setPeriod(value))}
      />
      <ChipRow>
        {filters.pickers
          .filter(({ options }) => options.length > 1)
          .map(({ field, ...picker }) => (
            <PickerChip key={field} {...picker} />
          ))}
      </ChipRow>
      {isChoosing && (
        <DateRangeSheet
          title={t('reports.dates')}
          value={filters.query}
          max={today}
          maxDays={MAX_RANGE_DAYS}
          onChange={setPeriod}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
