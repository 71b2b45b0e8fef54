import { signInSchema } from '@weftwatch/domain/contracts/accounts';
import { Refusal } from '@weftwatch/domain/refusal';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { requestTo } from '@/services/api/requestTo';
import { selectWholeQueue } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { emailField, passwordField } from '../signIn/fields';

interface StopSharingSheetProps {
  onClose: () => void;
}

export const StopSharingSheet = ({ onClose }: StopSharingSheetProps) => {
  const { t } = useTranslation();
  const { account, device } = useRuntime();
  const isAnyWaiting = useAppSelector((state) => selectWholeQueue(state).waiting.length > 0);
  const form = useSaveForm(signInSchema, { email: '', password: '' }, async (details) => {
    if (isAnyWaiting) throw new Refusal('entries_waiting');
    await device.stopSharing(await account.http(requestTo('POST /auth/login', details)));
  });

  return (
    <FormSheet
      title={t('devices.stop')}
      subtitle={t('devices.stopHint')}
      form={form}
      saveLabel={t('signIn.title')}
      onClose={onClose}
    >
      <FormField control={form.control} name="email" {...emailField()} />
      <FormField control={form.control} name="password" {...passwordField()} />
    </FormSheet>
  );
};
