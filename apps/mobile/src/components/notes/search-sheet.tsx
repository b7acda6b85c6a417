// A sheet for choosing one thing from a long list that can be searched.
import type { Reader } from '@aqb/storage';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '../../hooks/use-live-query';
import { space } from '../../theme';
import { PagedList } from '../kit/paged-list';
import { Sheet } from '../kit/sheet';
import { Empty } from '../kit/states';
import { SearchField } from '../kit/text-field';

export interface SearchSheetProps<Item> {
  title: string;
  searchLabel: string;
  query: (db: Reader, search: string, page: { after?: Item; limit: number }) => Promise<Item[]>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when there is nothing to choose from at all. */
  empty: ReactElement;
  onClose: () => void;
}

export function SearchSheet<Item extends { id: number }>(props: SearchSheetProps<Item>) {
  const { title, searchLabel, query, renderItem, empty, onClose } = props;
  const [search, setSearch] = useState('');
  const source = usePagedQuery<Item>((db, page) => query(db, search, page), [search]);
  return (
    <Sheet fill title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
      </View>
      <PagedList
        source={source}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        empty={
          search ? (
            <Empty icon="search" tone="neutral" title="No matches" message="Try other words." />
          ) : (
            empty
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingBottom: space.sm } });
