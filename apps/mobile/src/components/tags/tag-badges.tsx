// The tags of a question or note, as small labels on its card.
import type { Tag } from '@aqb/storage';

import { Badge } from '../kit/badge';

const MOST_SHOWN = 4;

interface TagBadgesProps {
  tagIds: readonly number[];
  /** From `useTags`, read once for the whole list. */
  tags: readonly Tag[] | undefined;
}

/** Put it in a row that wraps. */
export function TagBadges({ tagIds, tags = [] }: TagBadgesProps) {
  const own = tagIds.length > 0 ? tags.filter(({ id }) => tagIds.includes(id)) : [];
  return (
    <>
      {own.slice(0, MOST_SHOWN).map(({ id, name, color }) => (
        <Badge key={id} label={name} tone={color} />
      ))}
      {own.length > MOST_SHOWN && <Badge label={`+${own.length - MOST_SHOWN}`} />}
    </>
  );
}
