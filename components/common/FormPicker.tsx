import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { FieldWords } from './Field';
import type { OptionValue } from './option';
import { PickerField } from './PickerField';
import type { PickerOption } from './PickerList';

interface FormPickerProps<Values extends FieldValues, Parsed> extends Omit<FieldWords, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  options: readonly PickerOption<OptionValue>[];
}

/** One choice among many, as a field of a form. */
export const FormPicker = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...fieldProps
}: FormPickerProps<Values, Parsed>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      {...fieldProps}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
};
