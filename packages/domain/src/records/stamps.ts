// The kinds of record that outlive one device, and which stamp guards each of their fields.

/** Parents come before the records that name them. */
export const RECORD_KINDS = [
  'workspaces',
  'banks',
  'folders',
  'tags',
  'questions',
  'questionVersions',
  'questionTags',
  'practiceRuns',
  'runOrders',
  'attempts',
  'tutorMessages',
  'notes',
  'noteVersions',
  'noteElements',
  'noteTags',
  'noteLinks',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const TRASHABLE_KINDS = ['workspaces', 'banks', 'folders', 'questions', 'notes'] as const;
export type TrashableKind = (typeof TRASHABLE_KINDS)[number];

export const isTrashable = (kind: RecordKind): kind is TrashableKind =>
  TRASHABLE_KINDS.some((each) => each === kind);

export type Stamp = 'updatedAt' | 'deletionAt' | 'placedAt' | 'favoriteAt';

const QUESTION_STAMPS: Partial<Record<string, Stamp>> = {
  bankId: 'placedAt',
  folderId: 'placedAt',
  position: 'placedAt',
  favorite: 'favoriteAt',
  mergedIntoId: 'deletionAt',
};

/**
 * Fields under different stamps never overwrite each other between devices. So moving a question keeps
 * a key that was fixed elsewhere, and only a restore, never an edit, outranks a delete.
 */
export function stampOf(kind: RecordKind, field: string): Stamp {
  if (field === 'deleted' && isTrashable(kind)) return 'deletionAt';
  return (kind === 'questions' && QUESTION_STAMPS[field]) || 'updatedAt';
}

export const stampsOf = (kind: RecordKind): Stamp[] =>
  kind === 'questions'
    ? ['updatedAt', 'deletionAt', 'placedAt', 'favoriteAt']
    : isTrashable(kind)
      ? ['updatedAt', 'deletionAt']
      : ['updatedAt'];
