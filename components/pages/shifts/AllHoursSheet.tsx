import { id } from '@weftwatch/domain/contracts/fields';
import type { Shift } from '@weftwatch/domain/contracts/shifts';
import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/common/FormField';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { localName } from '@/locales';
import { timeInput, typedTime } from '@/utils/typedFields';
import { joinFacts } from '@/utils/words';

import { useEditShiftsMutation } from './services/api';

const schema = z.object({ shifts: z.array(z.object({ id, start: typedTime, end: typedTime })) });

interface AllHoursSheetProps {
  shifts: Shift[];
  onClose: () => void;
}

/** Shifts that follow one another can only move together. */
export const AllHoursSheet = ({ shifts: current, onClose }: AllHoursSheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditShiftsMutation();
  const [shifts] = useState(current);
  const before = shifts.map((shift) => pick(shift, ['id', 'start', 'end']));
  const form = useSaveForm(schema, { shifts: before }, async (values) => {
    const changed = values.shifts.filter((hours, place) => !isEqual(hours, before[place]));
    if (changed.length > 0) await edit({ shifts: changed }).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={t('shifts.allHours')}
      subtitle={t('shifts.editHint')}
      form={form}
      onClose={onClose}
    >
      {shifts.map((shift, place) => (
        <SideBySide key={shift.id}>
          {(['start', 'end'] as const).map((edge) => (
            <FormField
              key={edge}
              control={form.control}
              name={`shifts.${place}.${edge}`}
              label={joinFacts(localName(shift.name), t(`shifts.${edge}`))}
              {...timeInput}
            />
          ))}
        </SideBySide>
      ))}
    </FormSheet>
  );
};
