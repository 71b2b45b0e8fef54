import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldWords } from './Field';
import type { Option } from './option';
import { Toggles } from './Toggles';

interface FormTogglesProps<Values extends FieldValues, Parsed> extends Omit<FieldWords, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  options: readonly Option<string | number>[];
}

/** Any number of a few choices, as a field of a form. */
export const FormToggles = <Values extends FieldValues, Parsed>({
  control,
  name,
  options,
  ...words
}: FormTogglesProps<Values, Parsed>) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field {...words} error={fieldState.error?.message}>
      <Toggles options={options} values={field.value} onChange={field.onChange} />
    </Field>
  );
};
