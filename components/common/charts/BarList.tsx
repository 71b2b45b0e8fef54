import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { palette, sizes, spacing } from '@/constants/theme';

import { Text } from '../Text';

interface BarListProps {
  bars: readonly { label: string; value: number; detail?: string; color?: string }[];
  formatValue: (value: number) => string;
  /** The value of a full bar. By default, the largest. */
  max?: number;
  summary: string;
}

/** Every value is written beside its bar, so there is nothing to touch. */
export const BarList = ({ bars, formatValue, max, summary }: BarListProps) => {
  const full = max ?? Math.max(...bars.map(({ value }) => value));

  return (
    <View role="list" aria-label={summary} style={styles.list}>
      {bars.map(({ label, value, detail, color = palette.primary }, index) => (
        <View key={index} accessible role="listitem" style={styles.item}>
          <View style={styles.words}>
            <Text variant="small" style={styles.label}>
              {label}
              {!!detail && <Text variant="small" tone="muted">{` · ${detail}`}</Text>}
            </Text>
            <Text variant="smallStrong">{formatValue(value)}</Text>
          </View>
          <Svg width="100%" height={sizes.bar}>
            <Rect width="100%" height={sizes.bar} rx={sizes.bar / 2} fill={palette.page} />
            {value > 0 && (
              <Rect
                width={`${(value / full) * 100}%`}
                height={sizes.bar}
                rx={sizes.bar / 2}
                fill={color}
              />
            )}
          </Svg>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { gap: spacing.xs },
  words: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
