import type { LoomStatus } from '@weftwatch/domain/contracts/looms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, sizes, statusTones } from '@/constants/theme';

interface StatusCardProps {
  status: LoomStatus;
  children: ReactNode;
}

/** A card in a status's tint, with a strong edge. Both fade when the status changes. */
export const StatusCard = ({ status, children }: StatusCardProps) => {
  const { tint, edge } = statusTones[status];
  const tinted = useAnimatedStyle(() => ({ backgroundColor: withTiming(tint) }));
  const edged = useAnimatedStyle(() => ({ backgroundColor: withTiming(edge) }));

  return (
    <Animated.View style={[styles.card, tinted]}>
      <Animated.View style={[styles.edge, edged]} />
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingLeft: sizes.statusEdge,
    borderRadius: radii.card,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.statusEdge },
});
