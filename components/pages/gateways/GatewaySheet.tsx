import { newGatewaySchema, type Gateway } from '@weftwatch/domain/contracts/gateways';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';

import { DestructiveButton } from '../settings/DestructiveButton';
import { useEditGatewayMutation } from './services/api';

interface GatewaySheetProps {
  gateway: Gateway;
  onClose: () => void;
}

export const GatewaySheet = ({ gateway: { id, name }, onClose }: GatewaySheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditGatewayMutation();
  const form = useSaveForm(newGatewaySchema, { name }, (_values, changed) =>
    edit({ id, ...changed })
      .unwrap()
      .then(onClose),
  );

  return (
    <FormSheet title={name} form={form} onClose={onClose}>
      <FormField control={form.control} name="name" label={t('settings.name')} />
      <DestructiveButton
        label={t('gateways.revoke')}
        question={t('gateways.revokeTitle', { name })}
        message={t('gateways.revokeMessage')}
        action={() => form.submitWith({ revoked: true })}
      />
    </FormSheet>
  );
};
