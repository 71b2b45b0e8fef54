import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { WaitingTag } from '@/components/pages/outbox/WaitingTag';
import type { LoomView } from '@/services/floor/selectors';

const LONGEST_LARGE_CODE = 8;

interface CodeLineProps {
  loom: LoomView;
  large?: boolean;
}

/** A loom's code. The waiting mark shares its line, so that nothing moves when it comes and goes. */
export const CodeLine = ({ loom, large }: CodeLineProps) => (
  <View style={styles.line}>
    <Text
      variant={large && loom.code.length <= LONGEST_LARGE_CODE ? 'figure' : 'bodyStrong'}
      style={styles.code}
    >
      {loom.code}
    </Text>
    {loom.isWaiting && <WaitingTag />}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  code: { flexGrow: 1, maxWidth: '100%' },
});
