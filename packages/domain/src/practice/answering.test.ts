import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from '../questions/content';
import { answerInDraft, fitAnswer, isEmptyAnswer, withOption } from './answering';

const choice = (...correctKeys) =>
  contentOf('choice', { options: letteredOptions(['x', 'y', 'z']), correctKeys });

it('replaces the pick where one option is correct, and toggles where several are', () => {
  const picked = { selectedKeys: ['A'] };
  expect(withOption(choice('C'), picked, 'B')).toEqual({ selectedKeys: ['B'] });
  expect(withOption(choice('A', 'C'), picked, 'B')).toEqual({ selectedKeys: ['A', 'B'] });
  expect(withOption(choice('A', 'C'), picked, 'A')).toEqual({ selectedKeys: [] });
});

it('does not hand in a pick whose option was removed meanwhile', () => {
  expect(fitAnswer(choice('A'), { selectedKeys: ['D', 'A'], typedAnswer: 'old' })).toEqual({
    selectedKeys: ['A'],
  });
});

it('takes spaces for no answer', () => {
  expect(isEmptyAnswer({ blankAnswers: [' ', ''] })).toBe(true);
  expect(isEmptyAnswer({ blankAnswers: ['', '0'] })).toBe(false);
});

it('drops the picks of a draft whose options were edited since', () => {
  const options = letteredOptions(['Montreal', 'Toronto']);
  const draft = { answer: { selectedKeys: ['A', 'B'] }, seconds: 1, options };
  const picks = (texts, correctKeys) =>
    answerInDraft(contentOf('choice', { options: letteredOptions(texts), correctKeys }), draft).selectedKeys;
  expect(picks(['Montreal', 'Toronto'], ['A', 'B'])).toEqual(['A', 'B']);
  expect(picks(['Ottawa', 'Toronto'], ['A', 'B'])).toEqual(['B']);
  expect(picks(['Montreal', 'Toronto'], ['A'])).toEqual([]);
});
