import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { palette, sizes, typeScale } from '@/constants/theme';

/** The tab navigator's `screenOptions`. */
export const useTabBarOptions = (): BottomTabNavigationOptions => {
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarActiveTintColor: palette.primary,
    tabBarInactiveTintColor: palette.muted,
    // As in the systems' own tab bars: four labels in large text would not fit side by side.
    tabBarAllowFontScaling: false,
    // Beside the icon, as tablets would have it, the label runs under the badge.
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typeScale.captionStrong,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
  };
};

/** One tab's `options`. A filled `activeIcon` shows the open tab by more than its colour. */
export const tabOptions = (
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => <Icon name={focused ? activeIcon : icon} color={color} />,
});

const styles = StyleSheet.create({
  bar: { borderColor: palette.divider, backgroundColor: palette.tabBar },
  badge: {
    ...typeScale.captionStrong,
    color: palette.onPrimary,
    backgroundColor: palette.destructive,
  },
});
