import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import type { PickerOption } from './PickerList';
import { PickerSheet } from './PickerSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerChipProps<Value> {
  /** What is being chosen. */
  label: string;
  /** The one whose value is `null` lets everything through. */
  options: readonly PickerOption<Value | null>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter that takes little room: it shows what is chosen, and opens the list. */
export const PickerChip = <Value extends string>({ label, ...picker }: PickerChipProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const isOn = picker.value !== null;
  const color = isOn ? palette.onPrimary : palette.text;
  const text = picker.options.find(({ value }) => value === picker.value)?.label;

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onDark={isOn}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, isOn && styles.on]}
      >
        <Text variant="smallStrong" color={color} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={sizes.iconSmall} color={color} />
      </Touchable>
      {isOpen && <PickerSheet {...picker} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touch,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  on: { borderColor: palette.primary, backgroundColor: palette.primary },
  text: { flexShrink: 1 },
});
