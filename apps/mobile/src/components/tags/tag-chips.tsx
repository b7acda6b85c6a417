// Tags as chips that switch a filter on and off.
import type { Tag } from '@aqb/storage';

import { Chip } from '../kit/chip';

interface TagChipsProps {
  /** A `count` is shown after the name. */
  tags: readonly (Tag & { count?: number })[] | undefined;
  /** Given, each chip is a checkbox. */
  chosenIds?: readonly number[];
  onPress: (tag: Tag) => void;
}

/** Put it in a `ChipRow` or a wrapping `Row`. */
export function TagChips({ tags, chosenIds, onPress }: TagChipsProps) {
  return tags?.map((tag) => (
    <Chip
      key={tag.id}
      label={tag.count === undefined ? tag.name : `${tag.name} (${tag.count.toLocaleString()})`}
      color={tag.color}
      selected={chosenIds?.includes(tag.id)}
      onPress={() => onPress(tag)}
    />
  ));
}
