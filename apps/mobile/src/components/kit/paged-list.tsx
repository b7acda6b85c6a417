// A recycling list that asks for more rows near its end, with its loading, empty and error states.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Failed, Loading } from './states';

interface PagedListProps<Item> {
  /** What `usePagedQuery` returns, or just `{ items }`. `items` is undefined while loading. */
  source: {
    items: readonly Item[] | undefined;
    error?: unknown;
    loadMore?: () => void;
    reload?: () => void;
    inputsKey?: string;
  };
  keyOf: (item: Item) => string | number;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows. Put a search field above the list, not here. */
  header?: ReactElement;
  /** The room under each row; 0 for timeline rows, which space themselves. */
  gap?: number;
}

// Rows that arrive at the top should be seen, not scrolled past.
const STAY_AT_OFFSET = { disabled: true };
// A browser would count any scroll as a drag, and take the focus from a search field as its results change.
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function PagedList<Item>({
  source,
  keyOf,
  renderItem,
  empty,
  header,
  gap = space.sm,
}: PagedListProps<Item>) {
  const { items, error, loadMore, reload, inputsKey } = source;
  const list = useRef<FlashListRef<Item>>(null);
  // Another search or filter starts from its first row.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [inputsKey]);

  if (error) return <Failed error={error} onRetry={reload} />;
  if (!items) return <Loading />;
  if (items.length === 0) {
    return (
      <>
        {header && <View style={styles.headerAlone}>{header}</View>}
        {empty}
      </>
    );
  }
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item, index }) => <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  headerAlone: { paddingHorizontal: space.md, paddingTop: space.sm },
});
