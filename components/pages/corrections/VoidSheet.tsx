import { useTranslation } from 'react-i18next';

import { toastSaved } from '@/components/pages/outbox/toastSaved';
import type { Draft } from '@/services/outbox/writes';

import { useFloorWrite } from '../outbox/useFloorWrite';
import { VoidNoteSheet } from './VoidNoteSheet';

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
  return (
    <VoidNoteSheet
      title={t(`outbox.kind.${voiding.kind}`)}
      subtitle={subtitle}
      onVoid={(body) => write({ ...voiding, body }).then(toastSaved)}
      onClose={onClose}
    />
  );
};
