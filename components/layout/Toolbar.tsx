import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface ToolbarProps {
  children: ReactNode;
}

/** Controls that stay in place above a list that scrolls itself. */
export const Toolbar = ({ children }: ToolbarProps) => (
  <View style={styles.toolbar}>{children}</View>
);

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
