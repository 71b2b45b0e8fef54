import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, shadows, spacing } from '@/constants/theme';

import { Button, type Action } from './Button';
import { Text } from './Text';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Shown beside the title. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Card = ({ title, subtitle, action, style, children }: CardProps) => (
  <View style={[styles.card, style]}>
    {!!title && (
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {action && <Button {...action} variant="text" size="small" style={styles.action} />}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
  // The target reaches into the card's padding, so that the label lines up with the content.
  action: { margin: -spacing.md, maxWidth: '50%' },
});
