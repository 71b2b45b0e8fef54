import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { canSetReason, canSupervise } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/layout/PagedList';
import { ReasonSheet } from '@/components/pages/stoppages/ReasonSheet';
import { useStoppagesInfiniteQuery } from '@/components/pages/stoppages/services/api';
import { StartStoppageSheet } from '@/components/pages/stoppages/StartStoppageSheet';
import { useStoppageWords } from '@/components/pages/stoppages/useStoppageWords';
import { kindLook } from '@/components/pages/stopReasons/kinds';
import { useLoom } from '@/services/floor/hooks';
import { useAccess } from '@/services/floor/useAccess';
import { useMember, usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { EntryRow } from './EntryRow';
import { VoidSheet } from './VoidSheet';

const toReplace = ({ kind, note, reasonId, startAt, endAt }: Stoppage) => ({
  kind,
  note,
  reasonId: reasonId ?? undefined,
  at: startAt,
  endAt: endAt ?? undefined,
});

interface StoppageEntriesProps {
  loomId: string;
}

export const StoppageEntries = ({ loomId }: StoppageEntriesProps) => {
  const { t } = useTranslation();
  const words = useStoppageWords();
  const query = useStoppagesInfiniteQuery({ loomId });
  const loom = useLoom(loomId);
  const member = useMember();
  const isSupervisor = usePermission(canSupervise);
  const { canWrite } = useAccess();
  const [open, setOpen] = useState<{
    stoppage: Stoppage;
    step: 'reason' | 'void' | 'replace';
  } | null>(null);
  const close = () => setOpen(null);

  const mayOpen = (stoppage: Stoppage) =>
    isSupervisor || (member && loom && canWrite(loom) && canSetReason(member, stoppage));

  return (
    <>
      <PagedList
        query={query}
        renderRow={(stoppage) => (
          <EntryRow
            {...kindLook(stoppage.kind)}
            record={stoppage}
            title={stoppage.reasonLabel ?? t('stoppages.unassigned')}
            subtitle={joinFacts(words.period(stoppage), stoppage.note)}
            value={words.length(stoppage)}
            onPress={mayOpen(stoppage) ? () => setOpen({ stoppage, step: 'reason' }) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={t('entries.noStoppages')}
            message={t('entries.noStoppagesHint')}
          />
        }
      />
      {open?.step === 'reason' && (
        <ReasonSheet
          stoppage={open.stoppage}
          subtitle={words.period(open.stoppage)}
          footer={
            isSupervisor && (
              <Button
                label={t('outbox.kind.voidStoppage')}
                variant="caution"
                onPress={() => setOpen({ ...open, step: 'void' })}
              />
            )
          }
          onClose={close}
        />
      )}
      {open?.step === 'void' && (
        <VoidSheet
          kind="voidStoppage"
          record={open.stoppage}
          subtitle={words.period(open.stoppage)}
          onReplace={() => setOpen({ ...open, step: 'replace' })}
          onClose={close}
        />
      )}
      {open?.step === 'replace' && loom && (
        <StartStoppageSheet loom={loom} replaces={toReplace(open.stoppage)} onClose={close} />
      )}
    </>
  );
};
