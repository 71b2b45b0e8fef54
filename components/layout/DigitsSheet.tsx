import { useEffect, useReducer } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FieldNote } from '@/components/common/FieldNote';
import { Keypad } from '@/components/common/Keypad';
import { Readout } from '@/components/common/Readout';
import { failureOf } from '@/services/api/failure';

import { FormSheet } from './FormSheet';
import { useSaveForm } from './useSaveForm';

interface DigitsSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  saveLabel: string;
  /** The rule for the digits. */
  field: z.ZodType<string, string>;
  maxLength: number;
  /** How the digits so far are shown. */
  show: (digits: string) => string;
  onSave: (digits: string) => Promise<unknown>;
  onClose: () => void;
}

/** Takes a PIN or a code on the large keypad. After a refusal, it is empty for the next try. */
export const DigitsSheet = ({
  label,
  field,
  maxLength,
  show,
  onSave,
  ...sheet
}: DigitsSheetProps) => {
  const [refusals, countRefusal] = useReducer((count: number) => count + 1, 0);
  const form = useSaveForm(z.object({ digits: field }), { digits: '' }, ({ digits }) =>
    onSave(digits).catch((error: unknown) => {
      if (failureOf(error)?.code !== 'unreachable') countRefusal();
      throw error;
    }),
  );
  const { setValue } = form;
  useEffect(() => setValue('digits', ''), [refusals, setValue]);
  const { field: typed, fieldState } = useController({ control: form.control, name: 'digits' });

  const type = (digits: string) => {
    form.clearErrors();
    form.setValue('digits', digits);
  };

  return (
    <FormSheet glove {...sheet} form={{ ...form, isDirty: false }}>
      <Readout label={label} value={show(typed.value)} invalid={fieldState.invalid} />
      {fieldState.error && <FieldNote label={label} error={fieldState.error.message} />}
      <Keypad isCode value={typed.value} maxLength={maxLength} onChange={type} />
    </FormSheet>
  );
};
