import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { MyLoomsGrid } from '@/components/pages/myLooms/MyLoomsGrid';
import { useIsSharedDevice, useMember } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

export const MyLoomsScreen = () => {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const isShared = useIsSharedDevice();

  return (
    <LiveScreen
      title={t('myLooms.title')}
      subtitle={useMember()?.shownName}
      action={
        isShared && (
          <Button
            label={t('devices.switch')}
            icon="account-switch-outline"
            variant="secondary"
            onPress={() => device.switchOut()}
          />
        )
      }
      width="full"
      scroll={false}
    >
      <MyLoomsGrid />
    </LiveScreen>
  );
};
