import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

interface ChipRowProps {
  label?: string;
  children: ReactNode;
}

/** Place it inside the usual gutter: it scrolls out through it, to the edges of the screen. */
export const ChipRow = ({ label, children }: ChipRowProps) => (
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
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
