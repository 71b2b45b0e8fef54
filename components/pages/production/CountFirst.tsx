import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';

import { useLoomWords } from '../floor/useLoomWords';
import { CountSheet } from './CountSheet';

interface CountFirstProps {
  loomIds: string[];
  run: RunName;
  /** Why they should be counted now. */
  message: string;
}

/** Offers a count on each manual loom that is about to change hands, or to get a gateway. */
export const CountFirst = ({ loomIds, run, message }: CountFirstProps) => {
  const { t } = useTranslation();
  const { lastCounted } = useLoomWords();
  const [countingId, setCountingId] = useState<string | null>(null);
  const looms = useAppSelector(selectLooms).filter(
    ({ id, gatewayId }) => !gatewayId && loomIds.includes(id),
  );
  const counting = looms.find(({ id }) => id === countingId);
  if (looms.length === 0) return null;

  return (
    <>
      <Notice title={t('production.countFirst')} message={message} />
      <ListGroup>
        {looms.map((loom) => (
          <ListRow
            key={loom.id}
            icon="counter"
            title={loom.code}
            value={lastCounted(loom)}
            accessibilityLabel={`${t('production.title')}: ${loom.code}`}
            onPress={() => setCountingId(loom.id)}
          />
        ))}
      </ListGroup>
      {counting && <CountSheet loom={counting} run={run} onClose={() => setCountingId(null)} />}
    </>
  );
};
