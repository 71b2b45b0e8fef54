import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { describeAmount, describeShares } from '@/components/pages/production/countWords';
import { localName } from '@/locales';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';
import { describeDay, describeMetres, joinFacts } from '@/utils/words';

import { amountOf } from '../production/amounts';
import { CountSheet } from '../production/CountSheet';
import { useEntriesInfiniteQuery } from '../production/services/api';
import { correctIn, RecordList, voidBy } from './RecordList';

interface CountEntriesProps {
  loom: LoomView;
}

export const CountEntries = ({ loom }: CountEntriesProps) => {
  const { t } = useTranslation();
  const { timeOf } = useFactoryTime();
  const { canCorrect } = useAccess();
  const glove = !usePermission(canSupervise);

  return (
    <RecordList
      query={useEntriesInfiniteQuery({ loomId: loom.id })}
      describe={(entry) => ({
        icon: 'counter',
        title: entry.baseline ? t('production.baseline') : describeAmount({ picks: entry.picks }),
        subtitle: joinFacts(
          ['reading', 'panel'].includes(entry.enteredAs) && describeAmount(amountOf(entry)),
          `${localName(entry.shiftName)}, ${describeDay(entry.date)}`,
          timeOf(entry.at),
          describeShares(
            entry.shares.map(({ operator, picks }) => ({ name: operator?.name, picks })),
          ),
        ),
        value: describeMetres(entry.metres),
      })}
      correctionsOf={(entry) =>
        canCorrect(entry)
          ? [
              correctIn((onClose) => (
                <CountSheet loom={loom} glove={glove} original={entry} onClose={onClose} />
              )),
              voidBy({ kind: 'voidCount', loomId: loom.id, targetId: entry.id }),
            ]
          : []
      }
      empty={
        <EmptyState
          icon="counter"
          title={t('entries.noCounts')}
          message={t(loom.gatewayId ? 'entries.gatewayCounts' : 'entries.noCountsHint')}
        />
      }
    />
  );
};
