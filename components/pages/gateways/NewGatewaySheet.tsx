import { newGatewaySchema } from '@weftwatch/domain/contracts/gateways';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';

import { CredentialSheet } from './CredentialSheet';
import { useAddGatewayMutation } from './services/api';

interface NewGatewaySheetProps {
  onChooseLooms: (gatewayId: string) => void;
  onClose: () => void;
}

export const NewGatewaySheet = ({ onChooseLooms, onClose }: NewGatewaySheetProps) => {
  const { t } = useTranslation();
  const [add, { data: created }] = useAddGatewayMutation();
  const form = useSaveForm(newGatewaySchema, { name: '' }, (input) => add(input).unwrap());

  if (created)
    return (
      <CredentialSheet
        gateway={created}
        onNext={() => onChooseLooms(created.id)}
        onClose={onClose}
      />
    );
  return (
    <FormSheet
      title={t('gateways.add')}
      form={form}
      saveLabel={t('gateways.create')}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('settings.name')}
        hint={t('gateways.nameHint')}
      />
    </FormSheet>
  );
};
