import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { RowContentProps } from './RowContent';
import { SwitchRow } from './SwitchRow';

interface FormSwitchProps<Values extends FieldValues, Parsed> extends Pick<
  RowContentProps,
  'title' | 'subtitle'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, boolean>;
}

export const FormSwitch = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...words
}: FormSwitchProps<Values, Parsed>) => {
  const { field } = useController({ control, name });
  return <SwitchRow {...words} value={field.value} onChange={field.onChange} />;
};
