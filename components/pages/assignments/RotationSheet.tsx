import { newRotationSchema, type Rotation } from '@weftwatch/domain/contracts/crew';
import type { Shift } from '@weftwatch/domain/contracts/shifts';
import { addToDate, mondayOf } from '@weftwatch/domain/time';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormChoice } from '@/components/common/FormChoice';
import { FormDate } from '@/components/common/FormDate';
import { FormField } from '@/components/common/FormField';
import { FormToggles } from '@/components/common/FormToggles';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { typedWhole } from '@/utils/typedFields';

import { DestructiveButton } from '../settings/DestructiveButton';
import { RotationPreview } from './RotationPreview';
import { useSetRotationMutation, useStopRotationMutation } from './services/api';

const inOrderOf = (shifts: Shift[], ids?: string[]) =>
  shifts.map(({ id }) => id).filter((id) => !ids || ids.includes(id));

/** `shifts` are in the order of their hours. */
const schemaFor = (shifts: Shift[]) =>
  newRotationSchema
    .extend({
      direction: z.enum(['forward', 'backward']),
      everyDays: typedWhole.pipe(newRotationSchema.shape.everyDays),
    })
    .transform(({ direction, shiftIds, ...dates }) => {
      const forward = inOrderOf(shifts, shiftIds);
      return { ...dates, shiftIds: direction === 'forward' ? forward : forward.reverse() };
    });

interface RotationSheetProps {
  /** In the order of their hours. */
  shifts: Shift[];
  rotation?: Rotation;
  onClose: () => void;
}

export const RotationSheet = ({ shifts, rotation, onClose }: RotationSheetProps) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const [save] = useSetRotationMutation();
  const [stop] = useStopRotationMutation();
  const schema = schemaFor(shifts);
  const shiftIds = inOrderOf(shifts, rotation?.shiftIds);

  const form = useSaveForm(
    schema,
    {
      shiftIds,
      direction: !rotation || isEqual(rotation.shiftIds, shiftIds) ? 'forward' : 'backward',
      from: rotation?.nextDate ?? addToDate(mondayOf(today), 7),
      everyDays: String(rotation?.everyDays ?? 7),
    },
    (values) => save(values).unwrap().then(onClose),
  );
  const { control } = form;
  const planned = schema.safeParse(useWatch({ control })).data;

  return (
    <FormSheet
      title={t('rotation.title')}
      subtitle={t('rotation.hint')}
      form={form}
      onClose={onClose}
    >
      {shifts.length > 2 && (
        <FormToggles
          control={control}
          name="shiftIds"
          label={t('shifts.title')}
          options={shifts.map(({ id, name }) => ({ value: id, label: localName(name) }))}
        />
      )}
      {planned && planned.shiftIds.length > 2 && (
        <FormChoice
          control={control}
          name="direction"
          label={t('rotation.direction')}
          options={(['forward', 'backward'] as const).map((value) => ({
            value,
            label: t(`rotation.${value}`),
          }))}
        />
      )}
      <SideBySide>
        <FormDate
          control={control}
          name="from"
          label={t('rotation.from')}
          min={addToDate(today, 1)}
        />
        <FormField
          control={control}
          name="everyDays"
          label={t('rotation.every')}
          inputMode="numeric"
        />
      </SideBySide>
      {planned && <RotationPreview shifts={shifts} rotation={planned} />}
      {rotation && (
        <DestructiveButton
          label={t('rotation.stop')}
          question={t('rotation.stopTitle')}
          message={t('rotation.stopMessage')}
          action={() => stop({ id: rotation.id }).unwrap().then(onClose)}
        />
      )}
    </FormSheet>
  );
};
