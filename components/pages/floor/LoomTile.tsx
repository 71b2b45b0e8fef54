import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useLoom, useOperatorName, useStyleName } from '@/services/floor/hooks';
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
  const styleNameOf = useStyleName();
  const operatorName = useOperatorName(loomId);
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
        <CodeLine loom={loom}>
          <Text
            variant={awaitsCount(loom) ? 'captionStrong' : 'title'}
            tone={atLastCount ? 'muted' : 'default'}
          >
            {words.efficiency(loom)}
          </Text>
        </CodeLine>
        <StatusLine loom={loom} />
        <Text variant="caption" tone="muted">
          {joinFacts(words.speed(loom, { isShort: !!atLastCount }), atLastCount)}
        </Text>
        {/* This line is always there, or rows would jump whenever a loom stops. */}
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {reason || styleNameOf(loom.styleId) || operatorName || '\u00a0'}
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
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
