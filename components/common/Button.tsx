import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, spacing, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress, type PressHandler } from './useSinglePress';

const variants = {
  primary: { fill: palette.primary, ink: palette.onPrimary, disabledFill: palette.track },
  secondary: { fill: palette.tintStrong, ink: palette.primary, disabledFill: palette.track },
  danger: { fill: palette.destructive, ink: palette.onPrimary, disabledFill: palette.track },
  caution: { fill: tones.error.tint, ink: tones.error.text, disabledFill: palette.track },
  go: { fill: tones.success.text, ink: palette.onPrimary, disabledFill: palette.track },
  text: { fill: palette.clear, ink: palette.link, disabledFill: palette.clear },
};

const contentSizes = {
  small: { text: 'smallStrong', icon: sizes.icon },
  main: { text: 'bodyStrong', icon: sizes.icon },
  glove: { text: 'title', icon: sizes.iconLarge },
} as const;

/** A button, as a card, notice or empty state is told to offer one. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: PressHandler;
}

interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  size?: keyof typeof contentSizes;
  disabled?: boolean;
  /** For when several buttons share a label: "Stop L01". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's own button cuts a long label off at one line. */
export const Button = ({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'main',
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const { press, busy } = useSinglePress(onPress);
  const colors = variants[variant];
  const ink = disabled ? palette.muted : colors.ink;
  const backgroundColor = disabled ? colors.disabledFill : colors.fill;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      haptic={size === 'glove'}
      onDark={ink === palette.onPrimary}
      onPress={press}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={contentSizes[size].icon} color={ink} />}
      <Text variant={contentSizes[size].text} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  small: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    borderRadius: radii.small,
    paddingHorizontal: spacing.md,
  },
  main: { minHeight: sizes.button, borderRadius: radii.card, paddingHorizontal: spacing.lg },
  glove: { minHeight: sizes.glove, borderRadius: radii.card, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
