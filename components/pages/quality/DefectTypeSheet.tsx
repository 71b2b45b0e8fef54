import {
  newDefectTypeSchema,
  type DefectType,
  type DefectTypeChange,
} from '@weftwatch/domain/contracts/quality';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { RetireButton } from '@/components/pages/settings/RetireButton';

import { useSaveDefectTypeMutation } from './services/api';

interface DefectTypeSheetProps {
  type?: DefectType;
  onClose: () => void;
}

export const DefectTypeSheet = ({ type, onClose }: DefectTypeSheetProps) => {
  const { t } = useTranslation();
  const [saveType] = useSaveDefectTypeMutation();
  const save = (change: DefectTypeChange) =>
    saveType({ id: type?.id, ...change })
      .unwrap()
      .then(onClose);
  const form = useSaveForm(newDefectTypeSchema, { label: type?.label ?? '' }, save);

  return (
    <FormSheet title={type?.label ?? t('defectTypes.add')} form={form} onClose={onClose}>
      <FormField control={form.control} name="label" label={t('settings.name')} />
      {type && (
        <RetireButton
          name={type.label}
          isRetired={!type.active}
          message={t('settings.retireChoice')}
          onChange={(retired) => save({ active: !retired })}
        />
      )}
    </FormSheet>
  );
};
