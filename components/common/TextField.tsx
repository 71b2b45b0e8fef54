import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { Field, type FieldWords } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldWords, Omit<InputProps, 'left' | 'right' | 'invalid'> {
  /** Hides the text, and offers a button that shows it. */
  password?: boolean;
  /** Shows how much of `maxLength` is used. */
  counter?: boolean;
}

export const TextField = ({
  label,
  hint,
  error,
  password,
  counter,
  ...inputProps
}: TextFieldProps) => {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const { value = '', maxLength } = inputProps;

  const passwordProps: InputProps = {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    right: (
      <TextInput.Icon
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        accessibilityLabel={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
        forceTextInputFocus={false}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={counter && maxLength ? `${value.length}/${maxLength}` : undefined}
    >
      <Input
        accessibilityLabel={label}
        accessibilityHint={hint}
        invalid={!!error}
        {...(password && passwordProps)}
        {...inputProps}
      />
    </Field>
  );
};
