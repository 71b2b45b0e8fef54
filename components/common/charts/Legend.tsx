import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';

import { Text } from '../Text';

interface LegendProps {
  entries: readonly { label: string; color: string; line?: boolean }[];
}

export const Legend = ({ entries }: LegendProps) => (
  <View style={styles.legend}>
    {entries.map(({ label, color, line }, index) => (
      <View key={index} accessible style={styles.entry}>
        <View style={[line ? styles.line : styles.swatch, { backgroundColor: color }]} />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  swatch: { width: sizes.swatch, height: sizes.swatch, borderRadius: radii.bar },
  line: { width: sizes.iconSmall, height: sizes.borderStrong },
  label: { flexGrow: 1, flexShrink: 1 },
});
