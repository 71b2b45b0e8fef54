import type { Member } from '@weftwatch/domain/contracts/members';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ConfirmAction } from '@/components/layout/ConfirmAction';
import { currentLanguage } from '@/services/language';
import { useIsSharedDevice } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { useUnsentByAuthor } from '../outbox/useUnsentByAuthor';
import { languageNames, LanguageSheet } from './LanguageSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

interface ProfileMenuProps {
  member: Member;
}

export const ProfileMenu = ({ member }: ProfileMenuProps) => {
  const { t } = useTranslation();
  const { account, device } = useRuntime();
  const isShared = useIsSharedDevice();
  const unsent = useUnsentByAuthor()[member.userId];
  const [sheet, setSheet] = useState<'name' | 'language' | 'password' | 'signOut' | null>(null);
  const close = () => setSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('profile.language')}
          value={languageNames[currentLanguage()]}
          onPress={() => setSheet('language')}
        />
        <ListRow
          icon="account-edit-outline"
          title={t('profile.changeName')}
          onPress={() => setSheet('name')}
        />
        {member.email && !isShared && (
          <ListRow
            icon="lock-outline"
            title={t('profile.changePassword')}
            onPress={() => setSheet('password')}
          />
        )}
      </ListGroup>
      <ListGroup>
        {isShared ? (
          <ListRow
            icon="account-switch-outline"
            title={t('devices.switch')}
            onPress={() => void device.switchOut()}
          />
        ) : (
          <ListRow
            destructive
            icon="logout"
            title={t('profile.signOut')}
            onPress={() => setSheet('signOut')}
          />
        )}
      </ListGroup>

      {sheet === 'name' && <NameSheet name={member.name} onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'signOut' && (
        <ConfirmAction
          destructive
          title={t('profile.signOutTitle')}
          message={compact([
            unsent &&
              `${unsent.summary}. ${t(unsent.needsAuthor ? 'outbox.needsAuthor' : 'outbox.sentInTheirName')}`,
            t(member.email ? 'profile.signOutMessage' : 'profile.signOutNeedsCode'),
          ]).join('\n\n')}
          confirmLabel={t('profile.signOut')}
          action={() => account.signOut()}
          onClose={close}
        />
      )}
    </>
  );
};
