import { xor } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '@/constants/theme';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TogglesProps<Value> {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any number of a few short choices, such as weekdays. */
export const Toggles = <Value extends string | number>({
  options,
  values,
  onChange,
}: TogglesProps<Value>) => (
  <View style={styles.row}>
    {options.map(({ value, label }) => {
      const checked = values.includes(value);
      return (
        <Touchable
          key={value}
          role="checkbox"
          aria-label={label}
          aria-checked={checked}
          onDark={checked}
          onPress={() => onChange(xor(values, [value]))}
          style={[styles.toggle, checked && styles.checked]}
        >
          <Text variant="smallStrong" tone={checked ? 'inverse' : 'muted'}>
            {label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.glove,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    backgroundColor: palette.page,
  },
  checked: { backgroundColor: palette.primary },
});
