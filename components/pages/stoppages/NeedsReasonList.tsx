import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/layout/PagedList';
import { kindLook } from '@/components/pages/stopReasons/kinds';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { describeLength, joinFacts } from '@/utils/words';

import { ReasonSheet } from './ReasonSheet';
import { useStoppagesInfiniteQuery } from './services/api';

export const NeedsReasonList = () => {
  const { t } = useTranslation();
  const { periodOf } = useFactoryTime();
  const now = useNow();
  const query = useStoppagesInfiniteQuery({ unassigned: true });
  const queued = useAppSelector((state) => state.outbox);
  const [asked, setAsked] = useState<Stoppage | null>(null);
  // An answered row leaves at once, without waiting for the list to be fetched again.
  const [answeredIds, setAnsweredIds] = useState(() => queued.map((write) => write.targetId));

  return (
    <>
      <PagedList
        query={query}
        isShown={({ id }) => !answeredIds.includes(id)}
        renderRow={(stoppage) => (
          <ListRow
            {...kindLook(stoppage.kind)}
            title={stoppage.loomCode}
            subtitle={periodOf(stoppage)}
            value={describeLength(stoppage, now)}
            onPress={() => setAsked(stoppage)}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={t('stoppages.allExplained')}
            message={t('stoppages.allExplainedHint')}
          />
        }
      />
      {asked && (
        <ReasonSheet
          stoppage={asked}
          subtitle={joinFacts(asked.loomCode, periodOf(asked))}
          onGiven={() => setAnsweredIds([...answeredIds, asked.id])}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
};
