// Every kind of record that outlives one device. Writes, undo, purging, archives and sync all work from this table.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { TAG_COLORS } from '../names';
import { answerSchema, gradeSchema } from '../practice/answer';
import { questionSourceSchema } from '../questions/content';
import type { KindDeclaration } from './declaration';

/** Rises with each release that adds a kind, a field, or anything inside a JSON field. */
export const RECORD_FORMAT = 2;

const uuid = z.guid();
/** Milliseconds since 1970. */
export const timeSchema = z.number().int().nonnegative();

const reference = <const Kind extends string>(references: Kind) => ({ schema: uuid, references });
const weakReference = <const Kind extends string>(references: Kind) =>
  ({ schema: uuid.nullable(), references, weak: true, default: null }) as const;
const text = (length: number) => ({ schema: z.string().max(length) });
const purgedText = (length: number) => ({ ...text(length), purgedTo: '' }) as const;
const flag = { schema: z.boolean(), default: false } as const;

/** Versioned JSON. It is checked where it is opened, so that a damaged or newer one still travels whole. */
const document = { schema: z.union([z.looseObject({}), z.string()]), json: true } as const;

/** What the keys of a question filter name. */
const FILTER_REFERENCES = {
  workspaceId: 'workspaces',
  bankId: 'banks',
  folderId: 'folders',
  tagIds: 'tags',
  excludedTagIds: 'tags',
} as const;

/** Owners come before what they own. */
export const RECORDS = {
  workspaces: {
    noun: 'workspace',
    trashable: true,
    editedField: 'name',
    pulled: 'first',
    fields: {
      name: purgedText(LIMITS.workspaceName),
      /** The app made it, and the learner has not renamed it. Format 1 showed that by the name alone. */
      starter: { ...flag, inferred: ({ name }) => name === 'My studies' },
      mergedIntoId: { ...weakReference('workspaces'), stamp: 'deletionAt' },
    },
  },
  banks: {
    noun: 'bank',
    owner: 'workspaceId',
    trashable: true,
    editedField: 'name',
    pulled: 'first',
    fields: {
      workspaceId: reference('workspaces'),
      name: purgedText(LIMITS.bankName),
      description: { ...purgedText(LIMITS.bankDescription), default: '' },
    },
  },
  folders: {
    noun: 'folder',
    owner: 'bankId',
    trashable: true,
    editedField: 'name',
    pulled: 'first',
    fields: {
      bankId: reference('banks'),
      parentId: weakReference('folders'),
      name: purgedText(LIMITS.folderName),
      sortIndex: { schema: z.int() },
    },
  },
  tags: {
    noun: 'tag',
    owner: 'workspaceId',
    editedField: 'name',
    pulled: 'first',
    fields: {
      workspaceId: reference('workspaces'),
      name: text(LIMITS.tagName),
      color: { schema: z.enum(TAG_COLORS) },
      mergedIntoId: weakReference('tags'),
    },
  },
  questions: {
    noun: 'question',
    owner: 'bankId',
    trashable: true,
    editedField: 'versionId',
    pulled: 'slicedIfNew',
    fields: {
      versionId: { schema: uuid.nullable(), references: 'questionVersions', purgedTo: null },
      source: { schema: questionSourceSchema },
      bankId: { ...reference('banks'), stamp: 'placedAt' },
      folderId: { ...weakReference('folders'), stamp: 'placedAt' },
      position: { schema: z.int(), stamp: 'placedAt' },
      favorite: { ...flag, stamp: 'favoriteAt' },
      paused: { ...flag, stamp: 'pausedAt' },
      reference: { ...text(LIMITS.reference), default: '', stamp: 'referenceAt' },
      mergedIntoId: { ...weakReference('questions'), stamp: 'deletionAt' },
    },
  },
  questionVersions: {
    noun: 'question version',
    owner: 'questionId',
    history: true,
    pulled: 'sliced',
    fields: { questionId: reference('questions'), content: document },
  },
  questionTags: {
    noun: 'question tag',
    owner: 'questionId',
    linkEnds: ['questionId', 'tagId'],
    pulled: 'slicedIfNew',
    fields: { questionId: reference('questions'), tagId: reference('tags') },
  },
  practiceRuns: {
    noun: 'practice run',
    owner: 'workspaceId',
    pulled: 'sliced',
    fields: {
      workspaceId: reference('workspaces'),
      title: { schema: z.string() },
      sourceFilter: {
        schema: z.looseObject({}).nullable(),
        json: true,
        nestedReferences: FILTER_REFERENCES,
        weak: true,
      },
      shuffled: flag,
      currentIndex: { schema: z.int().nonnegative(), default: 0 },
      endedAt: { schema: timeSchema.nullable(), default: null },
    },
  },
  runOrders: {
    noun: 'run order',
    owner: 'runId',
    pulled: 'withOwner',
    fields: {
      runId: reference('practiceRuns'),
      questionIds: { schema: z.array(uuid), json: true, references: 'questions' },
    },
  },
  attempts: {
    noun: 'attempt',
    owner: 'questionId',
    outlivesOwner: true,
    pulled: 'sliced',
    fields: {
      runId: weakReference('practiceRuns'),
      questionId: reference('questions'),
      versionId: reference('questionVersions'),
      day: { schema: z.iso.date() },
      durationSec: { schema: z.number().nonnegative() },
      answer: { schema: answerSchema.or(z.string()), json: true },
      verdict: { schema: gradeSchema.shape.verdict },
      score: { schema: gradeSchema.shape.score },
      gradedBy: { schema: gradeSchema.shape.gradedBy },
      firstGrade: { schema: gradeSchema.nullable(), json: true, default: null },
      aiFeedback: { schema: z.string().nullable(), default: null },
      aiSample: flag,
    },
  },
  tutorMessages: {
    noun: 'tutor message',
    owner: 'attemptId',
    pulled: 'sliced',
    fields: {
      attemptId: reference('attempts'),
      role: { schema: z.enum(['user', 'tutor']) },
      text: { schema: z.string() },
      sample: flag,
    },
  },
  notes: {
    noun: 'note',
    owner: 'workspaceId',
    trashable: true,
    pulled: 'first',
    fields: {
      workspaceId: { ...reference('workspaces'), stamp: 'placedAt' },
      kind: { schema: z.enum(['rich', 'paper']) },
      conflictOfId: weakReference('notes'),
      title: purgedText(LIMITS.noteTitle),
      body: { ...document, purgedTo: '' },
    },
  },
  noteVersions: {
    noun: 'note version',
    owner: 'noteId',
    history: true,
    pulled: 'first',
    fields: { noteId: reference('notes'), title: text(LIMITS.noteTitle), body: document },
  },
  noteElements: {
    noun: 'page element',
    owner: 'noteId',
    pulled: 'first',
    fields: { noteId: reference('notes'), type: { schema: z.string() }, element: document },
  },
  noteTags: {
    noun: 'note tag',
    owner: 'noteId',
    linkEnds: ['noteId', 'tagId'],
    pulled: 'first',
    fields: { noteId: reference('notes'), tagId: reference('tags') },
  },
  noteLinks: {
    noun: 'note link',
    owner: 'noteId',
    linkEnds: ['noteId', 'questionId'],
    pulled: 'sliced',
    fields: { noteId: reference('notes'), questionId: reference('questions'), snapshot: document },
  },
} as const satisfies Record<string, KindDeclaration>;
