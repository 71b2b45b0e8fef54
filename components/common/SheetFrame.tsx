import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { maxFontScales, palette, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls itself: it gets this height, or all there is, and no padding. */
  contentHeight?: number;
  closesByDrag?: boolean;
  children?: ReactNode;
}

const useHeight = () => {
  const [height, setHeight] = useState(0);
  const onLayout = (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
  return { height, onLayout };
};

/** Header, content and footer. It measures them, because the library would fit the content only. */
export const SheetFrame = ({
  title,
  subtitle,
  onClose,
  footer,
  contentHeight,
  closesByDrag = true,
  children,
}: SheetFrameProps) => {
  const { t } = useTranslation();
  const head = useHeight();
  const body = useHeight();
  const foot = useHeight();
  const scrolls = contentHeight === undefined;
  useAnnouncement(title);

  return (
    <SheetModal
      height={head.height + (contentHeight ?? body.height) + foot.height}
      dragsByContent={scrolls}
      closesByDrag={closesByDrag}
      onClose={onClose}
    >
      <View role="dialog" onAccessibilityEscape={onClose} style={styles.fill}>
        <View onLayout={head.onLayout} style={styles.header}>
          <View style={styles.titles}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={maxFontScales.bar}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="small" tone="muted" maxFontSizeMultiplier={maxFontScales.bar}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={palette.muted}
            onPress={onClose}
          />
        </View>
        <View style={styles.content}>
          {scrolls ? <SheetBody onLayout={body.onLayout}>{children}</SheetBody> : children}
        </View>
        <View onLayout={foot.onLayout} style={footer ? styles.footer : styles.noFooter}>
          {footer}
        </View>
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, justifyContent: 'center' },
  content: { flex: 1, overflow: 'hidden' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  noFooter: { height: spacing.md },
});
