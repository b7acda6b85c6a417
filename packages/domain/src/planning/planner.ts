// Chooses a day's questions, for the highest expected score on the day of the exam. Days are `dayNumber`s.
import type { Pause } from './adapting';
import type { Memory, MemoryModel } from './memory';

export interface Schedule {
  today: number;
  /** When the exam's date was set. */
  startDay: number;
  /** Without one, and once it has passed, the plan keeps recall near 90%. */
  examDay: number | null;
  dailyAmount: number;
}

/** How the plan's questions stood as the day began, and what has been done since. */
export interface PlanCounts {
  /** Not answered before today. */
  unseen: number;
  seen: number;
  /** Of the seen ones, those that were right the first time. */
  knownAtFirst: number;
  answeredToday: number;
  newToday: number;
  /** Questions that have rested for as long as `restBeforeReview` asks. */
  due: number;
}

export interface DayShare {
  reviews: number;
  fresh: number;
  /** The daily amount that would cover the unseen questions in time, if the plan's does not. */
  amountNeeded?: number;
}

/** New questions end this far along the way, which leaves the rest for reviewing them. */
const NEW_QUESTIONS_END = 0.7;
/** Without an exam, reviews are ranked as if there were one this many days ahead. */
const ROLLING_HORIZON = 30;
const MOST_ANSWERS_TO_LEARN = 5;

/** The days that are left to study on, today included. The exam's own day counts as one more. */
export const studyDaysLeft = ({ today, examDay }: Schedule): number | null =>
  examDay === null || examDay < today ? null : Math.max(1, examDay - today);

/** A question is not asked again until it has rested for this many times its stability, and at least a day. */
export const restBeforeReview = (model: MemoryModel, schedule: Schedule): number =>
  model.restUntil(studyDaysLeft(schedule) === null ? 0.9 : 0.985);

/** The chance of a right answer to an unseen question. It starts at a half, and follows first answers. */
export const chanceAtFirst = ({ seen, knownAtFirst }: Pick<PlanCounts, 'seen' | 'knownAtFirst'>): number =>
  (knownAtFirst + 2) / (seen + 4);

/** How many evenly spread answers to a new question gain the most each. A short plan is best spent that way. */
function answersToLearn(model: MemoryModel, days: number, atFirst: number): number {
  const expected = (memory: Memory | null, given: number, answers: number): number => {
    if (memory && given === answers) return model.recall(memory, days);
    const day = Math.floor((days * given) / answers);
    const right = memory ? model.recall(memory, day) : atFirst;
    const then = (outcome: boolean) => expected(model.after(memory, day, outcome), given + 1, answers);
    return right * then(true) + (1 - right) * then(false);
  };
  const gains = Array.from(
    { length: Math.min(days, MOST_ANSWERS_TO_LEARN) },
    (_, index) => (expected(null, 0, index + 1) - atFirst) / (index + 1),
  );
  return 1 + gains.indexOf(Math.max(...gains));
}

/** What is left of the day. It never depends on days that were missed, so they make no backlog. */
export function shareOfDay(model: MemoryModel, schedule: Schedule, counts: PlanCounts): DayShare {
  const { today, startDay, examDay, dailyAmount } = schedule;
  const left = Math.max(0, dailyAmount - counts.answeredToday);
  const days = studyDaysLeft(schedule);
  let quota = 0;
  let amountNeeded = 0;
  if (days !== null && examDay !== null && counts.unseen > 0) {
    const shareOfNew = Math.min(1, 1.2 / answersToLearn(model, days, chanceAtFirst(counts)));
    const daysForNew = Math.min(days, startDay + NEW_QUESTIONS_END * (examDay - startDay) - today);
    quota = Math.ceil(Math.min(counts.unseen / Math.max(1, daysForNew), shareOfNew * dailyAmount));
    amountNeeded = Math.ceil(counts.unseen / (shareOfNew * days));
  }
  // New questions also take up whatever the reviews leave.
  const wanted = Math.max(quota - counts.newToday, left - counts.due, 0);
  const fresh = Math.min(left, counts.unseen - counts.newToday, wanted);
  return {
    reviews: Math.min(counts.due, left - fresh),
    fresh,
    ...(amountNeeded > dailyAmount && { amountNeeded }),
  };
}

/**
 * What a review today adds to the expected score, less most of what the same review would add if it waited. So a
 * question that can wait gives way to one that is slipping. Today is day 0.
 */
function urgencyOf(model: MemoryModel, memory: Memory, days: number): number {
  const unreviewed = model.recall(memory, days);
  const gainOn = (day: number) => {
    const right = model.recall(memory, day);
    const then = (outcome: boolean) => model.recall(model.after(memory, day, outcome), days);
    return right * then(true) + (1 - right) * then(false) - unreviewed;
  };
  const later = days > 1 ? gainOn(Math.max(1, Math.round(0.3 * days))) : 0;
  return gainOn(0) - 0.7 * later + 0.05 * (1 - model.recall(memory, 0));
}

/** The nearest of the values that rise by a fifth each, which is closer than memory is ever known. */
const stepOf = (value: number): number => Math.round(5 * Math.log(value));

/** The most useful of the due questions first. Equal ones keep their order. */
export async function chooseReviews<Question extends Memory>(
  model: MemoryModel,
  schedule: Schedule,
  due: readonly Question[],
  count: number,
  pause?: Pause,
): Promise<Question[]> {
  const days = studyDaysLeft(schedule) ?? ROLLING_HORIZON;
  // Questions that are remembered alike are ranked together, so 50,000 cost little more than 500.
  const groups = new Map<number, { urgency: number; questions: Question[] }>();
  for (const [index, question] of due.entries()) {
    if (index % 500 === 499) await pause?.();
    const { stability, difficulty, right } = question;
    const rested = Math.max(1, schedule.today - question.day);
    const key = (stepOf(stability) * 100 + stepOf(rested)) * 100 + Math.round(difficulty) + (right ? 50 : 0);
    const group = groups.get(key);
    if (group) group.questions.push(question);
    else {
      const urgency = urgencyOf(model, { stability, difficulty, right, day: -rested }, days);
      groups.set(key, { urgency, questions: [question] });
    }
  }
  return [...groups.values()]
    .sort((one, other) => other.urgency - one.urgency)
    .flatMap(({ questions }) => questions)
    .slice(0, count);
}

/** A question with all that planning needs, for simulations. The app keeps the same in SQLite. */
export interface PlannedQuestion {
  memory: Memory | null;
  rightAtFirst: boolean;
}

/** A whole day's questions, from a list in the bank's order, as the day begins. */
export async function planDay<Question extends PlannedQuestion>(
  model: MemoryModel,
  schedule: Schedule,
  questions: readonly Question[],
): Promise<Question[]> {
  const rest = restBeforeReview(model, schedule);
  const unseen = questions.filter(({ memory }) => !memory);
  const due = questions.flatMap((question) => {
    const { memory } = question;
    return memory && schedule.today - memory.day >= Math.max(1, rest * memory.stability)
      ? { ...memory, question }
      : [];
  });
  const { reviews, fresh } = shareOfDay(model, schedule, {
    unseen: unseen.length,
    seen: questions.length - unseen.length,
    knownAtFirst: questions.filter(({ rightAtFirst }) => rightAtFirst).length,
    answeredToday: 0,
    newToday: 0,
    due: due.length,
  });
  const chosen = await chooseReviews(model, schedule, due, reviews);
  return [...chosen.map(({ question }) => question), ...unseen.slice(0, fresh)];
}
