// The data model as it leaves a device, in archives and through sync: UUIDs in place of local ids.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { TAG_COLORS } from '../names';
import { answerSchema, gradeSchema } from '../practice/answer';
import { questionSourceSchema } from '../questions/content';
import { LINK_ENDS } from './references';
import type { RecordKind } from './stamps';

const uuid = z.guid();
/** Milliseconds since 1970. */
const time = z.number().int().nonnegative();
const text = (length: number) => z.string().max(length);

/** Versioned JSON. It is checked where it is opened, so that a damaged or newer one still travels whole. */
const document = z.union([z.looseObject({}), z.string()]);

/** A link's id is the UUIDs of its two ends, joined by a colon. */
const link = z.object({ id: text(73), createdAt: time, updatedAt: time, deleted: z.boolean() });
const record = link.extend({ id: uuid });
/** A purged record is an empty shell: its name or content is gone. */
const trashable = record.extend({ deletionAt: time, purged: z.boolean() });

const RECORD_SCHEMAS = {
  workspaces: trashable.extend({ name: text(LIMITS.workspaceName) }),
  banks: trashable.extend({
    workspaceId: uuid,
    name: text(LIMITS.bankName),
    description: text(LIMITS.bankDescription),
  }),
  folders: trashable.extend({
    bankId: uuid,
    parentId: uuid.nullable(),
    name: text(LIMITS.folderName),
    sortIndex: z.number().int(),
  }),
  tags: record.extend({
    workspaceId: uuid,
    name: text(LIMITS.tagName),
    color: z.enum(TAG_COLORS),
    mergedIntoId: uuid.nullable(),
  }),
  questions: trashable.extend({
    versionId: uuid.nullable(),
    source: questionSourceSchema,
    bankId: uuid,
    folderId: uuid.nullable(),
    position: z.number().int(),
    placedAt: time,
    favorite: z.boolean(),
    favoriteAt: time,
    mergedIntoId: uuid.nullable(),
  }),
  questionVersions: record.extend({ questionId: uuid, content: document }),
  questionTags: link.extend({ questionId: uuid, tagId: uuid }),
  practiceRuns: record.extend({
    workspaceId: uuid,
    title: z.string(),
    sourceFilter: z.looseObject({}).nullable(),
    shuffled: z.boolean(),
    currentIndex: z.number().int().nonnegative(),
    endedAt: time.nullable(),
  }),
  runOrders: record.extend({ runId: uuid, questionIds: z.array(uuid) }),
  attempts: record.extend({
    runId: uuid.nullable(),
    questionId: uuid,
    versionId: uuid,
    day: z.iso.date(),
    durationSec: z.number().nonnegative(),
    answer: answerSchema.or(z.string()),
    ...gradeSchema.shape,
    firstGrade: gradeSchema.nullable(),
    aiFeedback: z.string().nullable(),
    aiSample: z.boolean(),
  }),
  tutorMessages: record.extend({
    attemptId: uuid,
    role: z.enum(['user', 'tutor']),
    text: z.string(),
    sample: z.boolean(),
  }),
  notes: trashable.extend({
    workspaceId: uuid,
    kind: z.enum(['rich', 'paper']),
    conflictOfId: uuid.nullable(),
    title: text(LIMITS.noteTitle),
    body: document,
  }),
  noteVersions: record.extend({ noteId: uuid, title: text(LIMITS.noteTitle), body: document }),
  noteElements: record.extend({ noteId: uuid, type: z.string(), element: document }),
  noteTags: link.extend({ noteId: uuid, tagId: uuid }),
  noteLinks: link.extend({ noteId: uuid, questionId: uuid, snapshot: document }),
} satisfies Record<RecordKind, z.ZodObject>;

/** A record of any kind. */
export type PortableRecord = z.infer<typeof link> & Record<string, unknown>;

export const fieldsOf = (kind: RecordKind): string[] => Object.keys(RECORD_SCHEMAS[kind].shape);

/** Sets a link's id from its ends, in place. */
export function withLinkId(kind: RecordKind, record: PortableRecord): PortableRecord {
  record.id = LINK_ENDS[kind]?.map((end) => record[end]).join(':') ?? record.id;
  return record;
}

/** The record without unknown fields, or what is wrong with it. */
export function checkRecord(
  kind: RecordKind,
  value: unknown,
): { record: PortableRecord } | { problem: string } {
  const result = RECORD_SCHEMAS[kind].safeParse(value);
  if (result.success) return { record: withLinkId(kind, result.data) };
  const [issue] = result.error.issues;
  return { problem: `${[kind, ...(issue?.path ?? [])].join('.')}: ${issue?.message}` };
}
