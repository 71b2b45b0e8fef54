import { name } from '@weftwatch/domain/contracts/fields';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';

import { DestructiveButton } from './DestructiveButton';

const schema = z.object({ name });

interface RevocableSheetProps {
  name: string;
  /** What revoking it means. */
  message: string;
  onSave: (change: { name?: string; revoked?: boolean }) => Promise<unknown>;
  onClose: () => void;
}

/** Renames or revokes something that has a credential: a gateway, or a shared device. */
export const RevocableSheet = ({ message, onSave, onClose, ...named }: RevocableSheetProps) => {
  const { t } = useTranslation();
  const form = useSaveForm(schema, named, (_values, changed) => onSave(changed).then(onClose));

  return (
    <FormSheet title={named.name} form={form} onClose={onClose}>
      <FormField control={form.control} name="name" label={t('settings.name')} />
      <DestructiveButton
        label={t('gateways.revoke')}
        question={t('gateways.revokeTitle', named)}
        message={message}
        action={() => form.submitWith({ revoked: true })}
      />
    </FormSheet>
  );
};
