// A note in a list: its title, the start of its text, its tags and when it was last edited.
import { counted, type NoteKind } from '@aqb/domain';
import { UNTITLED_NOTE, type NoteSummary, type Tag } from '@aqb/storage';

import { Badge } from '../kit/badge';
import { Card } from '../kit/card';
import { Icon, type IconName } from '../kit/icon';
import { Beside, Column, Row } from '../kit/layout';
import { TagBadges } from '../tags/tag-badges';
import { Text } from '../kit/text';
import { dayLabel, timeLabel } from '../kit/timeline-row';

export const NOTE_KINDS: Record<NoteKind, { label: string; icon: IconName }> = {
  rich: { label: 'Rich note', icon: 'file' },
  paper: { label: 'Paper note', icon: 'pen' },
};

interface NoteRowProps {
  note: NoteSummary;
  tags: readonly Tag[] | undefined;
  onPress: () => void;
  open?: boolean;
  /** Under a day's heading, the time of day says enough. */
  onTimeline?: boolean;
}

export function NoteRow({ note, tags, onPress, open, onTimeline }: NoteRowProps) {
  const { kind, title, summary, tagIds, linkCount, conflicted, updatedAt } = note;
  return (
    <Card onPress={onPress} open={open}>
      <Column gap="xs">
        <Beside aside={<Text variant="secondary">{(onTimeline ? timeLabel : dayLabel)(updatedAt)}</Text>}>
          <Row>
            <Icon name={NOTE_KINDS[kind].icon} size={16} color="secondary" />
            <Text variant="title" numberOfLines={1} style={{ flex: 1 }}>
              {title.trim() || (kind === 'paper' ? NOTE_KINDS.paper.label : UNTITLED_NOTE)}
            </Text>
          </Row>
        </Beside>
        {summary !== '' && (
          <Text color="secondary" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </Column>
      {(conflicted || linkCount > 0 || tagIds.length > 0) && (
        <Row wrap gap="xs">
          {conflicted && <Badge icon="alert" tone="partial" label="Conflicted copy" />}
          {linkCount > 0 && <Badge icon="link" label={counted(linkCount, 'question')} />}
          <TagBadges tagIds={tagIds} tags={tags} />
        </Row>
      )}
    </Card>
  );
}
