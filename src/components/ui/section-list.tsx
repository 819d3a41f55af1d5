import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { RowGroupCell } from './card';
import { useHasPainted } from './deferred';
import { ListCell } from './list-cell';
import { GUTTER } from './screen';
import { SectionHeader, type SectionHeaderProps } from './section-header';

/** FlashList mounts this much beyond each edge of the screen. */
const DRAW_DISTANCE = 125;

const ITEMS_PER_SCREEN = 12;

/** By default FlashList fills the screen two items at a time, with a layout pass for each pair. */
const BATCH_OPTIONS = { initialDrawBatchSize: ITEMS_PER_SCREEN };

export type ListSection<Row> = { key: string; header?: SectionHeaderProps; rows: readonly Row[] };

type ListItem<Row> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

type SectionListProps<Row> = {
  /** A section without rows is left out. */
  sections: readonly ListSection<Row>[];
  getRowKey: (row: Row) => string;
  /** Rows are recycled, so a row component must reset its state when its record changes. */
  renderRow: (row: Row) => ReactElement;
  /** `grouped` joins a section's rows into one card. With `spaced`, each row is its own card. */
  layout?: 'grouped' | 'spaced';
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  bottomPadding?: number;
  /** The list scrolls to its top when this changes, as for a new search. */
  scrollResetKey?: string;
  /** The key of the row at which the list opens. */
  initialRowKey?: string;
  /** The rows and section headers that fit under `header`. The rest mount after the first frame. */
  initialItemCount?: number;
  onEndReached?: () => void;
};

function flattenSection<Row>(
  { key, header, rows }: ListSection<Row>,
  getRowKey: (row: Row) => string,
): ListItem<Row>[] {
  const rowItems = rows.map((row, index): ListItem<Row> => ({
    type: 'row',
    key: `${key}/${getRowKey(row)}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));

  return header && rows.length > 0 ? [{ type: 'header', key, header }, ...rowItems] : rowItems;
}

/** A virtualised list of sections that fills the screen between its gutters. */
export function SectionList<Row>({
  sections,
  getRowKey,
  renderRow,
  layout = 'grouped',
  header,
  footer,
  emptyState,
  bottomPadding = GUTTER,
  scrollResetKey,
  initialRowKey,
  initialItemCount = ITEMS_PER_SCREEN,
  onEndReached,
}: SectionListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  const items = sections.flatMap((section) => flattenSection(section, getRowKey));
  const initialIndex = items.findIndex(
    (item) => item.type === 'row' && getRowKey(item.row) === initialRowKey,
  );
  const hasPaintedItems = useHasPainted(items.length > 0);
  const isPartial = !hasPaintedItems && initialIndex === -1 && items.length > initialItemCount;

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  function renderItem({ item }: ListRenderItemInfo<ListItem<Row>>): ReactElement {
    if (item.type === 'header') {
      return <SectionHeader {...item.header} />;
    }
    if (layout === 'spaced') {
      return <View className={item.isFirst ? '' : 'pt-3'}>{renderRow(item.row)}</View>;
    }

    return (
      <RowGroupCell isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.row)}
      </RowGroupCell>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={isPartial ? items.slice(0, initialItemCount) : items}
      initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      overrideProps={BATCH_OPTIONS}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={isPartial ? undefined : footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
      // With the default behaviour, a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={isPartial ? undefined : onEndReached}
    />
  );
}
