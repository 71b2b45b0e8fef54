import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/common/ListCell';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { useColumnCount } from '@/components/common/useColumnCount';
import { spacing } from '@/constants/theme';
import { useFetchFloor } from '@/services/useRuntime';

const HALF_GAP = spacing.sm / 2;

interface CardGridProps {
  ids: readonly string[];
  minCardWidth: number;
  renderCard: (id: string) => ReactNode;
  header: ReactNode;
  empty?: ReactElement;
}

/** Cards of the floor, as many across as fit. Only those in view are mounted. */
export const CardGrid = ({ ids, minCardWidth, renderCard, header, empty }: CardGridProps) => {
  const fetchFloor = useFetchFloor();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={ids}
      keyExtractor={(id) => id}
      numColumns={useColumnCount(minCardWidth)}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh onRefresh={fetchFloor} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - HALF_GAP, paddingVertical: spacing.sm },
  header: { gap: spacing.sm, padding: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
});
