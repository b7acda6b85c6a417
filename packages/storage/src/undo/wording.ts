// Tells the learner what an undo did, and what it left alone.
import { counted, describeLabel, type RecordKind } from '@aqb/domain';

import type { UndoResult } from './undo';

const NOUNS: Partial<Record<RecordKind, string>> = {
  workspaces: 'workspace',
  banks: 'bank',
  folders: 'folder',
  tags: 'tag',
  questions: 'question',
  questionTags: 'question tag',
  attempts: 'attempt',
  notes: 'note',
  noteTags: 'note tag',
  noteLinks: 'note link',
};

export function describeUndo({ label, skipped, blocked }: UndoResult): string {
  const parts = Object.entries(skipped).map(([kind, count]) =>
    counted(count, NOUNS[kind as RecordKind] ?? 'item'),
  );
  return parts.length === 0
    ? `Undone: ${describeLabel(label)}`
    : `${blocked ? 'Not undone' : 'Undone'}: ${describeLabel(label)}. Skipped because of later changes: ${parts.join(', ')}.`;
}
