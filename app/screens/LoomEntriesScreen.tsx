import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common/Segments';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { Toolbar } from '@/components/layout/Toolbar';
import { CountEntries } from '@/components/pages/corrections/CountEntries';
import { StoppageEntries } from '@/components/pages/corrections/StoppageEntries';
import type { ScreenProps } from '@/constants/routes';
import { useLoom } from '@/services/floor/hooks';

export const LoomEntriesScreen = ({ route }: ScreenProps<'LoomEntries'>) => {
  const { t } = useTranslation();
  const { loomId } = route.params;
  const loom = useLoom(loomId);
  const [list, setList] = useState<'counts' | 'stoppages'>(
    loom?.gatewayId ? 'stoppages' : 'counts',
  );

  return (
    <LiveScreen title={t('entries.title')} subtitle={loom?.code} scroll={false}>
      <Toolbar>
        <Segments
          label={t('entries.title')}
          options={[
            { value: 'counts', label: t('entries.counts') },
            { value: 'stoppages', label: t('figures.stoppages') },
          ]}
          value={list}
          onChange={setList}
        />
      </Toolbar>
      {list === 'counts' ? <CountEntries loomId={loomId} /> : <StoppageEntries loomId={loomId} />}
    </LiveScreen>
  );
};
