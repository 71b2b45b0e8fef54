import { id, metres, note } from '@weftwatch/domain/contracts/fields';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { FormChoice } from '@/components/common/FormChoice';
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
import { joinFacts } from '@/utils/words';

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
  const chosen = types.find(({ value }) => value === defectTypeId);

  return (
    <FormSheet
      title={t('quality.title')}
      subtitle={joinFacts(loom.code, chosen?.label)}
      form={form}
      saveLabel={t('quality.raise')}
      canSave={chosen !== undefined}
      glove={glove}
      onClose={onClose}
    >
      {types.length === 0 && (
        <EmptyListNotice title={t('defectTypes.empty')} starter={<DefectStarter />} />
      )}
      {/* Once one is chosen the types fold away, to make room for the keypad. */}
      {chosen ? (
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
          <Button
            label={t('quality.changeType')}
            variant="text"
            size={glove ? 'glove' : 'small'}
            onPress={() => form.setValue('defectTypeId', '')}
          />
        </>
      ) : (
        <FormChoice
          control={control}
          name="defectTypeId"
          label={t('quality.defectType')}
          chooser={ChoiceGrid}
          options={types}
        />
      )}
    </FormSheet>
  );
};
