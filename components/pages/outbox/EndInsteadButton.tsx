import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { toastError } from '@/components/layout/toastError';
import { useLoom } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import type { WriteOf } from '@/services/outbox/writes';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

interface EndInsteadButtonProps {
  refused: WriteOf<'startStoppage'>;
  onDone: () => void;
}

/** When someone else logged a stop first, this phone may still be the only one that saw it end. */
export const EndInsteadButton = ({ refused, onDone }: EndInsteadButtonProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const runtime = useRuntime();
  const loom = useLoom(refused.loomId);
  const end = useAppSelector(({ outbox }) =>
    outbox.find(({ kind, targetId }) => kind === 'endStoppage' && targetId === refused.id),
  );
  const targetId = loom?.openStoppageId;
  if (!end || !targetId || Date.parse(loom.statusSince) > Date.parse(refused.at)) return null;

  const endTheirs = async () => {
    await runtime.outbox.put({ ...end, targetId });
    await runtime.outbox.discard(refused.id);
  };

  return (
    <Button
      label={t('outbox.endInstead', { time: whenOf(end.at) })}
      variant="go"
      onPress={() => endTheirs().then(onDone, toastError)}
    />
  );
};
