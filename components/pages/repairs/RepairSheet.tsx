import { newRepairSchema } from '@weftwatch/domain/contracts/stoppages';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { NoteField } from '@/components/common/NoteField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import type { WriteOf } from '@/services/outbox/writes';

import { useFloorWrite } from '../outbox/useFloorWrite';

const schema = newRepairSchema.pick({ note: true, part: true });

interface RepairSheetProps {
  loomId: string;
  stoppageId: string;
  queued?: WriteOf<'repair'>;
  subtitle: string;
  onClose: () => void;
}

export const RepairSheet = ({
  loomId,
  stoppageId: targetId,
  queued,
  ...sheet
}: RepairSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const form = useSaveForm(schema, { note: '', part: '', ...queued?.body }, (body) =>
    write({ kind: 'repair', loomId, targetId, body }).then(toastSaved).then(sheet.onClose),
  );

  return (
    <FormSheet glove {...sheet} title={t('repairs.repaired')} form={form}>
      <NoteField control={form.control} name="note" label={t('repairs.whatWasDone')} />
      <FormField control={form.control} name="part" label={t('repairs.part')} />
    </FormSheet>
  );
};
