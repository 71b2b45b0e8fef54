import { canManage, worksLooms } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { SheetButton } from '@/components/common/SheetButton';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { AddOperatorsSheet } from '@/components/pages/users/AddOperatorsSheet';
import { InviteSheet } from '@/components/pages/users/InviteSheet';
import { MemberSheet } from '@/components/pages/users/MemberSheet';
import { OperatorAccess } from '@/components/pages/users/OperatorAccess';
import { roleIcons } from '@/components/pages/users/roles';
import { isMember, usePeople, type MemberOrInvite } from '@/components/pages/users/usePeople';
import { tones } from '@/constants/theme';
import { useNow, usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const UsersScreen = () => {
  const { t } = useTranslation();
  const now = useNow();
  const isManager = usePermission(canManage);

  const renderSheet = (person: MemberOrInvite | undefined, onClose: () => void) => {
    if (!person) return <AddOperatorsSheet onClose={onClose} />;
    if (!isMember(person)) return <InviteSheet invite={person} onClose={onClose} />;
    return isManager ? (
      <MemberSheet member={person} onClose={onClose} />
    ) : (
      <Sheet title={person.shownName} onClose={onClose}>
        <OperatorAccess member={person} />
      </Sheet>
    );
  };

  return (
    <SettingsList
      title={t('users.title')}
      icon="account-group-outline"
      addLabel={t('users.addByName')}
      header={
        isManager && (
          <SheetButton
            label={t('users.invite')}
            icon="email-outline"
            renderSheet={(onClose) => <InviteSheet onClose={onClose} />}
          />
        )
      }
      mayOpen={(person) => isManager || (isMember(person) && worksLooms(person))}
      empty={{ title: t('users.empty'), message: t('users.emptyHint') }}
      query={usePeople()}
      describe={(person) => {
        const role = t(`users.role.${person.role}`);
        return isMember(person)
          ? {
              icon: roleIcons[person.role],
              title: person.shownName,
              subtitle: joinFacts(
                role,
                person.fitter && t('repairs.fitter'),
                person.email ?? t('users.numbered', { number: person.staffNumber }),
              ),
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

      renderSheet={renderSheet}
    />
  );
};
