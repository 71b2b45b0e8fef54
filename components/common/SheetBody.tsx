import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/constants/theme';

import { useStableCallback } from './useStableCallback';

interface SheetBodyProps {
  /** Reports the size of the content, however much of it is in view. */
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** A sheet's scrolling content. When the keyboard shrinks it, the focused field stays in view. */
export const SheetBody = ({ onLayout, children }: SheetBodyProps) => {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const body = useRef<View>(null);
  const viewportHeight = useRef(0);

  const showFocusedField = useStableCallback(() => {
    if (!body.current || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      body.current,
      (_x, y, _width, height) => {
        const hiddenBy = y + height + spacing.xl - viewportHeight.current;
        if (hiddenBy > 0) scroller.current?.scrollTo({ y: hiddenBy, animated: false });
      },
    );
  });

  // The sheet shrinks before the keyboard is up on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', showFocusedField);
    return () => subscription.remove();
  }, [showFocusedField]);

  const onResize = (event: LayoutChangeEvent) => {
    viewportHeight.current = event.nativeEvent.layout.height;
    showFocusedField();
  };

  return (
    <View onLayout={onResize} style={styles.viewport}>
      <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={body} onLayout={onLayout} style={styles.body}>
          {children}
        </View>
      </BottomSheetScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
