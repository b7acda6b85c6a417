import fc from 'fast-check';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { expect, it } from 'vitest';

import { expectedScores, fitTraits, lastDayFitted, MemoryModel, planDay, shareOfDay } from '.';

const seeded = (seed) => () => (seed = (seed * 1664525 + 1013904223) % 2 ** 32) / 2 ** 32;

/** Follows a plan with a learner who forgets as `truth` says, and knows 40% of what they have not seen. */
function simulate(truth, { size, examDay, dailyAmount }, random) {
  const model = new MemoryModel();
  const questions = Array.from({ length: size }, () => ({ memory: null, rightAtFirst: false, history: [] }));
  const chance = ({ history }, day) => (history.length ? truth.recall(truth.memoryOf(history), day) : 0.4);
  const scheduleOn = (today) => ({ today, startDay: 0, examDay, dailyAmount });
  return {
    questions,
    scheduleOn,
    scoreOn: (day) => (100 * questions.reduce((sum, each) => sum + chance(each, day), 0)) / size,
    async study(from, to, choose = (today) => planDay(model, scheduleOn(today), questions)) {
      for (let day = from; day < to; day++) {
        for (const question of await choose(day)) {
          const right = random() < chance(question, day);
          if (!question.memory) question.rightAtFirst = right;
          question.history.push([day, right]);
          question.memory = model.after(question.memory, day, right);
        }
      }
    },
  };
}

it('remembers as the library’s own scheduler does', () => {
  const histories = fc.array(fc.tuple(fc.nat(40), fc.boolean()), { minLength: 1, maxLength: 12 });
  const property = fc.property(histories, (steps) => {
    let day = 0;
    const history = steps.map(([gap, right]) => [(day += gap), right]);
    const card = history.reduce(
      (before, [on, right]) => fsrs().next(before, on * 86_400_000, right ? Rating.Good : Rating.Again).card,
      createEmptyCard(new Date(0)),
    );
    expect(new MemoryModel().memoryOf(history).stability / card.stability).toBeCloseTo(1, 4);
  });
  fc.assert(property, { seed: 17 });
});

it('never asks for more than the day has left, and wastes none of it', () => {
  const count = fc.nat(300);
  const state = fc.record({
    unseen: count,
    seen: count,
    due: count,
    answeredToday: fc.nat(60),
    newToday: count,
  });
  const days = fc.record({
    today: fc.nat(50),
    examDay: fc.option(fc.nat(100)),
    dailyAmount: fc.integer({ min: 1, max: 80 }),
  });
  const property = fc.property(state, days, (drawn, schedule) => {
    const newToday = Math.min(drawn.newToday, drawn.unseen, drawn.answeredToday);
    const counts = {
      ...drawn,
      newToday,
      due: Math.min(drawn.due, drawn.seen),
      knownAtFirst: drawn.seen >> 1,
    };
    const { reviews, fresh } = shareOfDay(new MemoryModel(), { ...schedule, startDay: 0 }, counts);
    const left = Math.max(0, schedule.dailyAmount - counts.answeredToday);
    expect(reviews + fresh).toBe(Math.min(left, counts.due + counts.unseen - newToday));
    expect(Math.min(reviews, fresh, counts.due - reviews)).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 17, numRuns: 300 });
});

it('scores above going through the bank in order', async () => {
  const plan = { size: 200, examDay: 40, dailyAmount: 16 };
  const [planned, inOrder] = [1, 1].map((seed) =>
    simulate(new MemoryModel({ forgetting: 3 }), plan, seeded(seed)),
  );
  await planned.study(0, 40);
  await inOrder.study(0, 40, (day) =>
    Array.from({ length: 16 }, (_, at) => inOrder.questions[(16 * day + at) % 200]),
  );
  expect(planned.scoreOn(40)).toBeGreaterThan(inOrder.scoreOn(40) + 2);
});

it.each([
  ['an average', {}],
  ['a forgetful', { forgetting: 4, growth: -1 }],
  ['a mistake-repeating', { repeatedMistakes: 4 }],
  ['a retentive', { growth: 2, afterFirstRight: 2, afterFirstWrong: 2 }],
])('gives %s learner ranges that hold their true scores', async (_, traits) => {
  const learner = simulate(new MemoryModel(traits), { size: 300, examDay: 40, dailyAmount: 30 }, seeded(5));
  await learner.study(0, 18);
  const model = new MemoryModel(await fitTraits(learner.questions.map(({ history }) => history)));
  const questions = learner.questions.map((each) => ({ ...each, memory: model.memoryOf(each.history) }));
  const scores = await expectedScores(model, learner.scheduleOn(18), questions, {
    answers: 540,
    answeredToday: 0,
  });
  const holds = ({ low, high }, score) => {
    expect(score).toBeGreaterThanOrEqual(low);
    expect(score).toBeLessThanOrEqual(high);
    expect(high - low).toBeLessThan(22);
  };
  holds(scores.today, learner.scoreOn(18));
  await learner.study(18, 40);
  holds(scores.onExamDay, learner.scoreOn(40));
});

it('fits again only when the answers have grown', () => {
  const days = (count) => Array.from({ length: count }, (_, day) => [day, 10]);
  expect([2, 3, 4, 5, 6, 7].map((count) => lastDayFitted(days(count)))).toEqual([undefined, 2, 3, 4, 4, 6]);
});
