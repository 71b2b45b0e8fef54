import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FieldNote';
import { Keypad } from '@/components/common/Keypad';
import { Notice } from '@/components/common/Notice';
import { Readout } from '@/components/common/Readout';
import { spacing } from '@/constants/theme';

import type { Round } from './useCountRound';

interface CountPadProps {
  round: Round;
}

export const CountPad = ({ round }: CountPadProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { active, problem } = round;

  if (!active) {
    return (
      <>
        <Notice tone="success" message={t('shiftEnd.allCounted')} />
        <Button label={t('common.done')} size="glove" onPress={() => navigation.goBack()} />
      </>
    );
  }

  const label = t(`production.unit.${active.unit}`);
  return (
    <>
      {!!problem && <FieldNote label={label} error={problem} />}
      <View style={styles.entry}>
        <Readout title={active.loom.code} label={label} value={active.typed} invalid={!!problem} />
        <Button
          label={t('common.save')}
          accessibilityLabel={t('shiftEnd.saveAndNext')}
          size="glove"
          onPress={round.saveAndGoOn}
          style={styles.save}
        />
      </View>
      <Keypad value={active.typed} decimal={active.unit === 'metres'} onChange={round.type} />
    </>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  // As wide as the keys below it.
  save: { minWidth: '31%' },
});
