import { StyleSheet } from 'react-native';

import { maxFontScales, palette, radii, sizes, spacing } from '@/constants/theme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small tile that stands beside a card, and opens a screen. */
export const Shortcut = ({ icon, label, onPress }: Required<Action>) => (
  <Touchable haptic aria-label={label} onPress={onPress} style={styles.shortcut}>
    <Icon name={icon} color={palette.primary} />
    <Text
      variant="captionStrong"
      tone="primary"
      align="center"
      maxFontSizeMultiplier={maxFontScales.bar}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  shortcut: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.emblem,
    minHeight: sizes.glove,
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: palette.tintStrong,
  },
});
