import { voidSchema } from '@weftwatch/domain/contracts/corrections';
import { useTranslation } from 'react-i18next';

import { NoteField } from '@/components/common/NoteField';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import type { Draft } from '@/services/outbox/writes';

import { toastSaved, useFloorWrite } from '../outbox/useFloorWrite';

const schema = voidSchema.pick({ note: true });

type WithoutBody<Write> = Write extends Draft ? Omit<Write, 'body'> : never;

/** The write that voids a record, before it has its note. */
export type Voiding = WithoutBody<Extract<Draft, { kind: `void${string}` }>>;

interface VoidSheetProps {
  voiding: Voiding;
  subtitle: string;
  onClose: () => void;
}

export const VoidSheet = ({ voiding, subtitle, onClose }: VoidSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite();
  const form = useSaveForm(schema, { note: '' }, (body) =>
    write({ ...voiding, body })
      .then(toastSaved)
      .then(onClose),
  );

  return (
    <FormSheet
      title={t(`outbox.kind.${voiding.kind}`)}
      subtitle={subtitle}
      form={form}
      saveLabel={t('entries.voidIt')}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t('entries.voidHint')}
      </Text>
      <NoteField control={form.control} name="note" label={t('entries.why')} />
    </FormSheet>
  );
};
