import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { statusIcons } from '@/components/common/icons';
import { Text } from '@/components/common/Text';
import { sizes, spacing, statusTones } from '@/constants/theme';
import type { LoomView } from '@/services/floor/selectors';

import { useLoomWords } from './useLoomWords';

interface StatusLineProps {
  loom: LoomView;
  large?: boolean;
}

/** A loom's status as colour, icon and word, and how long it has had it. */
export const StatusLine = ({ loom, large }: StatusLineProps) => {
  const words = useLoomWords();
  const color = statusTones[loom.status].text;
  return (
    <View style={styles.line}>
      <Icon
        name={statusIcons[loom.status]}
        size={large ? sizes.icon : sizes.iconSmall}
        color={color}
      />
      <Text variant={large ? 'bodyStrong' : 'captionStrong'} color={color} style={styles.words}>
        {words.status(loom)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
