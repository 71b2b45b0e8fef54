import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { palette, radii, sizes, spacing, type Tone } from '@/constants/theme';

export interface Caption {
  text: string;
  /** Makes the loom stand out. */
  tone?: Tone;
}

const PLAIN: Tone = { edge: palette.divider, tint: palette.surface, text: palette.muted };
const CHECKED: Tone = { edge: palette.primary, tint: palette.primary, text: palette.onPrimary };

interface PickerCellProps {
  code: string;
  caption: Caption;
  checked: boolean;
  onPress: () => void;
}

export const PickerCell = ({ code, caption, checked, onPress }: PickerCellProps) => {
  const tone = checked ? CHECKED : (caption.tone ?? PLAIN);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${code}, ${caption.text}`}
      aria-checked={checked}
      onDark={checked}
      onPress={onPress}
      style={[styles.cell, { borderColor: tone.edge, backgroundColor: tone.tint }]}
    >
      <Text variant="smallStrong" tone={checked ? 'inverse' : 'default'} align="center">
        {code}
      </Text>
      <Text variant="caption" color={tone.text} align="center" numberOfLines={2}>
        {caption.text}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    padding: spacing.xs,
    borderWidth: sizes.border,
    borderRadius: radii.small,
  },
});
