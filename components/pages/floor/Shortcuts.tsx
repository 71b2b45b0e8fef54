import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFontScale } from '@/components/common/useFontScale';
import { FloorStopSheet } from '@/components/pages/powerCuts/FloorStopSheet';
import { palette, radii, sizes, spacing } from '@/constants/theme';

interface ShortcutsProps {
  /** The hall that the Floor is showing, if only one. */
  hall: string | null;
}

/** The supervisor's jobs that concern many looms at once. */
export const Shortcuts = ({ hall }: ShortcutsProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const flexBasis = sizes.row * useFontScale();
  const [isStopping, setIsStopping] = useState(false);

  const shortcuts: Required<Action>[] = [
    {
      icon: 'counter',
      label: t('shiftEnd.title'),
      onPress: () => navigate('ShiftEndCounts', { hall }),
    },
    {
      icon: 'help-circle-outline',
      label: t('stoppages.needsReason'),
      onPress: () => navigate('NeedsReason'),
    },
    {
      icon: 'account-switch-outline',
      label: t('floor.assignLooms'),
      onPress: () => navigate('Assignments'),
    },
    {
      icon: 'clipboard-alert-outline',
      label: t('checks.title'),
      onPress: () => navigate('ToCheck'),
    },
    { icon: 'timer-sand', label: t('beams.runningOut'), onPress: () => navigate('RunningOut') },
    {
      icon: 'power-plug-off-outline',
      label: t('powerCuts.title'),
      onPress: () => setIsStopping(true),
    },
  ];

  return (
    <Card style={styles.card}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          onPress={onPress}
          style={[styles.shortcut, { flexBasis }]}
        >
          <Icon name={icon} size={sizes.iconLarge} color={palette.primary} />
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
      {isStopping && <FloorStopSheet firstHall={hall} onClose={() => setIsStopping(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: 0,
    padding: spacing.xs,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
});
