import type { ProductionEntry } from '@weftwatch/domain/contracts/production';
import { canSupervise, canVoidCount } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/layout/PagedList';
import { describeAmount } from '@/components/pages/production/amounts';
import { CountSheet } from '@/components/pages/production/CountSheet';
import { useEntriesInfiniteQuery } from '@/components/pages/production/services/api';
import { useLoom } from '@/services/floor/hooks';
import { runKey } from '@/services/floor/runs';
import { selectRuns } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useMember, useNow } from '@/services/redux/hooks';
import { formatTenths } from '@/utils/numbers';
import { describeDay, joinFacts } from '@/utils/words';

import { EntryRow } from './EntryRow';
import { VoidSheet } from './VoidSheet';

interface CountEntriesProps {
  loomId: string;
}

export const CountEntries = ({ loomId }: CountEntriesProps) => {
  const { t } = useTranslation();
  const { timeOf, whenOf } = useFactoryTime();
  const query = useEntriesInfiniteQuery({ loomId });
  const loom = useLoom(loomId);
  const member = useMember();
  const now = useNow();
  const runs = useAppSelector(selectRuns);
  const [open, setOpen] = useState<{ entry: ProductionEntry; step: 'void' | 'replace' } | null>(
    null,
  );
  const close = () => setOpen(null);

  const mayVoid = (entry: ProductionEntry) => {
    if (!member) return false;
    const run = runs.find((other) => runKey(other) === runKey(entry));
    if (!run) return canSupervise(member);
    return canVoidCount(
      member,
      { enteredBy: entry.enteredBy?.userId ?? null, run },
      run.operatorPeriods[loomId] ?? [],
      now,
    );
  };

  const titleOf = ({ baseline, picks }: ProductionEntry) =>
    baseline ? t('production.baseline') : describeAmount({ picks });

  return (
    <>
      <PagedList
        query={query}
        renderRow={(entry) => (
          <EntryRow
            record={entry}
            icon="counter"
            title={titleOf(entry)}
            subtitle={joinFacts(
              entry.reading !== null && describeAmount({ reading: entry.reading }),
              `${entry.shiftName}, ${describeDay(entry.date)}`,
              timeOf(entry.at),
            )}
            value={t('units.metres', { value: formatTenths(entry.metres) })}
            onPress={mayVoid(entry) ? () => setOpen({ entry, step: 'void' }) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="counter"
            title={t('entries.noCounts')}
            message={t(loom?.gatewayId ? 'entries.gatewayCounts' : 'entries.noCountsHint')}
          />
        }
      />
      {open?.step === 'void' && (
        <VoidSheet
          kind="voidCount"
          record={open.entry}
          subtitle={joinFacts(titleOf(open.entry), whenOf(open.entry.at))}
          onReplace={() => setOpen({ ...open, step: 'replace' })}
          onClose={close}
        />
      )}
      {open?.step === 'replace' && loom && (
        <CountSheet loom={loom} run={open.entry} onClose={close} />
      )}
    </>
  );
};
