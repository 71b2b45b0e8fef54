import { id, metres, note } from '@weftwatch/domain/contracts/fields';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { Field } from '@/components/common/Field';
import { NoteField } from '@/components/common/NoteField';
import { FormNumber } from '@/components/common/FormNumber';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import type { LoomSheetProps } from '@/components/pages/outbox/loomSheetProps';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { metresUnderstood } from '@/components/pages/production/amounts';
import { EmptyListNotice } from '@/components/pages/settings/EmptyListNotice';
import { useChoices } from '@/services/floor/hooks';
import { toTyped } from '@/utils/numbers';
import { typedDecimal } from '@/utils/typedFields';

import { DefectStarter } from './DefectStarter';

const schema = z.object({ defectTypeId: id, metres: typedDecimal.pipe(metres), note });

export const QualitySheet = ({ loom, glove, refused, onClose }: LoomSheetProps<'quality'>) => {
  const { t } = useTranslation();
  const write = useFloorWrite(refused);
  const types = useChoices('defectTypes');
  const form = useSaveForm(
    schema,
    { defectTypeId: '', note: '', ...refused?.body, metres: toTyped(refused?.body.metres) },
    (body) => write({ kind: 'quality', loomId: loom.id, body }).then(toastSaved).then(onClose),
  );
  const { control } = form;
  const defectTypeId = useWatch({ control, name: 'defectTypeId' });
  const chosen = types.filter(({ value }) => value === defectTypeId);
  const hasType = chosen.length > 0;

  return (
    <FormSheet
      title={t('quality.title')}
      subtitle={loom.code}
      form={form}
      saveLabel={t('quality.raise')}
      canSave={hasType}
      glove={glove}
      onClose={onClose}
    >
      {types.length === 0 && (
        <EmptyListNotice title={t('defectTypes.empty')} starter={<DefectStarter />} />
      )}
      <Controller
        control={control}
        name="defectTypeId"
        render={({ field, fieldState }) => (
          // Once one is chosen the others fold away, to make room for the keypad.
          <Field
            label={t(hasType ? 'quality.tapToChange' : 'quality.defectType')}
            error={fieldState.error?.message}
          >
            <ChoiceGrid
              label={t('quality.defectType')}
              options={hasType ? chosen : types}
              value={field.value}
              onChange={(value) => field.onChange(hasType ? '' : value)}
            />
          </Field>
        )}
      />
      {hasType && (
        <>
          <FormNumber
            decimal
            glove={glove}
            control={control}
            name="metres"
            label={t('quality.metres')}
            hintFor={metresUnderstood}
          />
          <NoteField control={control} name="note" />
        </>
      )}
    </FormSheet>
  );
};
