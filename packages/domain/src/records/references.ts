// How records name each other.
import type { RecordKind } from './stamps';

const TARGETS: Partial<Record<string, RecordKind>> = {
  workspaceId: 'workspaces',
  bankId: 'banks',
  folderId: 'folders',
  parentId: 'folders',
  tagId: 'tags',
  tagIds: 'tags',
  excludedTagIds: 'tags',
  questionId: 'questions',
  questionIds: 'questions',
  versionId: 'questionVersions',
  runId: 'practiceRuns',
  attemptId: 'attempts',
  noteId: 'notes',
  conflictOfId: 'notes',
};

/** The kind of record that a field names, if it names one. */
export const targetOf = (kind: RecordKind, field: string): RecordKind | undefined =>
  field === 'mergedIntoId' ? kind : TARGETS[field];

const OWNER_FIELDS: Record<RecordKind, string | null> = {
  workspaces: null,
  banks: 'workspaceId',
  folders: 'bankId',
  tags: 'workspaceId',
  questions: 'bankId',
  questionVersions: 'questionId',
  questionTags: 'questionId',
  practiceRuns: 'workspaceId',
  runOrders: 'runId',
  attempts: 'questionId',
  tutorMessages: 'attemptId',
  notes: 'workspaceId',
  noteVersions: 'noteId',
  noteElements: 'noteId',
  noteTags: 'noteId',
  noteLinks: 'noteId',
};

/** What a record belongs to. Following owners always ends at a workspace. */
export function ownerOf(kind: RecordKind): { field: string; kind: RecordKind } | null {
  const field = OWNER_FIELDS[kind];
  const ownerKind = field && targetOf(kind, field);
  return ownerKind ? { field, kind: ownerKind } : null;
}

export const LINK_ENDS: Partial<Record<RecordKind, [string, string]>> = {
  questionTags: ['questionId', 'tagId'],
  noteTags: ['noteId', 'tagId'],
  noteLinks: ['noteId', 'questionId'],
};

/** A link is known by its two ends, so it has no UUID of its own. */
export const isLink = (kind: RecordKind): boolean => kind in LINK_ENDS;
