import { RefreshControl, type RefreshControlProps } from 'react-native';

import { palette } from '@/constants/theme';

import { useSinglePress, type PressHandler } from './useSinglePress';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: PressHandler;
}

/**
 * Spins until the promise from `onRefresh` settles, so a fetch in the background never shows it.
 * On Android the scroll view hands itself in as a child, which is why other props pass through.
 */
export const PullToRefresh = ({ onRefresh, ...controlProps }: PullToRefreshProps) => {
  const { press, busy } = useSinglePress(onRefresh);

  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={press}
      colors={[palette.primary]}
      tintColor={palette.primary}
      {...controlProps}
    />
  );
};
