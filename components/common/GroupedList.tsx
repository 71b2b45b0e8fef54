import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';

import { ListCell } from './ListCell';
import { Loading } from './Loading';
import { PullToRefresh } from './PullToRefresh';
import { RowDivider } from './RowDivider';
import type { PressHandler } from './useSinglePress';

interface GroupedListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  loadingMore?: boolean;
  /** Its first rows have been drawn. */
  onLoad?: () => void;
  onEndReached?: () => void;
  onRefresh?: PressHandler;
}

/** Any number of rows, drawn as one card. It scrolls itself: give its `Screen` `scroll={false}`. */
export const GroupedList = <Item,>({
  ref,
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  loadingMore,
  onLoad,
  onEndReached,
  onRefresh,
}: GroupedListProps<Item>) => (
  <FlashList
    CellRendererComponent={ListCell}
    ref={ref}
    data={items}
    keyExtractor={keyOf}
    renderItem={({ item, index }) => (
      <View
        style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}
      >
        {index > 0 && <RowDivider />}
        {renderRow(item, index)}
      </View>
    )}
    ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
    ListFooterComponent={
      <>
        {loadingMore && <Loading />}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </>
    }
    ListEmptyComponent={empty}
    onLoad={onLoad}
    onEndReached={onEndReached}
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    // Otherwise a row that arrives at the top, such as a new alert, is added out of sight.
    maintainVisibleContentPosition={{ disabled: true }}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: { overflow: 'hidden', backgroundColor: palette.surface },
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
});
