import { newDefectTypeSchema, type DefectType } from '@weftwatch/domain/contracts/quality';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { RetireButton } from '@/components/pages/settings/RetireButton';
import { localName } from '@/locales';

import { useSaveDefectTypeMutation } from './services/api';

interface DefectTypeSheetProps {
  type?: DefectType;
  onClose: () => void;
}

export const DefectTypeSheet = ({ type, onClose }: DefectTypeSheetProps) => {
  const { t } = useTranslation();
  const [saveType] = useSaveDefectTypeMutation();
  const label = localName(type?.label ?? '');
  const form = useSaveForm(newDefectTypeSchema, { label }, (values, changed) =>
    saveType(type ? { id: type.id, ...changed } : values)
      .unwrap()
      .then(onClose),
  );

  return (
    <FormSheet title={label || t('defectTypes.add')} form={form} onClose={onClose}>
      <FormField control={form.control} name="label" label={t('settings.name')} />
      {type && (
        <RetireButton
          name={label}
          isRetired={!type.active}
          message={t('settings.retireChoice')}
          onChange={(retired) => form.submitWith({ active: !retired })}
        />
      )}
    </FormSheet>
  );
};
