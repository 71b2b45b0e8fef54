import { EVERY_WEEKDAY, shiftSchema, type Shift } from '@weftwatch/domain/contracts/shifts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormToggles } from '@/components/common/FormToggles';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { RetireButton } from '@/components/pages/settings/RetireButton';
import { localName } from '@/locales';
import { timeInput, typedTime } from '@/utils/typedFields';

import { useSaveShiftMutation } from './services/api';
import { weekdayOptions } from './weekdays';

const schema = shiftSchema
  .pick({ name: true, weekdays: true })
  .extend({ start: typedTime, end: typedTime });

const BLANK = { name: '', start: '', end: '', weekdays: EVERY_WEEKDAY };

interface ShiftSheetProps {
  shift?: Shift;
  onClose: () => void;
}

export const ShiftSheet = ({ shift, onClose }: ShiftSheetProps) => {
  const { t } = useTranslation();
  const [saveShift] = useSaveShiftMutation();
  const form = useSaveForm(
    schema,
    shift ? { ...shift, name: localName(shift.name) } : BLANK,
    (values, changed) =>
      saveShift(shift ? { id: shift.id, ...changed } : values)
        .unwrap()
        .then(onClose),
  );

  return (
    <FormSheet
      title={shift ? localName(shift.name) : t('shifts.add')}
      subtitle={t(shift ? 'shifts.editHint' : 'shifts.addHint')}
      form={form}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
      />
      <SideBySide>
        <FormField control={form.control} name="start" label={t('shifts.start')} {...timeInput} />
        <FormField control={form.control} name="end" label={t('shifts.end')} {...timeInput} />
      </SideBySide>
      <FormToggles
        control={form.control}
        name="weekdays"
        label={t('shifts.weekdays')}
        options={weekdayOptions()}
      />
      {shift && (
        <RetireButton
          name={localName(shift.name)}
          isRetired={shift.retired}
          message={t('shifts.retireMessage')}
          onChange={(retired) => form.submitWith({ retired })}
        />
      )}
    </FormSheet>
  );
};
