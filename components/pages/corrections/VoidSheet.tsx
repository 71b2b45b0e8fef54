import { voidSchema } from '@weftwatch/domain/contracts/corrections';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NoteField } from '@/components/common/NoteField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';

const schema = voidSchema.pick({ note: true }).extend({ replace: z.boolean() });

interface VoidSheetProps {
  kind: 'voidCount' | 'voidStoppage';
  record: { id: string; loomId: string };
  subtitle: string;
  onReplace: () => void;
  onClose: () => void;
}

export const VoidSheet = ({ kind, record, subtitle, onReplace, onClose }: VoidSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite();
  const form = useSaveForm(schema, { note: '', replace: false }, async ({ note, replace }) => {
    toastSaved(await write({ kind, loomId: record.loomId, targetId: record.id, body: { note } }));
    (replace ? onReplace : onClose)();
  });

  return (
    <FormSheet
      title={t(`outbox.kind.${kind}`)}
      subtitle={subtitle}
      form={form}
      saveLabel={t('entries.void')}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t('entries.voidHint')}
      </Text>
      <NoteField control={form.control} name="note" label={t('entries.why')} />
      <Controller
        control={form.control}
        name="replace"
        render={({ field }) => (
          <SwitchRow title={t('entries.replace')} value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
};
