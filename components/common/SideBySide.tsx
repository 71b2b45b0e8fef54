import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, widths } from '@/constants/theme';

import { useFontScale } from './useFontScale';

interface SideBySideProps {
  children: ReactNode;
}

/** Fields or buttons of equal width in a row. In large text they stack. */
export const SideBySide = ({ children }: SideBySideProps) => {
  const flexBasis = widths.choice * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
