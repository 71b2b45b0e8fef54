import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radii, sizes, statusTones, type Tone } from '@/constants/theme';

// The colours are a plain style, so that a tile is right even if its animation is dropped.
const Ground = ({ tint, edge }: Tone) => (
  <Animated.View
    style={[
      styles.ground,
      {
        backgroundColor: tint,
        borderColor: edge,
        transitionProperty: ['backgroundColor', 'borderColor'],
        transitionDuration: 300,
      },
    ]}
  />
);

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
