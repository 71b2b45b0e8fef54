import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing, statusTones, typeScale } from '@/constants/theme';
import type { LoomView } from '@/services/floor/selectors';

interface CodeLineProps {
  loom: LoomView;
  large?: boolean;
  /** Shown at the end of the line. */
  children: ReactNode;
}

/** A loom's code. The waiting mark shares its line, so that nothing moves when it comes and goes. */
export const CodeLine = ({ loom, large, children }: CodeLineProps) => {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <View style={styles.code}>
        <Text variant={large ? 'title' : 'bodyStrong'}>{loom.code}</Text>
        {loom.isWaiting && (
          <View aria-label={t('outbox.waiting')}>
            <Icon name="cloud-upload-outline" color={statusTones.offline.text} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    minHeight: typeScale.title.lineHeight,
  },
  code: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
});
