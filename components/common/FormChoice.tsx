import type { ComponentType } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import type { Option, OptionValue } from './option';
import { Segments } from './Segments';

interface ChooserProps {
  label: string;
  options: readonly Option<OptionValue>[];
  value: OptionValue;
  onChange: (value: OptionValue) => void;
}

interface FormChoiceProps<Values extends FieldValues, Parsed> extends Pick<
  ChooserProps,
  'label' | 'options'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  hint?: string;
  /** `Segments`, unless a `ChoiceGrid` is wanted. */
  chooser?: ComponentType<ChooserProps>;
  onChosen?: (value: OptionValue) => void;
}

/** One choice among a few, as a field of a form. */
export const FormChoice = <Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  chooser: Chooser = Segments,
  onChosen,
  ...chooserProps
}: FormChoiceProps<Values, Parsed>) =>
  chooserProps.options.length > 0 && (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={chooserProps.label} hint={hint} error={fieldState.error?.message}>
          <Chooser
            {...chooserProps}
            value={field.value}
            onChange={(value) => {
              field.onChange(value);
              onChosen?.(value);
            }}
          />
        </Field>
      )}
    />
  );
