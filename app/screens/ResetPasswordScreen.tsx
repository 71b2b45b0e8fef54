import { resetSchema } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { toast } from '@/components/common/toast';
import { toastError } from '@/components/layout/toastError';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { newPasswordField } from '@/components/pages/signIn/fields';
import { FormScreen } from '@/components/pages/signIn/FormScreen';
import { askForResetCode, signInBy } from '@/components/pages/signIn/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/services/useRuntime';

export const ResetPasswordScreen = ({ route }: ScreenProps<'ResetPassword'>) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { email } = route.params;
  const form = useSaveForm(
    resetSchema,
    { email, code: '', password: '' },
    signInBy(account, 'POST /auth/reset'),
  );
  const sendAgain = () =>
    askForResetCode(account, email).then(() => toast.success(t('signIn.codeSent')), toastError);

  return (
    <FormScreen
      title={t('signIn.resetTitle')}
      intro={t('signIn.resetIntro', { email })}
      form={form}
      submitLabel={t('signIn.setPassword')}
    >
      <FormField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormField control={form.control} name="password" {...newPasswordField()} />
      <Button label={t('signIn.sendAgain')} variant="text" size="small" onPress={sendAgain} />
    </FormScreen>
  );
};
