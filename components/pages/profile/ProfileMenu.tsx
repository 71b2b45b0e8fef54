import type { Member } from '@weftwatch/domain/contracts/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ConfirmAction } from '@/components/layout/ConfirmAction';
import { currentLanguage } from '@/services/language';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { languageNames, LanguageSheet } from './LanguageSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

interface ProfileMenuProps {
  member: Member;
}

export const ProfileMenu = ({ member }: ProfileMenuProps) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const unsent = useAppSelector((state) => state.outbox.length);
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
        <ListRow
          icon="lock-outline"
          title={t('profile.changePassword')}
          onPress={() => setSheet('password')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          destructive
          icon="logout"
          title={t('profile.signOut')}
          onPress={() => setSheet('signOut')}
        />
      </ListGroup>

      {sheet === 'name' && <NameSheet name={member.name} onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'signOut' && (
        <ConfirmAction
          destructive
          title={t('profile.signOutTitle')}
          message={
            unsent > 0 ? t('profile.signOutUnsent', { count: unsent }) : t('profile.signOutMessage')
          }
          confirmLabel={t('profile.signOut')}
          action={() => account.signOut()}
          onClose={close}
        />
      )}
    </>
  );
};
