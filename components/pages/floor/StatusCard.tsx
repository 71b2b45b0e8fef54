import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, sizes, statusTones, type Tone } from '@/constants/theme';

const Ground = ({ tint, edge }: Tone) => {
  const colors = useAnimatedStyle(() => ({
    backgroundColor: withTiming(tint),
    borderColor: withTiming(edge),
  }));
  return <Animated.View style={[styles.ground, colors]} />;
};

interface StatusCardProps {
  loom: Pick<Tile, 'id' | 'status'>;
  children: ReactNode;
}

/** A card in the tint of a loom's status, with a strong edge. Both fade when the status changes. */
export const StatusCard = ({ loom, children }: StatusCardProps) => (
  <View style={styles.card}>
    {/* Lists reuse their cells. With the key, one does not fade from the last loom's colour. */}
    <Ground key={loom.id} {...statusTones[loom.status]} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingLeft: sizes.statusEdge,
    borderRadius: radii.card,
  },
  ground: { position: 'absolute', inset: 0, borderLeftWidth: sizes.statusEdge },
});
