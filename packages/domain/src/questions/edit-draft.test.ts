// An old draft meeting a question, or a place, that has changed since.
import { expect, test } from 'vitest';

import { keepingOrder } from '../lists';
import { contentOf } from './content';
import { editDraftSchema, rebaseDraft, relocateDraft } from './edit-draft';

const at = (bankId, folderId, stem = '') => ({
  content: contentOf('open', { stem }),
  tags: [],
  reference: '',
  place: { bankId, folderId },
});

test('a new question is filed where the learner is, unless they chose a folder for it', () => {
  expect(relocateDraft({ base: at(1, 1), edit: at(1, 1, 'x') }, at(1, 2)).edit).toEqual(at(1, 2, 'x'));
  expect(relocateDraft({ base: at(1, 1), edit: at(1, 3, 'x') }, at(1, 2)).edit).toEqual(at(1, 3, 'x'));
});

test('a draft that chose another folder does not take a question back to its old bank', () => {
  const draft = { base: at(1, 1), edit: at(1, 2, 'x') };
  expect(rebaseDraft(draft, at(1, 1)).edit).toEqual(at(1, 2, 'x'));
  expect(rebaseDraft(draft, at(7, null)).edit).toEqual(at(7, null, 'x'));
});

test('a draft without a reference leaves the saved one', () => {
  const { reference, ...old } = at(1, 1);
  const draft = editDraftSchema.parse({ base: old, edit: old });
  expect(rebaseDraft(draft, { ...old, reference: `${reference}T1A01` }).edit.reference).toBe('T1A01');
});

test('steps keep their order when a save moves a question to the top of its list', () => {
  expect(keepingOrder([1, 2, 3, 4], [3, 1, 2, 4], 3)).toEqual([1, 2, 3, 4]);
  expect(keepingOrder([1, 2, 3, 4], [9, 1, 8, 4], 3)).toEqual([9, 1, 8, 3, 4]);
});
