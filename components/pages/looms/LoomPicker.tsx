import { FlashList } from '@shopify/flash-list';
import { chunk, difference, union, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCell } from '@/components/common/ListCell';
import { Segments } from '@/components/common/Segments';
import { Text } from '@/components/common/Text';
import { useColumnCount } from '@/components/common/useColumnCount';
import { HallChips } from '@/components/pages/floor/HallChips';
import { spacing, widths } from '@/constants/theme';
import { useHalls } from '@/services/floor/hooks';
import { selectLooms, type LoomView } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { hallName } from '@/utils/words';

import { PickerCell, type Caption } from './PickerCell';

const idsOf = (looms: LoomView[]) => looms.map(({ id }) => id);

interface LoomPickerProps {
  selectedIds: string[];
  onChange: (ids: string[]) => void;
  captionOf: (loom: LoomView) => Caption;
  header?: ReactNode;
}

/** Chooses looms by tap, by range or by hall. It scrolls itself. */
export const LoomPicker = ({ selectedIds, onChange, captionOf, header }: LoomPickerProps) => {
  const { t } = useTranslation();
  const looms = useAppSelector(selectLooms);
  const [shownHall, setShownHall] = useState<string | null>(null);
  const allHalls = useHalls();
  const halls = allHalls
    .filter((hall) => shownHall === null || hall === shownHall)
    .map((hall) => ({
      hall,
      looms: looms.filter((loom) => loom.hall === hall),
    }));
  const columns = useColumnCount(widths.pickerCell);
  const [mode, setMode] = useState<'single' | 'range'>('single');
  const [rangeStart, setRangeStart] = useState<string | null>(null);

  const choose = (id: string) => {
    if (mode === 'single') return onChange(xor(selectedIds, [id]));
    const inOrder = halls.flatMap((hall) => idsOf(hall.looms));
    const ends = [inOrder.indexOf(rangeStart ?? id), inOrder.indexOf(id)];
    onChange(union(selectedIds, inOrder.slice(Math.min(...ends), Math.max(...ends) + 1)));
    setRangeStart(rangeStart ? null : id);
  };

  const renderHall = (hall: string, ids: string[]) => {
    const name = allHalls.length > 1 ? hallName(hall) : t('looms.title');
    const isWhole = difference(ids, selectedIds).length === 0;
    const label = t(isWhole ? 'looms.clearAll' : 'looms.selectAll');
    return (
      <View style={styles.row}>
        <Text variant="bodyStrong" role="heading" style={styles.hall}>
          {name}
        </Text>
        <Button
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          variant="text"
          size="small"
          onPress={() => onChange((isWhole ? difference : union)(selectedIds, ids))}
        />
      </View>
    );
  };

  const renderCells = (some: LoomView[]) => (
    <View style={styles.row}>
      {some.map((loom) => (
        <View key={loom.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <PickerCell
            code={loom.code}
            caption={captionOf(loom)}
            checked={selectedIds.includes(loom.id)}
            onPress={() => choose(loom.id)}
          />
        </View>
      ))}
    </View>
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={halls.flatMap((hall) => [hall, ...chunk(hall.looms, columns)])}
      getItemType={(row) => (Array.isArray(row) ? 'cells' : 'hall')}
      renderItem={({ item }) =>
        Array.isArray(item) ? renderCells(item) : renderHall(item.hall, idsOf(item.looms))
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <HallChips
            value={shownHall}
            onChange={(hall) => {
              setShownHall(hall);
              setRangeStart(null);
            }}
          />
          <Segments
            label={t('looms.selectBy')}
            options={[
              { value: 'single', label: t('looms.oneByOne') },
              { value: 'range', label: t('looms.byRange') },
            ]}
            value={mode}
            onChange={(chosen) => {
              setMode(chosen);
              setRangeStart(null);
            }}
          />
          {mode === 'range' && (
            <Text variant="small" tone="muted" align="center" aria-live="polite">
              {t(rangeStart ? 'looms.tapLast' : 'looms.tapFirst')}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="grid" title={t('looms.empty')} message={t('floor.noLoomsHint')} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  header: { gap: spacing.md, padding: spacing.xs },
  row: { flexDirection: 'row' },
  hall: { flex: 1, alignSelf: 'center', padding: spacing.xs },
  cell: { padding: spacing.xs },
});
