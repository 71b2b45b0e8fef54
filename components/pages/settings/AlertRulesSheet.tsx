import { alertRulesSchema, type AlertRules } from '@weftwatch/domain/contracts/alerts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSwitch } from '@/components/common/FormSwitch';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { usePlan } from '@/services/redux/hooks';
import { toTyped } from '@/utils/numbers';
import { optionalMinutes, typedWhole } from '@/utils/typedFields';

import { useEditAlertRulesMutation } from './services/api';

const schema = alertRulesSchema.extend({
  stopMinutes: typedWhole.pipe(alertRulesSchema.shape.stopMinutes),
  offlineMinutes: typedWhole.pipe(alertRulesSchema.shape.offlineMinutes),
  escalateMinutes: optionalMinutes,
});

interface AlertRulesSheetProps {
  rules: AlertRules;
  onClose: () => void;
}

export const AlertRulesSheet = ({ rules, onClose }: AlertRulesSheetProps) => {
  const { t } = useTranslation();
  const hasGateways = usePlan()?.hasGateways;
  const [edit] = useEditAlertRulesMutation();
  const form = useSaveForm(
    schema,
    {
      ...rules,
      stopMinutes: String(rules.stopMinutes),
      offlineMinutes: String(rules.offlineMinutes),
      escalateMinutes: toTyped(rules.escalateMinutes),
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
      {hasGateways && (
        <FormField
          control={form.control}
          name="offlineMinutes"
          label={t('alertRules.offlineMinutes')}
          inputMode="numeric"
        />
      )}
      <FormSwitch
        control={form.control}
        name="breakdownImmediate"
        title={t('alertRules.breakdownImmediate')}
        subtitle={t('alertRules.breakdownHint')}
      />
      <FormField
        control={form.control}
        name="escalateMinutes"
        label={t('alertRules.escalateMinutes')}
        hint={t('alertRules.escalateHint')}
        inputMode="numeric"
      />
    </FormSheet>
  );
};
