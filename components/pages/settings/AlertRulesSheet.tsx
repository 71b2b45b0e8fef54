import { alertRulesSchema, type AlertRules } from '@weftwatch/domain/contracts/alerts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { typedWhole } from '@/utils/typedFields';

import { useEditAlertRulesMutation } from './services/api';

const schema = alertRulesSchema.extend({
  stopMinutes: typedWhole.pipe(alertRulesSchema.shape.stopMinutes),
  offlineMinutes: typedWhole.pipe(alertRulesSchema.shape.offlineMinutes),
});

interface AlertRulesSheetProps {
  rules: AlertRules;
  onClose: () => void;
}

export const AlertRulesSheet = ({ rules, onClose }: AlertRulesSheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditAlertRulesMutation();
  const form = useSaveForm(
    schema,
    {
      ...rules,
      stopMinutes: String(rules.stopMinutes),
      offlineMinutes: String(rules.offlineMinutes),
    },
    (_values, changed) => edit(changed).unwrap().then(onClose),
  );

  return (
    <FormSheet title={t('alertRules.title')} form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="stopMinutes"
        label={t('alertRules.stopMinutes')}
        inputMode="numeric"
      />
      <FormField
        control={form.control}
        name="offlineMinutes"
        label={t('alertRules.offlineMinutes')}
        inputMode="numeric"
      />
      <Controller
        control={form.control}
        name="breakdownImmediate"
        render={({ field }) => (
          <SwitchRow
            title={t('alertRules.breakdownImmediate')}
            subtitle={t('alertRules.breakdownHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
};
