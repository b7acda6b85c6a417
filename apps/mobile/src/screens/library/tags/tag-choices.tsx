// Chips under a heading, and such a group of tags that gains a search field when there are many.
import { foldForSearch } from '@aqb/domain';
import type { Tag } from '@aqb/storage';
import { useState, type ReactNode } from 'react';

import { Column, Row, SearchField, Text } from '../../../components/kit';
import { ChipWrap } from '../../../components/tags/chip-wrap';
import { TagChips } from '../../../components/tags/tag-chips';

interface ChipGroupProps {
  label: string;
  /** Beside the heading. */
  hint?: string;
  /** Between the heading and the chips. */
  above?: ReactNode;
  children: ReactNode;
}

export function ChipGroup({ label, hint, above, children }: ChipGroupProps) {
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row justify="space-between" wrap>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        {!!hint && <Text variant="secondary">{hint}</Text>}
      </Row>
      {above}
      <ChipWrap>{children}</ChipWrap>
    </Column>
  );
}

const MOST_SHOWN = 10;

interface TagChoicesProps {
  label: string;
  tags: readonly (Tag & { count?: number })[];
  /** Given, each chip is a checkbox. */
  chosenIds?: readonly number[];
  excludedIds?: readonly number[];
  hint?: string;
  /** Further chips. */
  children?: ReactNode;
  onPress: (tag: Tag) => void;
}

export function TagChoices({
  label,
  tags,
  chosenIds,
  excludedIds,
  hint,
  children,
  onPress,
}: TagChoicesProps) {
  const [search, setSearch] = useState('');
  if (tags.length === 0) return null;
  const wanted = foldForSearch(search);
  const matching = new Set(
    tags.filter(({ name }) => foldForSearch(name).includes(wanted)).slice(0, MOST_SHOWN),
  );
  const shown = tags.filter(
    (tag) => matching.has(tag) || chosenIds?.includes(tag.id) || excludedIds?.includes(tag.id),
  );
  const searchField = tags.length > MOST_SHOWN && (
    <SearchField
      label={`Search ${tags.length.toLocaleString()} tags`}
      value={search}
      onChangeText={setSearch}
    />
  );
  return (
    <ChipGroup label={label} hint={hint} above={searchField}>
      <TagChips tags={shown} chosenIds={chosenIds} excludedIds={excludedIds} onPress={onPress} />
      {children}
    </ChipGroup>
  );
}
