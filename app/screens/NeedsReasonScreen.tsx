import { useTranslation } from 'react-i18next';

import { LiveScreen } from '@/components/layout/LiveScreen';
import { NeedsReasonList } from '@/components/pages/stoppages/NeedsReasonList';

export const NeedsReasonScreen = () => {
  const { t } = useTranslation();
  return (
    <LiveScreen
      title={t('stoppages.needsReason')}
      subtitle={t('stoppages.longestFirst')}
      scroll={false}
    >
      <NeedsReasonList />
    </LiveScreen>
  );
};
