import type { Factory } from '@weftwatch/domain/contracts/factory';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { Pair } from '@/components/common/Pair';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { factoryFormSchema, factoryNameField, targetField } from '@/components/pages/signIn/fields';
import { toTyped } from '@/utils/numbers';

import { useEditFactoryMutation } from './services/api';

const schema = factoryFormSchema.omit({ timeZone: true });

interface FactorySheetProps {
  factory: Factory;
  onClose: () => void;
}

export const FactorySheet = ({ factory, onClose }: FactorySheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditFactoryMutation();
  const form = useSaveForm(
    schema,
    { name: factory.name, targetEfficiencyPct: toTyped(factory.targetEfficiencyPct) },
    (_values, changed) => edit(changed).unwrap().then(onClose),
  );

  return (
    <FormSheet title={t('factory.title')} form={form} onClose={onClose}>
      <FormField control={form.control} name="name" {...factoryNameField()} />
      <FormField control={form.control} name="targetEfficiencyPct" {...targetField()} />
      <Pair label={t('factory.timeZone')} value={factory.timeZone} />
    </FormSheet>
  );
};
