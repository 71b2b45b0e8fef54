import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, shadows, sizes, spacing } from '@/constants/theme';

import type { Option, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  glove?: boolean;
}

/** Two to four choices side by side. Unlike Paper's segmented buttons, their labels wrap. */
export const Segments = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  glove,
}: SegmentsProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    <View style={styles.track} />
    {options.map((option) => {
      const checked = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={checked}
          onPress={() => onChange(option.value)}
          haptic={glove}
          style={[styles.target, glove && styles.glove]}
        >
          <View style={[styles.segment, checked && styles.checked]}>
            <Text
              variant="smallStrong"
              tone={checked ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  glove: { minHeight: sizes.glove },
  group: { flexDirection: 'row', minHeight: sizes.touch },
  // The track is drawn a little slimmer than the targets that lie over it.
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: (sizes.touch - sizes.segments) / 2,
    borderRadius: radii.small,
    backgroundColor: palette.track,
  },
  target: {
    flex: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.small,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small - spacing.xxs,
  },
  checked: { backgroundColor: palette.surface, boxShadow: shadows.card },
});
