import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { chunk, isEqual, sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { ListCell } from '@/components/common/ListCell';
import { Text } from '@/components/common/Text';
import { useFontScale } from '@/components/common/useFontScale';
import { isTablet } from '@/components/layout/isTablet';
import { spacing, widths } from '@/constants/theme';
import { useHalls } from '@/services/floor/hooks';
import { useAppSelector } from '@/services/redux/hooks';
import { hallName } from '@/utils/words';

import { selectShownLooms, type FilterProps } from './floorFilter';
import { FloorFilters } from './FloorFilters';
import { FloorStrip } from './FloorStrip';
import { LongestStops } from './LongestStops';
import { OverviewCell } from './OverviewCell';

// The header, the strip, the filters and the tabs.
const TAKEN_HEIGHT = 300;
const LARGE_ROW_HEIGHT = 72;
const HEADING_HEIGHT = 25;

/** Every loom as a small cell, hall by hall. On a tablet it is the wall board. */
export const Overview = ({ filter, onChange }: FilterProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isWallBoard = isTablet();
  const frame = useSafeAreaFrame();
  const fontScale = useFontScale();
  const halls = useHalls();
  const open = useCallback((loomId: string) => navigate('LoomDetail', { loomId }), [navigate]);

  const shown = useAppSelector((state) => {
    const looms = selectShownLooms(state, filter);
    return halls
      .map((hall) => ({ hall, ids: looms.flatMap((loom) => (loom.hall === hall ? loom.id : [])) }))
      .filter(({ ids }) => ids.length > 0);
  }, isEqual);

  const room = frame.width - 2 * spacing.lg - (isWallBoard ? widths.boardSide : 0);
  const columnsOf = (width: number) => Math.max(1, Math.floor(room / (width * fontScale)));
  const heightIfLarge = sumBy(
    shown,
    ({ ids }) =>
      HEADING_HEIGHT + Math.ceil(ids.length / columnsOf(widths.largeCell)) * LARGE_ROW_HEIGHT,
  );
  // A wall is read from afar, so its cells are large wherever they all fit.
  const large = isWallBoard && heightIfLarge * fontScale <= frame.height - TAKEN_HEIGHT;
  const usualWidth = isWallBoard ? widths.boardCell : widths.cell;
  const columns = columnsOf(large ? widths.largeCell : usualWidth);
  const rows = shown.flatMap(({ hall, ids }) => [
    ...(halls.length > 1 ? [{ hall }] : []),
    ...chunk(ids, columns),
  ]);

  const renderRow = (row: (typeof rows)[number]) =>
    Array.isArray(row) ? (
      <View style={styles.row}>
        {row.map((id, place) => (
          <View key={place} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <OverviewCell loomId={id} large={large} onOpen={isWallBoard ? undefined : open} />
          </View>
        ))}
      </View>
    ) : (
      <Text variant="smallStrong" tone="muted" role="heading" style={styles.cell}>
        {hallName(row.hall)}
      </Text>
    );

  return (
    <View style={styles.board}>
      <View style={styles.fill}>
        <FlashList
          CellRendererComponent={ListCell}
          data={rows}
          keyExtractor={(row) => (Array.isArray(row) ? String(row[0]) : `hall ${row.hall}`)}
          getItemType={(row) => (Array.isArray(row) ? 'cells' : 'hall')}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={
            <View style={styles.header}>
              <FloorStrip hall={filter.hall} isReadOnly={isWallBoard} />
              <FloorFilters filter={filter} onChange={onChange} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="filter-outline"
              title={t(halls.length > 0 ? 'floor.noMatch' : 'looms.empty')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </View>
      {isWallBoard && <LongestStops hall={filter.hall} />}
    </View>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  content: {
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingVertical: spacing.md - spacing.xxs,
  },
  header: { gap: spacing.sm, padding: spacing.xxs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  cell: { padding: spacing.xxs },
});
