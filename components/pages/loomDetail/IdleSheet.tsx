import { useTranslation } from 'react-i18next';

import { ConfirmAction } from '@/components/layout/ConfirmAction';
import type { LoomSheetProps } from '@/components/pages/outbox/loomSheetProps';
import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';

export const IdleSheet = ({ loom, glove, onClose }: LoomSheetProps<'status'>) => {
  const { t } = useTranslation();
  const write = useFloorWrite();
  return (
    <ConfirmAction
      glove={glove}
      title={t('loom.idleTitle', { code: loom.code })}
      message={t('loom.idleMessage')}
      confirmLabel={t('loom.idleConfirm')}
      action={() => write({ kind: 'status', loomId: loom.id, body: { status: 'idle' } })}
      onClose={onClose}
    />
  );
};
