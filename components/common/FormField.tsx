import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Parsed>;
  /** A field that holds text. The form's schema turns typed numbers into numbers. */
  name: FieldPathByValue<Values, string | undefined>;
}

export const FormField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Parsed>) => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        {...fieldProps}
        ref={field.ref}
        value={field.value ?? ''}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    )}
  />
);
