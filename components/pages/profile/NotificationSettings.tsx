import type { Member, ProfileChange } from '@weftwatch/domain/contracts/members';
import { canRepair, canSupervise } from '@weftwatch/domain/permissions';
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

  const save = (change: ProfileChange) => void changeProfile(account, change).catch(toastError);

  return (
    <>
      <ListGroup>
        {canRepair(member) && (
          <SwitchRow
            icon="bell-outline"
            title={t('profile.notifications')}
            subtitle={t(
              canSupervise(member) ? 'profile.notificationsHint' : 'profile.notificationsFitter',
            )}
            value={member.pushEnabled}
            onChange={(pushEnabled) => save({ pushEnabled })}
          />
        )}
        {canSupervise(member) ? (
          <SwitchRow
            icon="text-box-outline"
            title={t('brief.title')}
            subtitle={t('profile.briefHint')}
            value={member.pushEnabled && member.briefPush}
            onChange={(briefPush) => save({ briefPush, ...(briefPush && { pushEnabled: true }) })}
          />
        ) : (
          <SwitchRow
            icon="bell-outline"
            title={t(member.fitter ? 'profile.longStops' : 'profile.notifications')}
            subtitle={t('profile.notificationsOperator')}
            value={member.pushEnabled && member.ownStopsPush}
            onChange={(ownStopsPush) =>
              save({ ownStopsPush, ...(ownStopsPush && { pushEnabled: true }) })
            }
          />
        )}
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
