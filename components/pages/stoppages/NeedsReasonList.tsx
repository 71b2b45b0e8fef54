import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/layout/PagedList';
import { kindLook } from '@/components/pages/stopReasons/kinds';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { ReasonSheet } from './ReasonSheet';
import { useStoppagesInfiniteQuery } from './services/api';
import { useStoppageWords } from './useStoppageWords';

export const NeedsReasonList = () => {
  const { t } = useTranslation();
  const words = useStoppageWords();
  const query = useStoppagesInfiniteQuery({ unassigned: true });
  const queued = useAppSelector((state) => state.outbox);
  const [asked, setAsked] = useState<Stoppage | null>(null);
  // The list is not fetched again after each answer, so that rows do not move under a finger.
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
            subtitle={words.period(stoppage)}
            value={words.length(stoppage)}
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
          subtitle={joinFacts(asked.loomCode, words.period(asked))}
          onGiven={() => setAnsweredIds([...answeredIds, asked.id])}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
};
