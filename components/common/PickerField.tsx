import { useState } from 'react';

import type { FieldWords } from './Field';
import { FieldButton } from './FieldButton';
import type { OptionValue } from './option';
import type { PickerOption } from './PickerList';
import { PickerSheet } from './PickerSheet';

interface PickerFieldProps<Value> extends FieldWords {
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

export const PickerField = <Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <FieldButton {...fieldProps} text={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
