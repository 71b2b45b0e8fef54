import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/common/GroupedList';
import { Loading } from '@/components/common/Loading';
import { Segments } from '@/components/common/Segments';
import { useColumnCount } from '@/components/layout/useColumnCount';
import { unitOptions } from '@/components/pages/production/amounts';
import { palette, radii, shadows, spacing, widths } from '@/constants/theme';
import type { FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';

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
  const isWide = useColumnCount(widths.column) > 1;
  const round = useCountRound(run, looms);
  const list = useRef<FlashListRef<RoundRow>>(null);

  const index = round?.active ? round.rows.indexOf(round.active) : 0;
  const isTyping = !!round?.active?.typed;
  useEffect(() => {
    if (index > 0 || isTyping)
      void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [index, isTyping]);

  if (!round) return <Loading />;
  return (
    <View style={[styles.fill, isWide && styles.across]}>
      <View style={styles.fill}>
        <GroupedList
          ref={list}
          items={round.rows}
          keyOf={({ loom }) => loom.id}
          renderRow={(row) => (
            <CountRow
              row={row}
              isActive={row === round.active}
              onPress={() => round.choose(row.loom.id)}
            />
          )}
          header={
            <>
              {children}
              {round.rows.some(({ unit }) => unit !== 'reading') && (
                <Segments
                  label={t('production.countIn')}
                  options={unitOptions()}
                  value={round.unit}
                  onChange={round.setUnit}
                />
              )}
            </>
          }
        />
      </View>
      <ScrollView style={[styles.pad, isWide && styles.beside]} contentContainerStyle={styles.keys}>
        <CountPad round={round} />
      </ScrollView>
      {round.questionSheet}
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
