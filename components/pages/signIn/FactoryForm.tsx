import type { NewFactory, TimeZone } from '@weftwatch/domain/contracts/factory';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormPicker } from '@/components/common/FormPicker';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { joinFacts } from '@/utils/words';

import { factoryFormSchema, factoryNameField, targetField } from './fields';
import { FormScreen } from './FormScreen';
import { useTimeZonesQuery } from './services/api';

const describeOffset = (minutes: number) => {
  const size = Math.abs(minutes);
  return `UTC${minutes < 0 ? '−' : '+'}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
};

const optionsFor = (zones: TimeZone[], phoneZone: string) => {
  const options = zones.map(({ id, offsetMinutes, otherNames }) => ({
    value: id,
    label: id.replace(/_/g, ' '),
    subtitle: joinFacts(describeOffset(offsetMinutes), otherNames.join(', ')),
  }));
  // A phone may know its zone by a former name, which the server takes too.
  return zones.some(({ id }) => id === phoneZone)
    ? options
    : [{ value: phoneZone, label: phoneZone }, ...options];
};

interface FactoryFormProps {
  onSave: (factory: NewFactory) => Promise<void>;
  /** Shown above the fields. */
  notice: ReactNode;
  children: ReactNode;
}

export const FactoryForm = ({ onSave, notice, children }: FactoryFormProps) => {
  const { t } = useTranslation();
  const zones = useTimeZonesQuery();
  const phoneZone = getCalendars()[0].timeZone ?? 'UTC';
  const form = useSaveForm(
    factoryFormSchema,
    { name: '', timeZone: phoneZone, targetEfficiencyPct: '85' },
    onSave,
  );

  return (
    <FormScreen
      title={t('factory.create')}
      intro={t('factory.intro')}
      form={form}
      submitLabel={t('factory.create')}
    >
      {notice}
      <FormField control={form.control} name="name" {...factoryNameField()} />
      <FormPicker
        control={form.control}
        name="timeZone"
        label={t('factory.timeZone')}
        hint={t('factory.timeZoneHint')}
        options={optionsFor(zones.data ?? [], phoneZone)}
      />
      <ErrorNotice error={zones.error} onRetry={zones.refetch} />
      <FormField control={form.control} name="targetEfficiencyPct" {...targetField()} />
      {children}
    </FormScreen>
  );
};
