import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { palette, spacing } from '@/constants/theme';

export const RowDivider = () => (
  <View style={styles.inset}>
    <Divider bold />
  </View>
);

const styles = StyleSheet.create({
  inset: { paddingLeft: spacing.lg, backgroundColor: palette.surface },
});
