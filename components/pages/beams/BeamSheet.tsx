import { metres, optionalName } from '@weftwatch/domain/contracts/fields';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/common/FormField';
import { FormNumber } from '@/components/common/FormNumber';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import type { LoomSheetProps } from '@/components/pages/outbox/loomSheetProps';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { metresUnderstood } from '@/components/pages/production/amounts';
import { toTyped } from '@/utils/numbers';
import { typedDecimal, unlessBlank } from '@/utils/typedFields';

const schema = z.object({
  style: optionalName,
  lengthMetres: unlessBlank(typedDecimal.pipe(metres)),
});

export const BeamSheet = ({ loom, queued, onClose }: LoomSheetProps<'beam'>) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const form = useSaveForm(
    schema,
    { style: queued?.body.style ?? '', lengthMetres: toTyped(queued?.body.lengthMetres) },
    (body) => write({ kind: 'beam', loomId: loom.id, body }).then(toastSaved).then(onClose),
  );

  return (
    <FormSheet title={t('beams.load')} subtitle={loom.code} form={form} onClose={onClose}>
      <FormField control={form.control} name="style" label={t('beams.optionalStyle')} />
      <FormNumber
        decimal
        control={form.control}
        name="lengthMetres"
        label={t('beams.optionalLength')}
        hintFor={metresUnderstood}
      />
    </FormSheet>
  );
};
