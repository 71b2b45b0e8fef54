import type { Check } from '@weftwatch/domain/contracts/checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { PagedList } from '@/components/layout/PagedList';
import { CheckRow } from '@/components/pages/checks/CheckRow';
import { CheckSheet } from '@/components/pages/checks/CheckSheet';
import { useChecksInfiniteQuery } from '@/components/pages/checks/services/api';

export const ToCheckScreen = () => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Check | null>(null);

  return (
    <LiveScreen title={t('checks.title')} subtitle={t('checks.subtitle')} scroll={false}>
      <PagedList
        query={useChecksInfiniteQuery({})}
        renderRow={(check) => <CheckRow check={check} onPress={() => setOpened(check)} />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('checks.empty')}
            message={t('checks.emptyHint')}
          />
        }
      />
      {opened && <CheckSheet check={opened} onClose={() => setOpened(null)} />}
    </LiveScreen>
  );
};
