// Runs, attempts, tutor threads and the presets of mock exams.
import { z } from 'zod';

import { answerSchema, gradeSchema } from '../../practice/answer';
import { EXAM_LIMITS } from '../../practice/exam-preset';
import { titleCodeSchema } from '../../practice/run-title';
import type { KindDeclaration } from '../declaration';
import {
  document,
  FILTER_REFERENCES,
  flag,
  reference,
  text,
  timeSchema,
  uuid,
  weakReference,
} from './fields';

export const PRACTICE_RECORDS = {
  practiceRuns: {
    noun: 'practice run',
    owner: 'workspaceId',
    pulled: 'sliced',
    fields: {
      workspaceId: reference('workspaces'),
      titleCode: { schema: titleCodeSchema, default: 'questions' },
      title: { schema: z.string() },
      sourceFilter: {
        schema: z.looseObject({}).nullable(),
        json: true,
        nestedReferences: FILTER_REFERENCES,
        weak: true,
      },
      shuffled: flag,
      currentIndex: { schema: z.int().nonnegative(), default: 0 },
      furthestIndex: { schema: z.int().nonnegative(), default: 0 },
      optionSeed: { schema: z.int().nullable(), default: null },
      exam: { schema: z.looseObject({}).nullable(), json: true, default: null },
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
      place: { schema: z.int().nonnegative().nullable(), default: null },
      questionId: reference('questions'),
      versionId: reference('questionVersions'),
      day: { schema: z.iso.date() },
      durationSec: { schema: z.number().nonnegative() },
      answer: { schema: answerSchema.or(z.string()), json: true },
      verdict: { schema: gradeSchema.shape.verdict },
      score: { schema: gradeSchema.shape.score },
      gradedBy: { schema: gradeSchema.shape.gradedBy },
      points: { schema: z.number().nonnegative().nullable(), default: null },
      firstGrade: { schema: gradeSchema.nullable(), json: true, default: null },
      regradedVersionId: weakReference('questionVersions'),
      regradedAnswer: { schema: answerSchema.nullable(), json: true, default: null },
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
  examPresets: {
    noun: 'mock exam',
    owner: 'workspaceId',
    pulled: 'sliced',
    fields: {
      workspaceId: reference('workspaces'),
      name: text(EXAM_LIMITS.name),
      settings: { ...document, nestedReferences: { ...FILTER_REFERENCES, tagId: 'tags' } },
    },
  },
} as const satisfies Record<string, KindDeclaration>;
