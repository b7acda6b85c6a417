// The score to expect on a plan's questions, today and on the day of the exam.
import type { Pause } from './adapting';
import type { Memory, MemoryModel } from './memory';
import { chanceAtFirst, planDay, type PlannedQuestion, type Schedule, studyDaysLeft } from './planner';

/** Whole percentages. */
export interface ScoreRange {
  low: number;
  high: number;
}

export interface ExpectedScores {
  today: ScoreRange;
  /** If the plan is followed. Missing without an exam ahead. */
  onExamDay?: ScoreRange;
}

export const ANSWERS_FOR_A_SCORE = 30;

/** The forecast follows this many questions through this many steps, however large the bank and long the plan. */
const FORECAST = { questions: 240, steps: 40 };
/** Spreads the forecast's right and wrong answers evenly, and the same way every time. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** To the model, an answer given today is certain until tomorrow, even a wrong one. So it is asked about tomorrow. */
const chanceToday = (model: MemoryModel, memory: Memory, today: number): number =>
  model.recall(memory, Math.max(today, memory.day + 1));

function meanChance(model: MemoryModel, questions: readonly PlannedQuestion[], day: number, atFirst: number) {
  const total = questions.reduce(
    (sum, { memory }) => sum + (memory ? chanceToday(model, memory, day) : atFirst),
    0,
  );
  return total / questions.length;
}

/** What following the plan adds to the score on the exam's day, over not studying at all. */
async function gainOfPlan(
  model: MemoryModel,
  schedule: Schedule,
  questions: readonly PlannedQuestion[],
  { atFirst, days, answeredToday }: { atFirst: number; days: number; answeredToday: number },
  pause?: Pause,
): Promise<number> {
  const spacing = Math.max(1, questions.length / FORECAST.questions);
  const sample = questions
    .filter((_, index) => Math.floor(index / spacing) !== Math.floor((index - 1) / spacing))
    .map((question) => ({ ...question }));
  const examDay = schedule.today + days;
  const unstudied = meanChance(model, sample, examDay, atFirst);
  const stride = Math.ceil(days / FORECAST.steps);
  let answers = -Math.min(answeredToday, schedule.dailyAmount) / spacing;
  let luck = 0;
  for (let today = schedule.today; today < examDay; today += stride) {
    await pause?.();
    answers += (schedule.dailyAmount * Math.min(stride, examDay - today)) / spacing;
    const dailyAmount = Math.floor(answers);
    answers -= dailyAmount;
    for (const question of await planDay(model, { ...schedule, today, dailyAmount }, sample)) {
      luck = (luck + GOLDEN_RATIO) % 1;
      const right = luck < (question.memory ? model.recall(question.memory, today) : atFirst);
      if (!question.memory) question.rightAtFirst = right;
      question.memory = model.after(question.memory, today, right);
    }
  }
  return meanChance(model, sample, examDay, atFirst) - unstudied;
}

const rangeAround = (score: number, below: number, above = below): ScoreRange => ({
  low: Math.max(0, Math.floor(100 * (score - below))),
  high: Math.min(100, Math.ceil(100 * (score + above))),
});

/** Null until there are enough answers to judge by. */
export async function expectedScores(
  model: MemoryModel,
  schedule: Schedule,
  questions: readonly PlannedQuestion[],
  { answers, answeredToday }: { answers: number; answeredToday: number },
  pause?: Pause,
): Promise<ExpectedScores | null> {
  const seen = questions.filter(({ memory }) => memory).length;
  if (answers < ANSWERS_FOR_A_SCORE || seen < Math.min(questions.length, 20) || seen === 0) return null;

  const atFirst = chanceAtFirst({ seen, knownAtFirst: questions.filter((each) => each.rightAtFirst).length });
  // First answers tell of the unseen questions, and later ones of how this learner forgets.
  const doubtOfUnseen = 1.65 * Math.sqrt((atFirst * (1 - atFirst)) / (seen + 4));
  const doubtOfSeen = 0.02 + 0.8 / Math.sqrt(answers - seen + 40);
  const shareSeen = seen / questions.length;
  const doubt = shareSeen * doubtOfSeen + (1 - shareSeen) * Math.max(0.02, doubtOfUnseen);

  const today = rangeAround(meanChance(model, questions, schedule.today, atFirst), doubt);
  const days = studyDaysLeft(schedule);
  if (days === null) return { today };

  const gain = await gainOfPlan(model, schedule, questions, { atFirst, days, answeredToday }, pause);
  const score = meanChance(model, questions, schedule.today + days, atFirst) + gain;
  const doubtThen = Math.max(doubt, doubtOfSeen);
  // Real days get missed, so the range reaches further down than up.
  return { today, onExamDay: rangeAround(score, doubtThen + 0.1 * Math.abs(gain), doubtThen) };
}

const WEAK = { listed: 3, fewestSeen: 3, recallBelow: 0.8 };

/** The groups, such as folders, whose seen questions are remembered worst. `memories` has each seen question's. */
export function weakestOf<Group extends { questionIds: readonly number[] }>(
  model: MemoryModel,
  today: number,
  groups: readonly Group[],
  memories: ReadonlyMap<number, Memory>,
): (Omit<Group, 'questionIds'> & { seen: number; missed: number })[] {
  return groups
    .map(({ questionIds, ...group }) => {
      const seen = questionIds.map((id) => memories.get(id)).filter((memory) => memory !== undefined);
      const recall = seen.reduce((sum, memory) => sum + chanceToday(model, memory, today), 0) / seen.length;
      return {
        recall,
        spot: { ...group, seen: seen.length, missed: seen.filter(({ right }) => !right).length },
      };
    })
    .filter(({ spot, recall }) => spot.seen >= WEAK.fewestSeen && recall < WEAK.recallBelow)
    .sort((one, other) => one.recall - other.recall)
    .slice(0, WEAK.listed)
    .map(({ spot }) => spot);
}
