import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { addToDate } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/DateField';
import { PickerField } from '@/components/common/PickerField';
import { SideBySide } from '@/components/common/SideBySide';
import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

import { useShiftsQuery } from './services/api';

interface RunPickerProps {
  value: RunName;
  onChange: (run: RunName) => void;
  /** Only runs that have begun, those of retired shifts included. */
  pastOnly?: boolean;
}

/** A date and a shift. */
export const RunPicker = ({ value, onChange, pastOnly }: RunPickerProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const shifts = (useShiftsQuery().data ?? []).filter(
    ({ id, retired }) => pastOnly || !retired || id === value.shiftId,
  );

  return (
    <SideBySide>
      <DateField
        label={t('common.date')}
        value={value.date}
        min={addToDate(today, 1 - MAX_RANGE_DAYS)}
        max={pastOnly ? today : undefined}
        onChange={(date) => onChange({ shiftId: value.shiftId, date })}
      />
      <PickerField
        label={t('common.shift')}
        options={shifts.map(({ id, name, start, end }) => ({
          value: id,
          label: localName(name),
          subtitle: `${start}–${end}`,
        }))}
        value={value.shiftId}
        onChange={(shiftId) => onChange({ shiftId, date: value.date })}
      />
    </SideBySide>
  );
};
