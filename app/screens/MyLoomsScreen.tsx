import { useTranslation } from 'react-i18next';

import { LiveScreen } from '@/components/layout/LiveScreen';
import { MyLoomsGrid } from '@/components/pages/myLooms/MyLoomsGrid';
import { useMember } from '@/services/redux/hooks';

export const MyLoomsScreen = () => {
  const { t } = useTranslation();
  return (
    <LiveScreen title={t('myLooms.title')} subtitle={useMember()?.name} width="full" scroll={false}>
      <MyLoomsGrid />
    </LiveScreen>
  );
};
