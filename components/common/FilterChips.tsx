import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { maxFontScales, palette, radii, sizes, typeScale } from '@/constants/theme';

import { ChipRow } from './ChipRow';
import type { Option, OptionValue } from './option';
import { Text } from './Text';

interface FilterChipsProps<Value> {
  /** What is being filtered, for screen readers. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export const FilterChips = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) => (
  <ChipRow label={label}>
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
  </ChipRow>
);

const styles = StyleSheet.create({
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
