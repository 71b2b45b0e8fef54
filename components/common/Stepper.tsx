import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  title: string;
  subtitle?: string;
  /** Without one of these, its arrow is greyed. */
  onEarlier?: () => unknown;
  onLater?: () => unknown;
}

/** Steps through shifts or periods. */
export const Stepper = ({ title, subtitle, onEarlier, onLater }: StepperProps) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('common.stepBack')}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('common.stepOn')}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs },
  words: { flex: 1 },
});
