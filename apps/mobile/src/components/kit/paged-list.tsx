// A recycling list that asks for more rows near its end, with its loading, empty and error states.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useInView } from '../../hooks/use-in-view';
import { space } from '../../theme';
import { useListPlace, type WantedRow } from './list-place';
import { Failed, Loading } from './states';

interface PagedListProps<Item> {
  /** What `usePagedQuery` returns, or just `{ items }`. `items` is undefined while loading. */
  source: {
    items: readonly Item[] | undefined;
    error?: unknown;
    hasMore?: boolean;
    loadMore?: () => void;
    loadUpTo?: (index: number) => void;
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
  /** A list keeps its place under another screen. With a name, it does so until the app is closed. */
  keepAs?: string;
  /** Each new value brings that row into view. */
  reveal?: WantedRow;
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
  keepAs,
  reveal,
}: PagedListProps<Item>) {
  const { items, error, loadMore, reload } = source;
  const inView = useInView();
  // A browser gives a covered screen no size, and the list would lay all its rows out at a height of 0.
  const sizeless = Platform.OS === 'web' && !inView;
  const { waitsForRows, listProps } = useListPlace(source, {
    keyOf,
    mayDraw: !sizeless && !error,
    keepAs,
    reveal,
  });

  if (error) return <Failed error={error} onRetry={reload} />;
  if (sizeless) return null;
  if (!items || waitsForRows) return <Loading />;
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
      {...listProps}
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
