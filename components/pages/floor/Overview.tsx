import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { chunk, isEqual } from 'es-toolkit';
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

import { selectShownLooms, type FilterProps } from './floorFilter';
import { FloorFilters } from './FloorFilters';
import { FloorStrip } from './FloorStrip';
import { LongestStops } from './LongestStops';
import { OverviewCell } from './OverviewCell';

/** Every loom as a small cell, hall by hall. On a tablet it is the wall board. */
export const Overview = ({ filter, onChange }: FilterProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isWallBoard = isTablet();
  const room = useSafeAreaFrame().width - 2 * spacing.lg - (isWallBoard ? widths.boardSide : 0);
  const columns = Math.max(
    1,
    Math.floor(room / ((isWallBoard ? widths.boardCell : widths.cell) * useFontScale())),
  );
  const halls = useHalls();
  const open = useCallback((loomId: string) => navigate('LoomDetail', { loomId }), [navigate]);

  const rows = useAppSelector((state) => {
    const looms = selectShownLooms(state, filter);
    return halls.flatMap((hall) => {
      const ids = looms.flatMap((loom) => (loom.hall === hall ? loom.id : []));
      return [...(ids.length > 0 && halls.length > 1 ? [{ hall }] : []), ...chunk(ids, columns)];
    });
  }, isEqual);

  const renderRow = (row: (typeof rows)[number]) =>
    Array.isArray(row) ? (
      <View style={styles.row}>
        {row.map((id, place) => (
          <View key={place} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <OverviewCell loomId={id} onOpen={isWallBoard ? undefined : open} />
          </View>
        ))}
      </View>
    ) : (
      <Text variant="smallStrong" tone="muted" role="heading" style={styles.cell}>
        {row.hall || t('looms.noHall')}
      </Text>
    );

  return (
    <View style={styles.board}>
      <View style={styles.fill}>
        <FlashList
          CellRendererComponent={ListCell}
          data={rows}
          getItemType={(row) => (Array.isArray(row) ? 'cells' : 'hall')}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={
            <View style={styles.header}>
              <FloorStrip hall={filter.hall} />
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
