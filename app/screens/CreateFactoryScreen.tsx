import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SideBySide } from '@/components/common/SideBySide';
import { toastError } from '@/components/layout/toastError';
import { FactoryForm } from '@/components/pages/signIn/FactoryForm';
import { createFactory } from '@/components/pages/signIn/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/services/useRuntime';

export const CreateFactoryScreen = ({ navigation }: ScreenProps<'CreateFactory'>) => {
  const { t } = useTranslation();
  const { account } = useRuntime();

  return (
    <FactoryForm onSave={(factory) => createFactory(account, factory)}>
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
