import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { maxFontScales, palette, radii, sizes, spacing, typeScale } from '@/constants/theme';

import type { Option, OptionValue } from './option';
import { Text } from './Text';

interface FilterChipsProps<Value> {
  /** What is being filtered, for screen readers. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Place it inside the usual gutter: it scrolls out through it, to the edges of the screen. */
export const FilterChips = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) => (
  <ScrollView
    horizontal
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.chips}
  >
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Chip
          key={String(option.value)}
          selected={selected}
          showSelectedCheck={false}
          selectedColor={selected ? palette.onPrimary : palette.text}
          maxFontSizeMultiplier={maxFontScales.content}
          onPress={() => onChange(option.value)}
          style={[styles.chip, selected && styles.selected]}
          textStyle={styles.label}
        >
          {option.label}
          {option.count !== undefined && (
            <Text
              variant="small"
              tone={selected ? 'inverse' : 'muted'}
            >{`\u2002${option.count}`}</Text>
          )}
        </Chip>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  // Paper sizes a chip's target by its label.
  label: { marginVertical: (sizes.touch - typeScale.smallStrong.lineHeight) / 2 },
});
