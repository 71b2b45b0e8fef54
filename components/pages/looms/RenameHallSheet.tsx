import { hallChangeSchema } from '@weftwatch/domain/contracts/looms';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/common/ChoiceGrid';
import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';

import { useRenameHallMutation } from './services/api';

interface RenameHallSheetProps {
  halls: string[];
  onClose: () => void;
}

export const RenameHallSheet = ({ halls, onClose }: RenameHallSheetProps) => {
  const { t } = useTranslation();
  const [rename] = useRenameHallMutation();
  const form = useSaveForm(hallChangeSchema, { hall: halls[0], name: '' }, (change) =>
    rename(change).unwrap().then(onClose),
  );

  return (
    <FormSheet title={t('looms.renameHall')} form={form} onClose={onClose}>
      <FormChoice
        control={form.control}
        name="hall"
        label={t('looms.hall')}
        chooser={ChoiceGrid}
        options={halls.map((hall) => ({ value: hall, label: hall }))}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('looms.newName')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
};
