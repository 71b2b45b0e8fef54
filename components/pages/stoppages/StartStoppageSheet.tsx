import { useTranslation } from 'react-i18next';

import type { LoomSheetProps } from '@/components/pages/outbox/loomSheetProps';
import { toastSaved, useFloorWrite } from '@/components/pages/outbox/useFloorWrite';

import { reopened, type EnteredStoppage } from './stoppageForm';
import { StoppageSheet } from './StoppageSheet';

interface StartStoppageSheetProps extends LoomSheetProps<'startStoppage'> {
  /** The voided stoppage that this one replaces. */
  replaces?: Partial<EnteredStoppage>;
}

export const StartStoppageSheet = ({
  loom,
  glove,
  refused,
  replaces,
  onClose,
}: StartStoppageSheetProps) => {
  const { t } = useTranslation();
  const write = useFloorWrite(refused);
  return (
    <StoppageSheet
      title={t('stoppages.start')}
      subtitle={loom.code}
      saveLabel={t('stoppages.confirm')}
      glove={glove}
      initial={replaces ?? reopened(refused)}
      onSave={({ at, ...body }) =>
        write({ kind: 'startStoppage', loomId: loom.id, body }, at).then(toastSaved).then(onClose)
      }
      onClose={onClose}
    />
  );
};
