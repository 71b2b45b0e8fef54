import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/common/GroupedList';
import { Loading } from '@/components/common/Loading';
import { Segments } from '@/components/common/Segments';
import { useIsWide } from '@/components/common/useColumnCount';
import { unitOptions } from '@/components/pages/production/amounts';
import { palette, radii, shadows, spacing, widths } from '@/constants/theme';
import type { FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import type { QueuedWrite } from '@/services/outbox/writes';

import { QueuedSheet } from '../outbox/QueuedSheet';
import { CountPad } from './CountPad';
import { CountRow } from './CountRow';
import { useCountRound, type RoundRow } from './useCountRound';

interface CountRoundProps {
  run: FloorRun;
  looms: LoomView[];
  /** Shown above the looms. */
  children: ReactNode;
}

/** The looms, and below or beside them a keypad that stays open. */
export const CountRound = ({ run, looms, children }: CountRoundProps) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const round = useCountRound(run, looms);
  const list = useRef<FlashListRef<RoundRow>>(null);

  const index = round?.active ? round.rows.indexOf(round.active) : 0;
  const [refused, setRefused] = useState<QueuedWrite>();

  // On a small phone, the choices above the list would push even its first row out of view.
  const showActiveRow = useCallback(
    () => void list.current?.scrollToIndex({ index, viewPosition: 0.7, animated: true }),
    [index],
  );
  useEffect(showActiveRow, [showActiveRow]);

  if (!round) return <Loading />;
  return (
    <View style={[styles.fill, isWide && styles.across]}>
      <View style={styles.fill}>
        <GroupedList
          ref={list}
          onLoad={showActiveRow}
          items={round.rows}
          keyOf={({ loom }) => loom.id}
          renderRow={(row) => (
            <CountRow
              row={row}
              isActive={row === round.active}
              onPress={() => (row.refused ? setRefused(row.refused) : round.moveTo(row.loom.id))}
            />
          )}
          header={
            <>
              {round.rows.some(({ unit }) => unit === round.unit) && (
                <Segments
                  label={t('production.countIn')}
                  options={unitOptions(['picks', 'metres'])}
                  value={round.unit}
                  onChange={round.setUnit}
                />
              )}
              {children}
            </>
          }
        />
      </View>
      <ScrollView style={[styles.pad, isWide && styles.beside]} contentContainerStyle={styles.keys}>
        <CountPad round={round} />
      </ScrollView>
      {round.questionSheet}
      {refused && <QueuedSheet opened={refused} onClose={() => setRefused(undefined)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  pad: { flexGrow: 0, backgroundColor: palette.surface, boxShadow: shadows.floating },
  beside: {
    alignSelf: 'flex-start',
    maxHeight: '90%',
    margin: spacing.lg,
    marginLeft: 0,
    borderRadius: radii.group,
    width: widths.message,
    boxShadow: shadows.card,
  },
  keys: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
