import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common/Segments';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { Toolbar } from '@/components/layout/Toolbar';
import { ActiveAlerts } from '@/components/pages/alerts/ActiveAlerts';
import { ResolvedAlerts } from '@/components/pages/alerts/ResolvedAlerts';
import { usePlan } from '@/services/redux/hooks';

export const AlertsScreen = () => {
  const { t } = useTranslation();
  const [list, setList] = useState<'active' | 'resolved'>('active');

  return (
    <LiveScreen title={t('alerts.title')} subtitle={usePlan()?.factory.name} scroll={false}>
      <Toolbar>
        <Segments
          label={t('alerts.title')}
          options={[
            { value: 'active', label: t('alerts.active') },
            { value: 'resolved', label: t('alerts.state.resolved') },
          ]}
          value={list}
          onChange={setList}
        />
      </Toolbar>
      {list === 'active' ? <ActiveAlerts /> : <ResolvedAlerts />}
    </LiveScreen>
  );
};
