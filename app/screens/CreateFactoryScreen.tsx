import type { NewFactory } from '@weftwatch/domain/contracts/factory';
import { SECOND } from '@weftwatch/domain/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SideBySide } from '@/components/common/SideBySide';
import { toastError } from '@/components/layout/toastError';
import { FactoryForm } from '@/components/pages/signIn/FactoryForm';
import { createFactory, useMembershipQuery } from '@/components/pages/signIn/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/services/useRuntime';

export const CreateFactoryScreen = ({ navigation }: ScreenProps<'CreateFactory'>) => {
  const { t } = useTranslation();
  const { account } = useRuntime();

  // They may have a factory without knowing: a manager brought them back, or a reply was lost.
  const {
    data: membership,
    fulfilledTimeStamp,
    refetch,
  } = useMembershipQuery(undefined, { pollingInterval: 10 * SECOND });
  const isMember = !!membership?.member;

  useEffect(() => {
    const { session } = account;
    if (isMember) session?.renew(session.tokens.accessToken).catch(toastError);
  }, [account, isMember, fulfilledTimeStamp]);

  const save = (factory: NewFactory) =>
    createFactory(account, factory).catch((error: unknown) => {
      void refetch();
      throw error;
    });

  return (
    <FactoryForm
      onSave={save}
      notice={
        membership?.removedFrom && (
          <Notice
            tone="warning"
            title={t('factory.removed', { name: membership.removedFrom })}
            message={t('factory.removedHint')}
            action={{ label: t('factory.checkAgain'), onPress: refetch }}
          />
        )
      }
    >
      <SideBySide>
        <Button
          label={t('signIn.haveInvite')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('AcceptInvite', { token: '' })}
        />
        <Button
          label={t('profile.signOut')}
          variant="text"
          size="small"
          onPress={() => account.signOut().catch(toastError)}
        />
      </SideBySide>
    </FactoryForm>
  );
};
