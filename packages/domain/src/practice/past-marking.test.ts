import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from '../questions/content';
import { markingToShow } from './past-marking';

const keyed = (key, texts = ['54', '56', '58']) =>
  contentOf('choice', { stem: '7×8?', options: letteredOptions(texts), correctKeys: [key] });
const pick = (key) => ({ selectedKeys: [key] });
const WRONG = { verdict: 'wrong', score: 0, gradedBy: 'local', regrade: null, content: keyed('A') };

it('shows the version that was answered until a regrade is accepted, and the new key afterwards', () => {
  const attempt = { ...WRONG, answer: pick('B'), current: keyed('B') };
  expect(markingToShow(attempt)).toMatchObject({
    content: keyed('A'),
    key: 'answered',
    onOffer: { score: 100 },
  });
  const regrade = { content: keyed('B'), answer: pick('B') };
  expect(markingToShow({ ...attempt, verdict: 'right', score: 100, regrade })).toMatchObject({
    ...regrade,
    key: 'regraded',
    onOffer: null,
  });
});

it('shows today’s key for an answer that is wrong by both, and names a pick that has gone', () => {
  const current = keyed('B', ['54', '56', 'Sixty-four']);
  expect(markingToShow({ ...WRONG, answer: pick('C'), current })).toMatchObject({
    content: current,
    key: 'today',
    lostPicks: ['58'],
  });
});

it('offers a regrade for an answer that earlier rules failed, unless the learner has judged it', () => {
  const content = contentOf('blank', { blanks: [{ accepted: ['2x + 1'] }] });
  const attempt = { ...WRONG, content, current: content, answer: { blankAnswers: ['2x+1'] } };
  expect(markingToShow(attempt).onOffer).toMatchObject({ verdict: 'right' });
  expect(markingToShow({ ...attempt, gradedBy: 'self' }).onOffer).toBeNull();
});

it('knows a regrade of format 1 by its score', () => {
  const current = { ...keyed('B'), stem: 'What is 7×8?' };
  const attempt = { ...WRONG, verdict: 'right', score: 100, answer: pick('B'), current };
  expect(markingToShow(attempt)).toMatchObject({ content: current, key: 'regraded' });
});
