import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { DateField } from './DateField';
import type { DateBounds } from './useCalendarProps';

interface FormDateProps<Values extends FieldValues, Parsed> extends DateBounds {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

export const FormDate = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...fieldProps
}: FormDateProps<Values, Parsed>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
};
