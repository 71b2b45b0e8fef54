import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, spacing } from '@/constants/theme';
import { joinFacts } from '@/utils/words';

import { Text } from './Text';

interface ReadoutProps {
  /** Whose number it is. */
  title?: string;
  /** Shown after the label. */
  aside?: string;
  label: string;
  value: string;
  invalid?: boolean;
}

/** Shows what has been entered on a `Keypad`. */
export const Readout = ({ title, aside, label, value, invalid }: ReadoutProps) => (
  <View
    accessible
    aria-label={`${joinFacts(title, label)}: ${value}`}
    aria-live="polite"
    style={[styles.box, invalid && styles.invalid]}
  >
    <View style={styles.label}>
      {!!title && (
        <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.bar}>
          {title}
        </Text>
      )}
      <Text variant="small" tone="muted" maxFontSizeMultiplier={maxFontScales.bar}>
        {joinFacts(label, aside)}
      </Text>
    </View>
    <Text
      variant="figure"
      tone={value ? 'default' : 'muted'}
      maxFontSizeMultiplier={maxFontScales.bar}
    >
      {value || '–'}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.borderStrong,
    borderColor: palette.primary,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.destructive },
  label: { flex: 1 },
});
