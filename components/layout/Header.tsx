import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { maxFontScales, sizes, spacing } from '@/constants/theme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One or two `IconButton`s, or a small text `Button`. */
  action?: ReactNode;
  /** An `IconButton` on the left of a tab, where a pushed screen has Back. */
  leading?: ReactNode;
}

export const Header = ({ title, subtitle, action, leading }: HeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  // `canGoBack` would not do: it is also true on every tab but the first.
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );
  // The left side is as wide as the right, which keeps the title in the middle.
  const [sideWidth, setSideWidth] = useState(sizes.touch);

  return (
    <View style={styles.header}>
      <View style={{ width: sideWidth }}>
        {leading}
        {isPushed && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text
          variant="title"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View
        onLayout={(event) => setSideWidth(event.nativeEvent.layout.width)}
        style={styles.action}
      >
        {action}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    padding: spacing.xs,
  },
  titles: { flex: 1 },
  action: { flexDirection: 'row', minWidth: sizes.touch },
});
