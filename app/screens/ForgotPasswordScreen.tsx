import { forgotSchema } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { emailField } from '@/components/pages/signIn/fields';
import { FormScreen } from '@/components/pages/signIn/FormScreen';
import { askForResetCode } from '@/components/pages/signIn/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/services/useRuntime';

export const ForgotPasswordScreen = ({ navigation, route }: ScreenProps<'ForgotPassword'>) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const form = useSaveForm(forgotSchema, route.params, async ({ email }) => {
    await askForResetCode(account, email);
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <FormScreen
      title={t('signIn.forgotTitle')}
      intro={t('signIn.forgotIntro')}
      form={form}
      submitLabel={t('signIn.sendCode')}
    >
      <FormField control={form.control} name="email" {...emailField()} />
    </FormScreen>
  );
};
