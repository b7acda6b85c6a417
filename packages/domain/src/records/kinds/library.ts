// Workspaces, banks, folders, tags and questions.
import { z } from 'zod';

import { LIMITS } from '../../limits';
import { TAG_COLORS } from '../../names';
import { questionSourceSchema } from '../../questions/content';
import type { KindDeclaration } from '../declaration';
import { document, flag, purgedText, reference, text, uuid, weakReference } from './fields';

export const LIBRARY_RECORDS = {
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
} as const satisfies Record<string, KindDeclaration>;
