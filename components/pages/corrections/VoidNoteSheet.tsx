import { voidSchema } from '@weftwatch/domain/contracts/corrections';
import { useTranslation } from 'react-i18next';

import { NoteField } from '@/components/common/NoteField';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';

const schema = voidSchema.pick({ note: true });

interface VoidNoteSheetProps {
  title: string;
  subtitle?: string;
  onVoid: (why: { note: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Nothing is voided without a note that says why. */
export const VoidNoteSheet = ({ onVoid, ...sheet }: VoidNoteSheetProps) => {
  const { t } = useTranslation();
  const form = useSaveForm(schema, { note: '' }, (why) => onVoid(why).then(sheet.onClose));

  return (
    <FormSheet {...sheet} form={form} saveLabel={t('entries.voidIt')}>
      <Text variant="small" tone="muted">
        {t('entries.voidHint')}
      </Text>
      <NoteField control={form.control} name="note" label={t('entries.why')} />
    </FormSheet>
  );
};
