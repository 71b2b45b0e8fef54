import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FieldNote';
import { Keypad } from '@/components/common/Keypad';
import { Notice } from '@/components/common/Notice';
import { Readout } from '@/components/common/Readout';
import { spacing } from '@/constants/theme';

import { showRunTime } from '../production/amounts';
import { PanelReadouts } from '../production/PanelReadouts';
import type { Round } from './useCountRound';

interface CountPadProps {
  round: Round;
}

export const CountPad = ({ round }: CountPadProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, active, field, nextField, problem } = round;

  if (!active) {
    const isAnyRefused = rows.some(({ refused }) => refused);
    return (
      <>
        <Notice
          tone={isAnyRefused ? 'warning' : 'success'}
          message={t(isAnyRefused ? 'shiftEnd.someRefused' : 'shiftEnd.allCounted')}
        />
        <Button label={t('common.done')} size="glove" onPress={() => navigation.goBack()} />
      </>
    );
  }

  const { loom, unit, typed } = active;
  const label = field === 'amount' ? t(`production.unit.${unit}`) : t(`production.panel.${field}`);
  const progress = t('shiftEnd.progress', {
    done: rows.filter(({ isDone }) => isDone).length,
    total: rows.length,
  });

  return (
    <>
      {!!problem && <FieldNote label={label} error={problem} />}
      {unit === 'panel' && (
        <PanelReadouts
          typed={typed}
          field={field}
          onChoose={(chosen) => round.moveTo(loom.id, chosen)}
        />
      )}
      <View style={styles.entry}>
        <Readout
          title={loom.code}
          aside={progress}
          label={label}
          value={field === 'runTime' ? showRunTime(typed[field]) : typed[field]}
          invalid={!!problem}
        />
        <Button
          label={t(nextField ? 'common.next' : 'common.save')}
          accessibilityLabel={t(nextField ? 'common.next' : 'shiftEnd.saveAndNext')}
          size="glove"
          onPress={round.goOn}
          style={styles.save}
        />
      </View>
      <Keypad
        value={typed[field]}
        decimal={unit === 'metres'}
        maxLength={unit === 'panel' ? 4 : undefined}
        onChange={round.type}
      />
    </>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  // As wide as the keys below it.
  save: { minWidth: '31%' },
});
