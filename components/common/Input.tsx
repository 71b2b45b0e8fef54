import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { maxFontScales, palette, radii, spacing } from '@/constants/theme';

import { InsideSheet } from './InsideSheet';
import { useFieldBox } from './useFieldBox';

const NOTE_LINES = 3;

export interface InputProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor'
> {
  ref?: Ref<NativeTextInput>;
  invalid?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

/** The box under `TextField` and `SearchField`. */
export const Input = ({ invalid, multiline, ...inputProps }: InputProps) => {
  const box = useFieldBox(multiline ? NOTE_LINES : 1);
  // A sheet rises above the keyboard only for its own kind of input.
  const Control = useContext(InsideSheet) ? BottomSheetTextInput : NativeTextInput;

  return (
    <PaperTextInput
      mode="outlined"
      error={invalid}
      multiline={multiline}
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={maxFontScales.content}
      render={(controlProps: TextInputProps) => <Control {...controlProps} />}
      style={box}
      outlineStyle={styles.outline}
      contentStyle={multiline && styles.lines}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  outline: { borderRadius: radii.card },
  lines: { paddingTop: spacing.md, paddingBottom: spacing.md },
});
