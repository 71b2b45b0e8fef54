import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { palette } from '@/constants/theme';

import { isSecondTap } from './secondTap';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** Answers the press with a tap that is felt through a glove. */
  haptic?: boolean;
  /** It is meant to be pressed again and again, as a key is. */
  repeats?: boolean;
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of whatever can be pressed: a ripple on Android and a highlight on iOS. */
export const Touchable = ({
  onPress,
  haptic,
  repeats,
  onDark,
  style,
  children,
  ...touchableProps
}: TouchableProps) => {
  const press = (event: GestureResponderEvent) => {
    if (isSecondTap(event, repeats)) return;
    if (haptic) void impactAsync(ImpactFeedbackStyle.Medium);
    onPress();
  };

  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={onDark ? palette.pressedOnDark : palette.pressed}
      onPress={press}
      style={[styles.clipped, style]}
      {...touchableProps}
    >
      {/* Paper takes exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
