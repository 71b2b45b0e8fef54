import { countedEfficiencyPct } from '@weftwatch/domain/efficiency';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { statusIcons } from '@/components/common/icons';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { radii, sizes, statusTones } from '@/constants/theme';
import { useLoom } from '@/services/floor/hooks';
import { formatPercent, NO_FIGURE } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { useLoomWords } from './useLoomWords';

interface OverviewCellProps {
  loomId: string;
  large: boolean;
  /** Without it, the cell is only read. */
  onOpen?: (loomId: string) => void;
}

const Cell = ({ loomId, large, onOpen }: OverviewCellProps) => {
  const words = useLoomWords();
  const loom = useLoom(loomId);
  if (!loom) return null;

  const { tint, text, edge } = statusTones[loom.status];
  // There is no room to say how old a count is, so the time since then is left out.
  const percent = countedEfficiencyPct(loom);
  const cell = {
    'aria-label': joinFacts(loom.code, words.status(loom), formatPercent(percent)),
    style: [
      styles.cell,
      { backgroundColor: tint, borderColor: loom.status === 'running' ? tint : edge },
    ],
    children: (
      <>
        <Text variant={large ? 'figure' : 'smallStrong'} numberOfLines={1} ellipsizeMode="head">
          {loom.code}
        </Text>
        <View style={styles.line}>
          <Icon
            name={statusIcons[loom.status]}
            size={large ? sizes.iconLarge : sizes.iconSmall}
            color={text}
          />
          <Text variant={large ? 'title' : 'captionStrong'} color={text}>
            {percent === null ? NO_FIGURE : `${Math.round(percent)}%`}
          </Text>
        </View>
      </>
    ),
  };
  return onOpen ? (
    <Touchable {...cell} onPress={() => onOpen(loomId)} />
  ) : (
    <View accessible {...cell} />
  );
};

/** It reads its own loom from the store, so news of one loom draws one cell again. */
export const OverviewCell = memo(Cell);

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touch,
    borderRadius: radii.small,
    borderWidth: sizes.borderStrong,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
});
