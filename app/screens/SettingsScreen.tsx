import { useTranslation } from 'react-i18next';

import { LiveScreen } from '@/components/layout/LiveScreen';
import { SettingsMenu } from '@/components/pages/settings/SettingsMenu';
import { usePlan } from '@/services/redux/hooks';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <LiveScreen title={t('settings.title')} subtitle={usePlan()?.factory.name} width="wide">
      <SettingsMenu />
    </LiveScreen>
  );
};
