import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { spacing, typeScale } from '@/constants/theme';
import { useLoom } from '@/services/floor/hooks';
import { joinFacts } from '@/utils/words';

import { CodeLine } from './CodeLine';
import { StatusCard } from './StatusCard';
import { StatusLine } from './StatusLine';
import { awaitsCount, useLoomWords } from './useLoomWords';

interface LoomTileProps {
  loomId: string;
}

const Tile = ({ loomId }: LoomTileProps) => {
  const navigation = useNavigation();
  const words = useLoomWords();
  const loom = useLoom(loomId);
  if (!loom) return null;

  const reason = words.reason(loom);
  const atLastCount = words.atLastCount(loom);
  const counted = atLastCount || (loom.lastCountAt && words.lastCounted(loom));
  return (
    <StatusCard loom={loom}>
      <Touchable
        aria-label={joinFacts(
          loom.code,
          words.status(loom),
          reason,
          words.efficiency(loom),
          words.speed(loom),
          counted,
        )}
        onPress={() => navigation.navigate('LoomDetail', { loomId })}
        style={styles.tile}
      >
        <CodeLine loom={loom} />
        <StatusLine loom={loom} />
        <View style={styles.figure}>
          <Text
            variant={awaitsCount(loom) ? 'bodyStrong' : 'figure'}
            tone={atLastCount ? 'muted' : 'default'}
          >
            {words.efficiency(loom)}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {words.speed(loom)}
        </Text>
        {/* This line is always there, or rows would jump whenever a loom stops. */}
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {reason || counted || loom.hall || '\u00a0'}
        </Text>
      </Touchable>
    </StatusCard>
  );
};

/** It reads its own loom from the store, so news of one loom draws one tile again. */
export const LoomTile = memo(Tile);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  figure: { justifyContent: 'center', minHeight: typeScale.figure.lineHeight },
});
