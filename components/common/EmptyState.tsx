import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing, tones, widths, type Tone } from '@/constants/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// The usual tint is too faint to show against the page.
const emblemTone: Tone = { ...tones.info, tint: palette.tintStrong };

interface EmptyStateProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export const EmptyState = ({
  icon,
  iconTone = emblemTone,
  title,
  message,
  action,
}: EmptyStateProps) => (
  <View style={styles.state}>
    <View style={[styles.emblem, { backgroundColor: iconTone.tint }]}>
      <Icon name={icon} size={sizes.iconHuge} color={iconTone.text} />
    </View>
    <Text variant="title" align="center" role="heading">
      {title}
    </Text>
    {!!message && (
      <Text variant="small" tone="muted" align="center">
        {message}
      </Text>
    )}
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: widths.message,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.emblem,
    height: sizes.emblem,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
