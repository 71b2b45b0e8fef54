import type { Member } from '@weftwatch/domain/contracts/members';
import { canSupervise } from '@weftwatch/domain/permissions';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { toastError } from '@/components/layout/toastError';
import { useRuntime } from '@/services/useRuntime';

import { changeProfile, useProfileQuery } from './services/api';
import { usePushPermission } from './usePushPermission';

interface NotificationSettingsProps {
  member: Member;
}

export const NotificationSettings = ({ member }: NotificationSettingsProps) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const isDenied = usePushPermission() === 'denied';
  const lacksRelay = useProfileQuery().data?.pushAvailable === false;

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('profile.notifications')}
          subtitle={t(
            canSupervise(member) ? 'profile.notificationsHint' : 'profile.notificationsOperator',
          )}
          value={member.pushEnabled}
          onChange={(pushEnabled) => void changeProfile(account, { pushEnabled }).catch(toastError)}
        />
      </ListGroup>
      {lacksRelay && <Notice message={t('profile.pushNotSetUp')} />}
      {isDenied && !lacksRelay && (
        <Notice
          tone="warning"
          title={t('profile.pushDenied')}
          message={t('profile.pushDeniedHint')}
          action={{
            label: t('profile.openSettings'),
            onPress: () => openSettings().catch(toastError),
          }}
        />
      )}
    </>
  );
};
