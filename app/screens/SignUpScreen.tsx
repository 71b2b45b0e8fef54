import { signUpSchema } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { emailField, nameField, newPasswordField } from '@/components/pages/signIn/fields';
import { FormScreen } from '@/components/pages/signIn/FormScreen';
import { signInBy } from '@/components/pages/signIn/services/api';
import { useRuntime } from '@/services/useRuntime';

export const SignUpScreen = () => {
  const { t } = useTranslation();
  const form = useSaveForm(
    signUpSchema,
    { name: '', email: '', password: '' },
    signInBy(useRuntime().account, 'POST /auth/register'),
  );

  return (
    <FormScreen
      title={t('signIn.signUp')}
      intro={t('signIn.signUpIntro')}
      form={form}
      submitLabel={t('signIn.createAccount')}
    >
      <FormField control={form.control} name="name" {...nameField()} />
      <FormField control={form.control} name="email" {...emailField()} />
      <FormField
        control={form.control}
        name="password"
        {...newPasswordField()}
        label={t('signIn.password')}
      />
    </FormScreen>
  );
};
