import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { contentOf, letteredOptions } from '../questions/content';
import { aiGrade, gradeLocally } from './grading';
import { progressFrom } from './progress';

const fillIn = (accepted, blankAnswers) =>
  gradeLocally(contentOf('blank', { blanks: accepted.map((each) => ({ accepted: each })) }), {
    blankAnswers,
  });

describe('fill-in grading', () => {
  it.each([
    ['Photosynthesis', ' photosynthesis', 100],
    ["Ohm's law", 'ohm\u2019s law', 100],
    ['vena\u00a0cava\u200b', 'vena  cava', 100],
    ['f(x)', '\u3000ｆ（ｘ）', 100],
    ['Barr\u00e9', 'Barre\u0301', 100],
    ['جا\u0626زة', 'جا\u064a\u0654زة', 100],
    ['ガス', 'ｶﾞｽ', 100],
    ['\ufb01brin', 'fibrin', 100],
    ['\u22125 \u00b5m', '-5 \u03bcm', 100],
    ['\u2f08口', '人口', 100],
    ['Barr\u00e9', 'Barre', 0],
    ['10²', '102', 0],
    ['ข้าว', 'ขาว', 0],
  ])('accepting %j, %j scores %i', (accepted, answer, score) => {
    expect(fillIn([[accepted]], [answer]).score).toBe(score);
  });

  it('matches each blank in its own place', () => {
    const salt = [
      ['sodium', 'Na'],
      ['chlorine', 'Cl'],
    ];
    expect(fillIn(salt, ['Cl', 'Na'])).toMatchObject({ verdict: 'wrong', score: 0 });
    expect(fillIn(salt, ['na'])).toMatchObject({ verdict: 'partial', score: 50 });
    expect(fillIn(salt, ['na', 'CHLORINE'])).toMatchObject({ verdict: 'right', score: 100 });
  });
});

it('counts a choice as right only for exactly the correct keys', () => {
  const keys = fc.shuffledSubarray([...'ABCD'], { minLength: 1 });
  fc.assert(
    fc.property(keys, keys, (correctKeys, selectedKeys) => {
      const content = contentOf('choice', { options: letteredOptions([...'wxyz']), correctKeys });
      const same = [...correctKeys].sort().join() === [...selectedKeys].sort().join();
      expect(gradeLocally(content, { selectedKeys }).verdict).toBe(same ? 'right' : 'wrong');
    }),
    { seed: 1 },
  );
});

it('turns AI scores into verdicts at 40 and 80', () => {
  expect([39, 40, 79, 80].map((score) => aiGrade(score).verdict)).toEqual([
    'wrong',
    'partial',
    'partial',
    'right',
  ]);
});

it('keeps a question in the Wrong set until two right answers in a row', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('right', 'wrong', 'partial', 'ungraded')), (verdicts) => {
      let owed = 0;
      for (const verdict of verdicts) {
        if (verdict === 'right') owed = Math.max(0, owed - 1);
        else if (verdict !== 'ungraded') owed = 2;
      }
      expect(progressFrom(verdicts).inWrongSet).toBe(owed > 0);
    }),
    { seed: 2 },
  );
});
