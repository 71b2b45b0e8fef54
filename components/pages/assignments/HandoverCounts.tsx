import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useLoomWords } from '@/components/pages/floor/useLoomWords';
import { CountSheet } from '@/components/pages/production/CountSheet';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';

interface HandoverCountsProps {
  loomIds: string[];
  run: RunName;
}

/** A manual loom is counted before it changes hands, or its picks so far would go to the newcomer. */
export const HandoverCounts = ({ loomIds, run }: HandoverCountsProps) => {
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
      <Notice
        tone="warning"
        title={t('assignments.countFirst')}
        message={t('assignments.countFirstHint')}
      />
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
