// How an entry of Trash is shown, there and in the preview of a restore.
import { counted, declarationOf, describeLabel, type RecordKind } from '@aqb/domain';
import type { TrashEntry } from '@aqb/storage';

import type { IconName } from '../../../components/kit';

const ICONS: Partial<Record<RecordKind, IconName>> = {
  workspaces: 'workspace',
  banks: 'library',
  folders: 'folder',
  tags: 'tag',
  notes: 'note',
  noteElements: 'pen',
  attempts: 'history',
};

export const iconOf = ({ kind }: TrashEntry): IconName => ICONS[kind] ?? 'list';

const nounOf = (kind: RecordKind) => declarationOf(kind).noun.replace(/^./, (first) => first.toUpperCase());

export const titleOf = ({ label, kind }: TrashEntry): string => describeLabel(label) || nounOf(kind);

export function describeEntry({ kind, label, questionCount, place }: TrashEntry): string {
  const titleSaysKind =
    kind === 'questions' || label.code === 'recordsInTrash' || label.code === 'elementsInTrash';
  const questions = questionCount > 0 && counted(questionCount, 'question');
  return [!titleSaysKind && nounOf(kind), questions, place && `in ${place}`].filter(Boolean).join(' · ');
}
