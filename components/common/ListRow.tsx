import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { palette } from '@/constants/theme';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps
  extends
    RowContentProps,
    Pick<
      AccessibilityProps,
      'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
    > {
  onPress?: () => void;
  selected?: boolean;
}

/** A row that can be pressed gets a chevron, unless it is destructive or says otherwise. */
export const ListRow = ({
  onPress,
  selected,
  accessibilityLabel,
  accessibilityActions,
  onAccessibilityAction,
  ...content
}: ListRowProps) => {
  const accessibility = { accessibilityLabel, accessibilityActions, onAccessibilityAction };

  if (!onPress) {
    // Read as one item, unless that would hide a control on the right from screen readers.
    return (
      <View accessible={!content.right} style={styles.row} {...accessibility}>
        <RowContent {...content} />
      </View>
    );
  }

  return (
    <Touchable
      disabled={content.disabled}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
      {...accessibility}
    >
      <RowContent chevron={!content.destructive} {...content} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { backgroundColor: palette.surface },
  selected: { backgroundColor: palette.tintStrong },
});
