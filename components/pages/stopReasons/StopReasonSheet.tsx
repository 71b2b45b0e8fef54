import { optionalCode } from '@weftwatch/domain/contracts/fields';
import { stopReasonSchema, type StopReason } from '@weftwatch/domain/contracts/stopReasons';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { RetireButton } from '@/components/pages/settings/RetireButton';
import { localName } from '@/locales';
import { usePlan } from '@/services/redux/hooks';
import { toTyped } from '@/utils/numbers';
import { optionalMinutes } from '@/utils/typedFields';

import { kindOptions } from './kinds';
import { useSaveStopReasonMutation } from './services/api';

const schema = stopReasonSchema
  .pick({ label: true, kind: true })
  .extend({ code: optionalCode, stopMinutes: optionalMinutes });

interface StopReasonSheetProps {
  reason?: StopReason;
  onClose: () => void;
}

export const StopReasonSheet = ({ reason, onClose }: StopReasonSheetProps) => {
  const { t } = useTranslation();
  const [saveReason] = useSaveStopReasonMutation();
  const hasGateways = usePlan()?.hasGateways;
  const label = localName(reason?.label ?? '');
  const form = useSaveForm(
    schema,
    {
      label,
      kind: reason?.kind ?? 'stop',
      code: reason?.code ?? '',
      stopMinutes: toTyped(reason?.stopMinutes),
    },
    (values, changed) =>
      saveReason(reason ? { id: reason.id, ...changed } : values)
        .unwrap()
        .then(onClose),
  );

  return (
    <FormSheet title={label || t('stopReasons.add')} form={form} onClose={onClose}>
      <FormField control={form.control} name="label" label={t('settings.name')} />
      <FormChoice
        control={form.control}
        name="kind"
        label={t('stopReasons.usualKind')}
        options={kindOptions()}
      />
      <FormField
        control={form.control}
        name="stopMinutes"
        label={t('alertRules.stopMinutes')}
        hint={t('stopReasons.minutesHint')}
        inputMode="numeric"
      />
      {hasGateways && (
        <FormField
          control={form.control}
          name="code"
          label={t('stopReasons.code')}
          hint={t('stopReasons.codeHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {reason && (
        <RetireButton
          name={label}
          isRetired={!reason.active}
          message={t('settings.retireChoice')}
          onChange={(retired) => form.submitWith({ active: !retired })}
        />
      )}
    </FormSheet>
  );
};
