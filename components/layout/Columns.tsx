import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/components/common/useColumnCount';
import { spacing } from '@/constants/theme';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  tight?: boolean;
}

/** Side by side in a wide `Screen` on a tablet. On a phone, `right` follows below `left`. */
export const Columns = ({ left, right, tight }: ColumnsProps) => {
  const sideBySide = useIsWide();
  const column = [styles.stack, sideBySide && styles.half];

  return (
    <View style={[{ gap: tight ? spacing.sm : spacing.md }, sideBySide && styles.row]}>
      <View style={column}>{left}</View>
      <View style={column}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
