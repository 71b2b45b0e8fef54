import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { useIsWide } from './useColumnCount';

interface ChipRowProps {
  label?: string;
  children: ReactNode;
}

/** Place it inside the usual gutter. On a phone it scrolls out through that, to the edges of the screen. */
export const ChipRow = ({ label, children }: ChipRowProps) =>
  useIsWide() ? (
    <View aria-label={label} style={styles.wrapped}>
      {children}
    </View>
  ) : (
    <ScrollView
      horizontal
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
