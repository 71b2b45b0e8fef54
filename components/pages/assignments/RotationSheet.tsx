import { newRotationSchema, type Rotation } from '@weftwatch/domain/contracts/crew';
import type { Shift } from '@weftwatch/domain/contracts/shifts';
import { addToDate, mondayOf } from '@weftwatch/domain/time';
import { isEqual, union } from 'es-toolkit';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Field } from '@/components/common/Field';
import { FormChoice } from '@/components/common/FormChoice';
import { FormDate } from '@/components/common/FormDate';
import { Toggles } from '@/components/common/Toggles';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

import { DestructiveButton } from '../settings/DestructiveButton';
import { RotationPreview } from './RotationPreview';
import { useSetRotationMutation, useStopRotationMutation } from './services/api';

const USUAL_DAYS = [7, 14, 28];

const schema = newRotationSchema
  .extend({ direction: z.enum(['forward', 'backward']) })
  .transform(({ direction, shiftIds, ...dates }) => ({
    ...dates,
    shiftIds: direction === 'forward' ? shiftIds : [...shiftIds].reverse(),
  }));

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
  const inOrder = (ids?: string[]) =>
    shifts.map(({ id }) => id).filter((id) => ids?.includes(id) ?? true);

  const form = useSaveForm(
    schema,
    {
      shiftIds: inOrder(rotation?.shiftIds),
      direction:
        !rotation || isEqual(rotation.shiftIds, inOrder(rotation.shiftIds))
          ? 'forward'
          : 'backward',
      from: rotation?.nextDate ?? addToDate(mondayOf(today), 7),
      everyDays: rotation?.everyDays ?? 7,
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
        <Controller
          control={control}
          name="shiftIds"
          render={({ field, fieldState }) => (
            <Field label={t('shifts.title')} error={fieldState.error?.message}>
              <Toggles
                options={shifts.map(({ id, name }) => ({ value: id, label: localName(name) }))}
                values={field.value}
                onChange={(ids) => field.onChange(inOrder(ids))}
              />
            </Field>
          )}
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
      <FormDate
        control={control}
        name="from"
        label={t('rotation.from')}
        min={addToDate(today, 1)}
      />
      <FormChoice
        control={control}
        name="everyDays"
        label={t('rotation.every')}
        options={union(USUAL_DAYS, rotation ? [rotation.everyDays] : []).map((count) => ({
          value: count,
          label: t('units.days', { count }),
        }))}
      />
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
