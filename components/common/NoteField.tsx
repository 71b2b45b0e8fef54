import { MAX_NOTE_LENGTH } from '@weftwatch/domain/limits';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from './FormField';

interface NoteFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | undefined>;
  label?: string;
}

export const NoteField = <Values extends FieldValues, Parsed>({
  label,
  ...field
}: NoteFieldProps<Values, Parsed>) => {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      counter
      label={label ?? t('common.optionalNote')}
      maxLength={MAX_NOTE_LENGTH}
    />
  );
};
