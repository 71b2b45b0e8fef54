import { worksLooms } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/layout/ConnectionBanner';
import { Screen } from '@/components/layout/Screen';
import { Identity } from '@/components/pages/profile/Identity';
import { NotificationSettings } from '@/components/pages/profile/NotificationSettings';
import { ProfileMenu } from '@/components/pages/profile/ProfileMenu';
import { AccessHistory } from '@/components/pages/users/AccessHistory';
import { useIsSharedDevice, useMember, usePlan } from '@/services/redux/hooks';

/** It does not wait for the floor, so that signing out is always possible. */
export const ProfileScreen = () => {
  const { t } = useTranslation();
  const factoryName = usePlan()?.factory.name;
  const member = useMember();
  const isShared = useIsSharedDevice();
  if (!member) return null;

  return (
    <Screen title={t('profile.title')} subtitle={factoryName} banner={<ConnectionBanner />}>
      <Identity member={member} />
      {!isShared && <NotificationSettings member={member} />}
      <ProfileMenu member={member} />
      {worksLooms(member) && <AccessHistory userId={member.userId} />}
    </Screen>
  );
};
