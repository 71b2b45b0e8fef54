import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { opacities, palette, radii, sizes, spacing, widths } from '@/constants/theme';

import { InsideSheet } from './InsideSheet';
import { wasJustTapped } from './secondTap';
import { useCoverScreens } from './SheetHost';
import { useBackButton } from './useBackButton';
import { useStableCallback } from './useStableCallback';

const HANDLE_AREA = sizes.handleHeight + 2 * spacing.sm;

// The library's own handle and background announce themselves to screen readers, in English.
const renderHandle = () => <View style={styles.handle} />;
const renderBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);
const renderLayer = ({ children }: PropsWithChildren) => (
  <View accessibilityViewIsModal style={styles.layer}>
    {children}
  </View>
);

interface SheetModalProps {
  /** The height that the content wants. It gets as much of it as the screen has. */
  height: number;
  /** Whether a drag on the content moves the sheet, as one on the handle does. */
  dragsByContent: boolean;
  closesByDrag: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Turns the library's imperative modal into one that is open for as long as it is mounted. */
export const SheetModal = ({
  height,
  dragsByContent,
  closesByDrag,
  onClose,
  children,
}: SheetModalProps) => {
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    const sheet = modal.current;
    mounted.current = true;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      mounted.current = false;
      sheet?.dismiss();
    };
  }, []);

  // The sheet slides away after it is unmounted. In that time it must not close its successor,
  // nor let the second half of a double tap reach its Save button.
  const isLeaving = () => !mounted.current;
  const close = useStableCallback(() => {
    if (!isLeaving()) onClose();
  });
  useBackButton(close);
  useCoverScreens();

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={opacities.scrim}
        // Stay at the open position: whether to close is the owner's decision.
        pressBehavior={0}
        onPress={() => {
          if (!wasJustTapped()) close();
        }}
      />
    ),
    [close],
  );

  const topInset = insets.top + spacing.sm;
  const sheetHeight = Math.min(HANDLE_AREA + height + insets.bottom, frame.height - topInset);

  return (
    <BottomSheetModal
      ref={modal}
      // Otherwise iOS reads the whole sheet as one item.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      snapPoints={[Math.ceil(sheetHeight)]}
      enableDynamicSizing={false}
      enableContentPanningGesture={dragsByContent}
      enablePanDownToClose={closesByDrag}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      containerComponent={renderLayer}
      backdropComponent={renderBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={renderHandle}
      onDismiss={close}
      style={{ marginHorizontal: Math.max(0, (frame.width - widths.sheet) / 2) }}
    >
      <View
        onStartShouldSetResponderCapture={isLeaving}
        style={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <InsideSheet value>{children}</InsideSheet>
      </View>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.handleWidth,
    height: sizes.handleHeight,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: palette.outline,
  },
  content: { flex: 1 },
});
