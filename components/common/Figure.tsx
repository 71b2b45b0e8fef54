import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text, type TextTone } from './Text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  hint?: string;
  tone?: TextTone;
  large?: boolean;
}

export const Figure = ({ label, value, unit, hint, tone, large }: FigureProps) => (
  <View accessible aria-label={`${label}: ${[value, unit, hint].filter(Boolean).join(' ')}`}>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <View style={styles.amount}>
      <Text variant={large ? 'figureLarge' : 'figure'} tone={tone}>
        {value}
      </Text>
      {!!unit && (
        <Text variant="small" tone="muted">
          {unit}
        </Text>
      )}
    </View>
    {!!hint && (
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
