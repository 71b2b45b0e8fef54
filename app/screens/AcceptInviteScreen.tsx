import { acceptInviteSchema } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { nameField, newPasswordField } from '@/components/pages/signIn/fields';
import { FormScreen } from '@/components/pages/signIn/FormScreen';
import { signInBy } from '@/components/pages/signIn/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/services/useRuntime';

export const AcceptInviteScreen = ({ route }: ScreenProps<'AcceptInvite'>) => {
  const { t } = useTranslation();
  const form = useSaveForm(
    acceptInviteSchema,
    { ...route.params, name: '', password: '' },
    signInBy(useRuntime().account, 'POST /auth/accept-invite'),
  );

  return (
    <FormScreen
      title={t('signIn.inviteTitle')}
      intro={t('signIn.inviteIntro')}
      form={form}
      submitLabel={t('signIn.join')}
    >
      <FormField
        control={form.control}
        name="token"
        label={t('signIn.token')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={form.control} name="name" {...nameField()} />
      <FormField control={form.control} name="password" {...newPasswordField()} />
    </FormScreen>
  );
};
