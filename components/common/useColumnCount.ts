import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, widths } from '@/constants/theme';

import { useFontScale } from './useFontScale';

/** How many cards of `minWidth` fit across the screen. Larger text makes for fewer. */
export const useColumnCount = (minWidth: number) => {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const cardWidth = minWidth * useFontScale();
  const room = width - insets.left - insets.right - 2 * spacing.lg;

  return Math.max(1, Math.floor((room + spacing.md) / (cardWidth + spacing.md)));
};

/** Whether two columns fit side by side, as on a tablet. */
export const useIsWide = () => useColumnCount(widths.column) > 1;
