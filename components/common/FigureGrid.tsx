import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface FigureGridProps {
  columns?: number;
  children: ReactNode;
}

/** Even columns. A figure too wide for its column takes more room, and is never broken in two. */
export const FigureGrid = ({ columns = 2, children }: FigureGridProps) => (
  <View style={styles.grid}>
    {Children.map(children, (figure) =>
      figure ? (
        <View style={[styles.cell, { minWidth: `${Math.floor(100 / columns)}%` }]}>{figure}</View>
      ) : null,
    )}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -spacing.md },
  cell: { maxWidth: '100%', paddingRight: spacing.md },
});
