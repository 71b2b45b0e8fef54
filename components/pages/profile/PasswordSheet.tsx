import { passwordChangeSchema } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { toast } from '@/components/common/toast';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { newPasswordField, passwordField } from '@/components/pages/signIn/fields';
import { useRuntime } from '@/services/useRuntime';

import { changePassword } from './services/api';

interface PasswordSheetProps {
  onClose: () => void;
}

export const PasswordSheet = ({ onClose }: PasswordSheetProps) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const form = useSaveForm(
    passwordChangeSchema,
    { currentPassword: '', password: '' },
    async (change) => {
      await changePassword(account, change);
      toast.success(t('profile.passwordChanged'));
      onClose();
    },
  );

  return (
    <FormSheet
      title={t('profile.changePassword')}
      subtitle={t('profile.changePasswordHint')}
      form={form}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="currentPassword"
        {...passwordField()}
        label={t('profile.currentPassword')}
      />
      <FormField control={form.control} name="password" {...newPasswordField()} />
    </FormSheet>
  );
};
