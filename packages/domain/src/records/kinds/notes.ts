// Notes, and what they hold and link to.
import { z } from 'zod';

import { LIMITS } from '../../limits';
import type { KindDeclaration } from '../declaration';
import { document, purgedText, reference, text, weakReference } from './fields';

export const NOTE_RECORDS = {
  notes: {
    noun: 'note',
    owner: 'workspaceId',
    trashable: true,
    large: true,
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
    large: true,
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
