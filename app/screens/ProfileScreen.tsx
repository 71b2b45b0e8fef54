import { useNavigation } from '@react-navigation/native';
import { worksLooms } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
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
  const { navigate } = useNavigation();
  const plan = usePlan();
  const member = useMember();
  const isShared = useIsSharedDevice();
  if (!member) return null;

  return (
    <Screen title={t('profile.title')} subtitle={plan?.factory.name} banner={<ConnectionBanner />}>
      <Identity member={member} />
      {plan?.hasPieceRates && worksLooms(member) && (
        <ListGroup>
          <ListRow
            icon="cash-multiple"
            title={t('earnings.mine')}
            onPress={() => navigate('MyEarnings')}
          />
        </ListGroup>
      )}
      {!isShared && <NotificationSettings member={member} />}
      <ProfileMenu member={member} />
      {worksLooms(member) && <AccessHistory userId={member.userId} />}
    </Screen>
  );
};
