import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  /** One of the theme's `tones` or `statusTones`. */
  tone?: Tone;
}

export const Tag = ({ label, icon, tone = tones.info }: TagProps) => (
  <View style={styles.hug}>
    <View style={[styles.tag, { backgroundColor: tone.tint }]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={tone.text} />}
      <Text variant="captionStrong" color={tone.text} style={styles.label}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  // Keeps the tag as narrow as its words in a column, and still centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.tag,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
