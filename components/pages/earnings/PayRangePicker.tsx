import type { Earnings } from '@weftwatch/domain/contracts/earnings';
import type { Dates } from '@weftwatch/domain/contracts/reports';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { DateRangeSheet } from '@/components/common/DateRangeSheet';
import { Segments } from '@/components/common/Segments';
import { Stepper } from '@/components/common/Stepper';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

import { payPresets, payRangeAround, presetOf, stepRange } from './payRanges';

interface PayRangePickerProps {
  range: Dates;
  state?: Earnings['state'];
  onChange: (range: Dates) => void;
}

export const PayRangePicker = ({ range, state, onChange }: PayRangePickerProps) => {
  const { t, i18n } = useTranslation();
  const { today } = useFactoryTime();
  const [isChoosing, setIsChoosing] = useState(false);
  const anchor = range.from <= today && today <= range.to ? today : range.from;

  return (
    <>
      <Segments
        label={t('reports.dates')}
        options={[...payPresets, 'chosen' as const].map((value) => ({
          value,
          label: t(`earnings.preset.${value}`),
        }))}
        value={presetOf(range) ?? 'chosen'}
        onChange={(preset) =>
          preset === 'chosen' ? setIsChoosing(true) : onChange(payRangeAround(anchor, preset))
        }
      />
      <Stepper
        title={describeRange(range, i18n.language)}
        subtitle={state ? t(`earnings.state.${state}`) : '\u00a0'}
        onEarlier={() => onChange(stepRange(range, -1))}
        onLater={range.from <= today ? () => onChange(stepRange(range, 1)) : undefined}
      />
      {isChoosing && (
        <DateRangeSheet
          title={t('reports.dates')}
          value={range}
          maxDays={MAX_RANGE_DAYS}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
