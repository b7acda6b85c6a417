// Above a list of questions: the search field with filters and sorting, and chips for tags and active filters.
import type { QuestionSort } from '@aqb/domain';
import { type BankSummary, listTagsInUse, type Tag } from '@aqb/storage';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, ChoiceChip, Column, IconButton, Row, SearchField } from '../../../components/kit';
import { TagChips } from '../../../components/tags/tag-chips';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { type Scope, setNarrowing, setSort, useNarrowing, useSort } from '../../../stores/library';
import { space } from '../../../theme';
import { SortMenu } from '../sort-menu';
import { useSheet } from '../use-sheet';
import { FilterSheet } from './filter-sheet';
import { activeChoices, cycleTag, hasFilters, withoutTag } from './narrowing';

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
  const sort = useSort(scope);
  const [sheet, openSheet] = useSheet();
  return (
    <Row gap="none" style={styles.tools}>
      <Column grow style={styles.search}>
        <SearchField
          label="Search questions"
          value={narrowing.search ?? ''}
          onChangeText={(typed) => setNarrowing(scope, { ...narrowing, search: typed })}
          autoFocus={scope.bankId === undefined && !scope.set}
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
        onChange={(chosen) => setSort(scope, chosen)}
      />
      {sheet}
    </Row>
  );
}

interface FilterChipsProps {
  scope: Scope;
  tags: readonly Tag[] | undefined;
  /** Given for a list that spans banks. */
  banks: readonly BankSummary[] | undefined;
}

export function FilterChips({ scope, tags, banks }: FilterChipsProps) {
  const narrowing = useNarrowing(scope);
  const { data: inUse = [] } = useLiveQuery((db) => listTagsInUse(db, scope), [scope]);
  const { tagIds = [], excludedTagIds = [], bankId } = narrowing;
  const chosenIds = [...tagIds, ...excludedTagIds];

  // A tag or bank that was deleted or merged has no chip left with which to switch it off.
  const goneTagId = chosenIds.find((id) => tags?.every((tag) => tag.id !== id));
  const bankIsGone = bankId !== undefined && banks?.every(({ id }) => id !== bankId);
  useEffect(() => {
    if (goneTagId !== undefined) setNarrowing(scope, withoutTag(narrowing, goneTagId));
    else if (bankIsGone) setNarrowing(scope, { ...narrowing, bankId: undefined });
  }, [goneTagId, bankIsGone, narrowing, scope]);

  const active = activeChoices(narrowing);
  const offeredIds = new Set([...inUse.slice(0, MOST_TAG_CHIPS).map(({ id }) => id), ...chosenIds]);
  const offered = tags?.filter(({ id }) => offeredIds.has(id)) ?? [];
  const bankChoices = banks?.map(({ id, name }) => ({ value: id, label: name })) ?? [];

  if (active.length + offered.length === 0 && bankChoices.length < 2) return null;
  return (
    <ChipRow>
      {bankChoices.length > 1 && (
        <ChoiceChip
          title="Bank"
          choices={[{ value: undefined, label: 'All banks' }, ...bankChoices]}
          value={bankId}
          onChange={(chosen) => setNarrowing(scope, { ...narrowing, bankId: chosen })}
        />
      )}
      {active.map(({ label, switched }) => (
        <Chip
          key={label}
          label={label}
          selected
          trailingIcon="close"
          onPress={() => setNarrowing(scope, switched)}
        />
      ))}
      <TagChips
        tags={offered}
        chosenIds={tagIds}
        excludedIds={excludedTagIds}
        onPress={({ id }) => setNarrowing(scope, cycleTag(narrowing, id))}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.xs },
  search: { paddingRight: space.xs },
});
