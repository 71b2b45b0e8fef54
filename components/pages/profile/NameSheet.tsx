import { signUpSchema } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { nameField } from '@/components/pages/signIn/fields';
import { useRuntime } from '@/services/useRuntime';

import { changeProfile } from './services/api';

const schema = signUpSchema.pick({ name: true });

interface NameSheetProps {
  name: string;
  onClose: () => void;
}

export const NameSheet = ({ name, onClose }: NameSheetProps) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const form = useSaveForm(schema, { name }, (change) =>
    changeProfile(account, change).then(onClose),
  );
  return (
    <FormSheet title={t('profile.changeName')} form={form} onClose={onClose}>
      <FormField control={form.control} name="name" {...nameField()} />
    </FormSheet>
  );
};
