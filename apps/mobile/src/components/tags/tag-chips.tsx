// Tags as chips that switch a filter on and off.
import type { Tag } from '@aqb/storage';

import { Chip } from '../kit/chip';

interface TagChipsProps {
  /** A `count` is shown after the name. */
  tags: readonly (Tag & { count?: number })[] | undefined;
  /** Given, each chip is a checkbox. */
  chosenIds?: readonly number[];
  /** These read "Not …". */
  excludedIds?: readonly number[];
  onPress: (tag: Tag) => void;
}

/** Put it in a `ChipRow` or a wrapping `Row`. */
export function TagChips({ tags, chosenIds, excludedIds, onPress }: TagChipsProps) {
  return tags?.map((tag) => {
    const label = tag.count === undefined ? tag.name : `${tag.name} (${tag.count.toLocaleString()})`;
    const look = excludedIds?.includes(tag.id)
      ? ({ label: `Not ${label}`, icon: 'minus', selected: true } as const)
      : { label, color: tag.color, selected: chosenIds?.includes(tag.id) };
    return <Chip key={tag.id} {...look} onPress={() => onPress(tag)} />;
  });
}
