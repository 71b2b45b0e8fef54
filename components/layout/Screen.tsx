import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '@/components/common/PullToRefresh';
import type { PressHandler } from '@/components/common/useSinglePress';
import { palette, sizes, spacing, widths } from '@/constants/theme';

import { Header } from './Header';

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  leading?: ReactNode;
  /** Pinned under the header, from edge to edge. */
  banner?: ReactNode;
  /** Pinned at the foot, and above the keyboard. */
  footer?: ReactNode;
  /** How wide the content may grow on a tablet. */
  width?: 'narrow' | 'wide' | 'full';
  /** Turn it off for a list that scrolls itself. The content then gets no padding. */
  scroll?: boolean;
  onRefresh?: PressHandler;
  children: ReactNode;
}

export const Screen = ({
  title,
  subtitle,
  action,
  leading,
  banner,
  footer,
  width = 'narrow',
  scroll = true,
  onRefresh,
  children,
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = [styles.column, styles[width]];

  return (
    // Drawn edge to edge, Android no longer shrinks the window for the keyboard, so both platforms
    // pad. The keyboard covers the bottom inset, which is therefore taken off again.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <View style={[sideInsets, { paddingTop: insets.top }, title !== undefined && styles.bar]}>
        {title !== undefined && (
          <Header title={title} subtitle={subtitle} action={action} leading={leading} />
        )}
      </View>
      <View style={[styles.fill, sideInsets, { paddingBottom: bottomInset }]}>
        {banner}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footerEdge}>
            <View style={[styles.column, styles.narrow, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  bar: {
    borderBottomWidth: sizes.border,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  column: { alignSelf: 'center', width: '100%' },
  narrow: { maxWidth: widths.narrow },
  wide: { maxWidth: widths.wide },
  full: { maxWidth: '100%' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footerEdge: { borderTopWidth: sizes.border, borderColor: palette.divider },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
