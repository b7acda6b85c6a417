// Above a list of questions: the search field with filters and sorting, and chips for tags and active filters.
import type { QuestionSort } from '@aqb/domain';
import { listTagsInUse, type Tag } from '@aqb/storage';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Column, IconButton, Row, SearchField } from '../../../components/kit';
import { TagChips } from '../../../components/tags/tag-chips';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { type Scope, setNarrowing, useLibraryView, useNarrowing } from '../../../stores/library';
import { space } from '../../../theme';
import { SortMenu } from '../sort-menu';
import { useSheet } from '../use-sheet';
import { FilterSheet } from './filter-sheet';
import { filterChoices, hasFilters, switchTag } from './narrowing';

const SORT_NAMES: Record<QuestionSort, string> = {
  position: 'Bank order',
  reference: 'By reference',
  newest: 'Newest first',
  edited: 'Last edited first',
  missed: 'Most missed first',
};
/** The filter sheet finds the others by name. */
const MOST_TAG_CHIPS = 20;

export function SearchBar({ scope }: { scope: Scope }) {
  const narrowing = useNarrowing(scope);
  const sort = useLibraryView((view) => view.questionSort);
  const [sheet, openSheet] = useSheet();
  return (
    <Row gap="none" style={styles.tools}>
      <Column grow style={styles.search}>
        <SearchField
          label="Search questions"
          value={narrowing.search ?? ''}
          onChangeText={(typed) => setNarrowing(scope, { ...narrowing, search: typed })}
          autoFocus={scope.bankId === undefined}
        />
      </Column>
      <IconButton
        icon="filter"
        label="Filters"
        filled={hasFilters(narrowing)}
        onPress={() => openSheet((close) => <FilterSheet scope={scope} onClose={close} />)}
      />
      <SortMenu
        label="Sort questions"
        names={SORT_NAMES}
        value={sort}
        onChange={(questionSort) => useLibraryView.setState({ questionSort })}
      />
      {sheet}
    </Row>
  );
}

export function FilterChips({ scope, tags }: { scope: Scope; tags: readonly Tag[] | undefined }) {
  const narrowing = useNarrowing(scope);
  const { data: inUse = [] } = useLiveQuery((db) => listTagsInUse(db, scope), [scope]);
  const { tagIds = [], excludedTagIds = [] } = narrowing;

  // A tag that was deleted or merged has no chip left with which to switch it off.
  useEffect(() => {
    const isGone = (id: number) => tags?.every((tag) => tag.id !== id);
    for (const list of ['tagIds', 'excludedTagIds'] as const) {
      const goneId = narrowing[list]?.find(isGone);
      if (goneId !== undefined) return setNarrowing(scope, switchTag(narrowing, list, goneId));
    }
  }, [tags, narrowing, scope]);

  const active = Object.values(filterChoices(narrowing))
    .flat()
    .filter(({ on }) => on);
  const offeredIds = new Set([...inUse.slice(0, MOST_TAG_CHIPS).map(({ id }) => id), ...tagIds]);
  const excluded = tags?.filter(({ id }) => excludedTagIds.includes(id)) ?? [];
  const offered = tags?.filter(({ id }) => offeredIds.has(id) && !excludedTagIds.includes(id)) ?? [];

  if (active.length + excluded.length + offered.length === 0) return null;
  return (
    <ChipRow>
      {active.map(({ label, switched }) => (
        <Chip
          key={label}
          label={label}
          selected
          trailingIcon="close"
          onPress={() => setNarrowing(scope, switched)}
        />
      ))}
      {excluded.map(({ id, name }) => (
        <Chip
          key={id}
          label={`Not ${name}`}
          selected
          trailingIcon="close"
          onPress={() => setNarrowing(scope, switchTag(narrowing, 'excludedTagIds', id))}
        />
      ))}
      <TagChips
        tags={offered}
        chosenIds={tagIds}
        onPress={({ id }) => setNarrowing(scope, switchTag(narrowing, 'tagIds', id))}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.xs },
  search: { paddingRight: space.xs },
});
