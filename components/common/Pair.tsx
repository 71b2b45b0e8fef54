import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text, type TextTone } from './Text';

interface PairProps {
  label: string;
  value: string;
  tone?: TextTone;
}

/** A label and its value on one line. A value that does not fit drops below the label. */
export const Pair = ({ label, value, tone }: PairProps) => (
  <View accessible style={styles.pair}>
    <Text variant="small" tone="muted">
      {label}
    </Text>
    <Text variant="smallStrong" tone={tone}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
