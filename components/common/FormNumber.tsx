import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { FieldNote } from './FieldNote';
import { Keypad } from './Keypad';
import { Readout } from './Readout';
import { TextField } from './TextField';

interface FormNumberProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** What to say under the number as it is typed. */
  hintFor: (typed: string) => string | undefined;
  decimal?: boolean;
  glove?: boolean;
}

/** A number typed on the phone's keyboard or, in gloves, on our own large keypad. */
export const FormNumber = <Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hintFor,
  decimal,
  glove,
}: FormNumberProps<Values, Parsed>) => {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  // A space holds the line open, so that the keys do not move when a hint appears.
  const words = { label, hint: hintFor(value) ?? '\u00a0', error: fieldState.error?.message };

  if (!glove)
    return (
      <TextField
        {...words}
        value={value}
        inputMode={decimal ? 'decimal' : 'numeric'}
        onChangeText={onChange}
      />
    );
  return (
    <>
      <Readout label={label} value={value} invalid={!!words.error} />
      <FieldNote {...words} />
      <Keypad value={value} decimal={decimal} onChange={onChange} />
    </>
  );
};
