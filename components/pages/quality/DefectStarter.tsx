import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { toastError } from '@/components/layout/toastError';

import { useSaveDefectTypeMutation } from './services/api';

export const DefectStarter = () => {
  const { t } = useTranslation();
  const [save] = useSaveDefectTypeMutation();
  const addAll = async () => {
    for (const label of Object.values(t('defectTypes.usual', { returnObjects: true })))
      await save({ label }).unwrap();
  };
  return (
    <Button
      label={t('defectTypes.addUsual')}
      variant="secondary"
      size="small"
      onPress={() => addAll().catch(toastError)}
    />
  );
};
