import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing, widths } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import type { Option, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

interface ChoiceGridProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly (Option<Value> & { icon?: IconName })[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

/** Large options for a gloved hand: two to a row, or one when the text is large. */
export const ChoiceGrid = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceGridProps<Value>) => {
  const minWidth = widths.choice * useFontScale();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const checked = option.value === value;
        const icon = checked ? 'check-circle' : option.icon;
        return (
          <Touchable
            key={String(option.value)}
            haptic
            role="radio"
            aria-label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.choice, checked && styles.checked, { minWidth }]}
          >
            <Text variant="bodyStrong" tone={checked ? 'primary' : 'default'} style={styles.label}>
              {option.label}
            </Text>
            <View style={styles.icon}>
              {icon && <Icon name={icon} color={checked ? palette.primary : palette.muted} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  choice: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.glove,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.borderStrong,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.tint },
  label: { flex: 1 },
  // Its room is kept, so that choosing an option never rewraps the grid under the finger.
  icon: { width: sizes.icon },
});
