// The tags of a question or note, as small labels on its card.
import type { Tag } from '@aqb/storage';

import { Badge } from '../kit/badge';

interface TagBadgesProps {
  tagIds: readonly number[];
  /** From `useTags`, read once for the whole list. */
  tags: readonly Tag[] | undefined;
  /** The others are only counted. */
  most?: number;
}

/** Put it in a row that wraps. */
export function TagBadges({ tagIds, tags = [], most = 4 }: TagBadgesProps) {
  const own = tagIds.length > 0 ? tags.filter(({ id }) => tagIds.includes(id)) : [];
  return (
    <>
      {own.slice(0, most).map(({ id, name, color }) => (
        <Badge key={id} label={name} tone={color} />
      ))}
      {own.length > most && <Badge label={`+${own.length - most}`} />}
    </>
  );
}
