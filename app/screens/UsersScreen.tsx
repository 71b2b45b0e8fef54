import { useTranslation } from 'react-i18next';

import { SettingsList } from '@/components/pages/settings/SettingsList';
import { InviteSheet } from '@/components/pages/users/InviteSheet';
import { MemberSheet } from '@/components/pages/users/MemberSheet';
import { roleIcons } from '@/components/pages/users/roles';
import { usePeople } from '@/components/pages/users/usePeople';
import { tones } from '@/constants/theme';
import { useNow } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const UsersScreen = () => {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <SettingsList
      title={t('users.title')}
      icon="account-group-outline"
      addLabel={t('users.invite')}
      empty={{ title: t('users.empty'), message: t('users.emptyHint') }}
      query={usePeople()}
      describe={(person) => {
        const role = t(`users.role.${person.role}`);
        return 'userId' in person
          ? {
              icon: roleIcons[person.role],
              title: person.name,
              subtitle: joinFacts(role, person.email),
              outOfUse: !person.active && t('users.removed'),
            }
          : {
              icon: 'email-outline',
              iconTone: tones.warning,
              title: person.email,
              subtitle: joinFacts(
                role,
                t(
                  Date.parse(person.expiresAt) < now
                    ? 'users.expiredInvite'
                    : 'users.pendingInvite',
                ),
              ),
            };
      }}

      renderSheet={(person, onClose) =>
        person && 'userId' in person ? (
          <MemberSheet member={person} onClose={onClose} />
        ) : (
          <InviteSheet invite={person} onClose={onClose} />
        )
      }
    />
  );
};
