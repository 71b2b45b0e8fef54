import { factorySchema } from '@weftwatch/domain/contracts/factory';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';

import { useEditFactoryMutation } from '../settings/services/api';

const schema = factorySchema.pick({ currency: true });

interface CurrencySheetProps {
  currency: string;
  onClose: () => void;
}

export const CurrencySheet = ({ currency, onClose }: CurrencySheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditFactoryMutation();
  const form = useSaveForm(schema, { currency }, (change) => edit(change).unwrap().then(onClose));

  return (
    <FormSheet title={t('earnings.currency')} form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="currency"
        label={t('earnings.currency')}
        hint={t('earnings.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
};
