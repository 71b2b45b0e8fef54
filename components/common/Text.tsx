import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { maxFontScales, palette, tones, typeScale } from '@/constants/theme';

const textColors = {
  default: palette.text,
  muted: palette.muted,
  primary: palette.primary,
  inverse: palette.onPrimary,
  success: tones.success.text,
  warning: tones.warning.text,
  error: palette.destructive,
};

export type TextTone = keyof typeof textColors;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  /** For a colour that is chosen by data, such as a status. It overrides `tone`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export const Text = ({
  variant = 'body',
  tone = 'default',
  color = textColors[tone],
  align,
  style,
  ...textProps
}: TextProps) => (
  <PaperText
    maxFontSizeMultiplier={maxFontScales.content}
    style={[typeScale[variant], { color, textAlign: align }, style]}
    {...textProps}
  />
);
