import { useTranslation } from 'react-i18next';

import { LiveScreen } from '@/components/layout/LiveScreen';
import { FloorGrid } from '@/components/pages/floor/FloorGrid';
import { WallBoardSwitch } from '@/components/pages/floor/WallBoardSwitch';
import { usePlan } from '@/services/redux/hooks';

export const FloorScreen = () => {
  const { t } = useTranslation();
  return (
    <LiveScreen
      title={t('floor.title')}
      subtitle={usePlan()?.factory.name}
      action={<WallBoardSwitch />}
      width="full"
      scroll={false}
    >
      <FloorGrid />
    </LiveScreen>
  );
};
