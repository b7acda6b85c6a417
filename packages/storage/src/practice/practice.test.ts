import { contentOf, LIMITS, progressFrom } from '@aqb/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { choiceQuestion, openDevice, sql } from '../../testing';
import {
  addQuestions,
  applyAiGrade,
  countHistory,
  countMistakes,
  countRuns,
  jumpInRun,
  listRuns,
  readRunVerdicts,
  createBank,
  createWorkspace,
  deleteWorkspace,
  finishRun,
  judgeAttempt,
  listHistory,
  listRunAttempts,
  listUnfinishedRuns,
  measureSource,
  moveInRun,
  readAttempt,
  readDailyResults,
  readQuestion,
  readRunStep,
  readRunTotals,
  retryMistakes,
  rewriteQuestions,
  saveUngradedAnswer,
  selectedIds,
  startListedRun,
  startRun,
  submitAnswer,
} from '..';

const DAY = 24 * 60 * 60 * 1000;
const RIGHT = { selectedKeys: ['A'] };
const WRONG = { selectedKeys: ['B'] };
const ALL_TIME = { from: '2000-01-01', to: '2100-01-01' };

let database, clock, workspaceId, bankId, ids;

const read = (query, ...rest) => database.read((db) => query(db, ...rest));
const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
const setTime = (moment) => (clock.offset = Date.parse(moment) - Date.now());

async function addBank(workspace, questions) {
  const bank = await write(createBank, workspace, 'Bank');
  return [bank, await write(addQuestions, { bankId: bank, folderId: null }, questions)];
}

async function answer(questionId, given, { runId = null, place = null, command = submitAnswer } = {}) {
  const { versionId } = await read(readQuestion, questionId);
  return write(command, { runId, place, versionId, answer: given, durationSec: 3.4 });
}

const change = (kind, id, patch) => database.write((tx) => tx.update(kind, sql`id = ${id}`, patch));
const wrongSet = () => read(selectedIds, { filter: { workspaceId, inWrongSet: true } });
const history = (filter = {}) => read(listHistory, { workspaceId, ...filter }, undefined, 500);
const start = (plan = {}) =>
  write(startRun, {
    title: 'Bank',
    source: { workspaceId, bankId },
    order: 'sequential',
    count: null,
    ...plan,
  });

/** Answers a run's questions in turn, skipping on null. Resolves to the questions that it met. */
async function play(runId, answers) {
  const met = [];
  for (const given of answers) {
    const { run, question } = await read(readRunStep, runId);
    met.push(question.id);
    if (given) await answer(question.id, given, { runId, place: run.index });
    await write(moveInRun, run, 'next');
  }
  return met;
}

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
  [bankId, ids] = await addBank(
    workspaceId,
    ['One', 'Two', 'Three', 'Four', 'Five'].map((stem) => choiceQuestion(stem)),
  );
});

describe('an attempt', () => {
  it('leaves the Wrong set after two right answers, even when the clock goes back between them', async () => {
    await answer(ids[0], WRONG);
    clock.offset = -400 * DAY;
    await answer(ids[0], RIGHT);
    expect(await wrongSet()).toEqual([ids[0]]);
    await answer(ids[0], RIGHT);
    expect(await wrongSet()).toEqual([]);
  });

  it('keeps its first grade through overrides, which the Wrong set follows', async () => {
    const id = await answer(ids[0], WRONG);
    await write(judgeAttempt, id, 'partial');
    await write(judgeAttempt, id, 'right');
    const firstGrade = { verdict: 'wrong', score: 0, gradedBy: 'local' };
    expect(await read(readAttempt, id)).toMatchObject({ verdict: 'right', gradedBy: 'self', firstGrade });
    expect(await wrongSet()).toEqual([]);
    await write(judgeAttempt, id, 'wrong');
    expect(await read(readAttempt, id)).toMatchObject({ ...firstGrade, firstGrade: null });
    expect(await wrongSet()).toEqual([ids[0]]);
  });

  it('counts for nothing while it is ungraded, and can be graded later', async () => {
    const [, [essay]] = await addBank(workspaceId, [
      contentOf('open', { stem: 'Why?', referenceAnswer: 'So.' }),
    ]);
    const id = await answer(essay, { typedAnswer: 'Because', imageIds: [] });
    expect(await read(readDailyResults, { workspaceId, ...ALL_TIME })).toEqual([]);
    await write(applyAiGrade, id, { score: 55, feedback: 'Say more.', sample: true });
    const attempt = await read(readAttempt, id);
    expect(attempt).toMatchObject({ verdict: 'partial', gradedBy: 'ai', firstGrade: null, aiSample: true });
    expect(attempt.answer).toEqual({ typedAnswer: 'Because' });
    expect(await wrongSet()).toEqual([essay]);
  });

  it('is completed by Submit after an early save, and a second Submit changes nothing', async () => {
    const runId = await start();
    const id = await answer(ids[0], {}, { runId, command: saveUngradedAnswer });
    expect(await answer(ids[0], WRONG, { runId })).toBe(id);
    expect(await answer(ids[0], RIGHT, { runId })).toBe(id);
    expect(await history()).toMatchObject([{ id, verdict: 'wrong' }]);
  });

  it('shows the version answered, follows a merge and outlives its question and bank', async () => {
    const id = await answer(ids[0], WRONG);
    await write(rewriteQuestions, [{ id: ids[0], content: choiceQuestion('Reworded') }]);
    expect(await read(readAttempt, id)).toMatchObject({
      content: { stem: 'One' },
      outdated: true,
      durationSec: 3,
    });
    await change('questions', ids[0], { deleted: true, mergedIntoId: ids[1] });
    expect(await history()).toMatchObject([{ questionId: ids[1], questionDeleted: false }]);
    await change('banks', bankId, { deleted: true });
    expect(await history()).toMatchObject([{ content: { stem: 'One' }, questionDeleted: true }]);
  });

  it('opens with a damaged answer, and refuses an oversized one', async () => {
    const id = await answer(ids[0], WRONG);
    await change('attempts', id, { answer: '{"selectedKeys":[' });
    expect(await read(readAttempt, id)).toMatchObject({ verdict: 'wrong', answer: null });
    await expect(answer(ids[1], { typedAnswer: 'x'.repeat(LIMITS.fieldLength + 1) })).rejects.toThrow(
      'at most',
    );
  });
});

describe('a run', () => {
  it('cannot start without a bank or a question, and says why', async () => {
    const empty = await write(createWorkspace, 'Empty');
    await expect(start({ source: { workspaceId: empty } })).rejects.toThrow('needs a question bank');
    await expect(start({ source: { workspaceId, favorite: true } })).rejects.toThrow('no questions');
  });

  it('passes over deleted questions both ways, and a double press moves once', async () => {
    const runId = await start();
    const { run } = await read(readRunStep, runId);
    await change('questions', ids[1], { deleted: true });
    await Promise.all([write(moveInRun, run, 'next'), write(moveInRun, run, 'next')]);
    const third = await read(readRunStep, runId);
    expect(third.question.id).toBe(ids[2]);
    await write(moveInRun, third.run, 'previous');
    expect(await read(listUnfinishedRuns, workspaceId)).toMatchObject([{ id: runId, index: 0, length: 5 }]);
    await change('banks', bankId, { deleted: true });
    expect(await read(listUnfinishedRuns, workspaceId)).toEqual([]);
  });

  it('sums up what was reached, and offers its mistakes again', async () => {
    const runId = await start();
    await play(runId, [RIGHT, null, WRONG]);
    await write(finishRun, runId);
    expect(await read(readRunStep, runId)).toMatchObject({ run: { length: 3 }, question: null });
    expect(await read(readRunTotals, runId)).toEqual({
      right: 1,
      partial: 0,
      wrong: 1,
      ungraded: 0,
      durationSec: 6,
      earned: 0,
      pending: 0,
    });
    expect(await read(listRunAttempts, runId, undefined, 9)).toMatchObject([
      { verdict: 'right' },
      { verdict: 'wrong' },
    ]);
    expect(await play(await write(retryMistakes, runId), [RIGHT])).toEqual([ids[2]]);
    expect(await read(listUnfinishedRuns, workspaceId)).toEqual([]);
  });

  it('continues where the last sequential run of its source stopped', async () => {
    const source = { bankId, tagIds: [], search: '', favorite: false, workspaceId };
    expect(await read(measureSource, source)).toEqual({ total: 5, remaining: 0 });
    await play(await start({ count: 2 }), [RIGHT, RIGHT]);
    const shuffled = await play(await start({ order: 'shuffled' }), Array(5).fill(RIGHT));
    expect(shuffled.sort()).toEqual(ids);
    await start();
    expect(await read(measureSource, source)).toEqual({ total: 5, remaining: 3 });
    expect(await play(await start({ source, order: 'continued' }), [RIGHT, RIGHT, RIGHT])).toEqual(
      ids.slice(2),
    );
    expect(await read(measureSource, source)).toEqual({ total: 5, remaining: 0 });
    expect(await read(listUnfinishedRuns, workspaceId)).toEqual([]);
  });

  it('leaves paused questions out, also when they are paused on the way', async () => {
    await change('questions', ids[0], { paused: true });
    expect(await read(measureSource, { workspaceId })).toMatchObject({ total: 4 });
    const runId = await start();
    await change('questions', ids[2], { paused: true });
    expect(await play(runId, [WRONG, WRONG, WRONG])).toEqual([ids[1], ids[3], ids[4]]);
    expect(await read(readRunStep, runId)).toMatchObject({ run: { length: 3 } });
    await change('questions', ids[1], { paused: true });
    await change('questions', ids[3], { deleted: true });
    expect(await read(countMistakes, runId)).toBe(1);
    expect(await play(await write(retryMistakes, runId), [RIGHT])).toEqual([ids[4]]);
  });

  it('keeps its skips when it is finished further back', async () => {
    const runId = await start();
    await play(runId, [RIGHT, null, null]);
    await write(jumpInRun, runId, 0);
    expect(await read(readRunVerdicts, runId)).toEqual({ 0: 'right' });
    await write(finishRun, runId);
    expect(await read(readRunStep, runId)).toMatchObject({ run: { length: 3 } });
  });

  it('continues at a question whose answer awaits its grade', async () => {
    const runId = await start();
    await play(runId, [RIGHT]);
    await answer(ids[1], {}, { runId, place: 1, command: saveUngradedAnswer });
    expect(await play(await start({ order: 'continued' }), [RIGHT])).toEqual([ids[1]]);
  });

  it('is listed in History with its score, once it has an answer', async () => {
    const [otherBank] = await addBank(workspaceId, [choiceQuestion('Elsewhere')]);
    const first = await start({ count: 2 });
    await play(first, [RIGHT, WRONG]);
    const second = await start({ source: { workspaceId, inWrongSet: true }, title: '' });
    await play(second, [RIGHT]);
    await start();
    const [newest] = await read(listRuns, { workspaceId }, undefined, 1);
    expect(newest).toMatchObject({
      id: second,
      titleCode: 'wrong',
      title: '',
      totals: { right: 1, wrong: 0 },
    });
    expect(await read(listRuns, { workspaceId }, newest, 9)).toMatchObject([
      { id: first, totals: { right: 1, wrong: 1 } },
    ]);
    expect(await read(countRuns, { workspaceId, bankId })).toBe(2);
    expect(await read(countRuns, { workspaceId, bankId: otherBank })).toBe(0);
  });

  it('asks a question that is listed twice afresh, and keeps both attempts', async () => {
    const questionIds = [ids[2], ids[0], ids[2]];
    const runId = await write(startListedRun, { workspaceId, titleCode: 'today', title: '', questionIds });
    expect(await play(runId, [WRONG, RIGHT])).toEqual([ids[2], ids[0]]);
    expect(await read(readRunStep, runId)).toMatchObject({ question: { id: ids[2] }, attempt: null });
    await play(runId, [RIGHT]);
    expect(await read(readRunTotals, runId)).toMatchObject({ right: 2, wrong: 1 });
  });

  it('can take the questions of a part of History', async () => {
    setTime('2026-03-01T12:00Z');
    await answer(ids[0], WRONG);
    setTime('2026-03-02T12:00Z');
    await answer(ids[1], RIGHT);
    await answer(ids[2], WRONG);
    const runId = await start({
      source: { workspaceId, answered: { verdict: 'wrong', from: '2026-03-02' } },
    });
    expect(await read(readRunStep, runId)).toMatchObject({ run: { length: 1 }, question: { id: ids[2] } });
  });
});

describe('history and statistics', () => {
  it('keep an attempt on the date that the learner lived through', async () => {
    clock.timeZone = 'Europe/Berlin';
    setTime('2026-07-01T22:30Z');
    await answer(ids[0], RIGHT);
    setTime('2026-12-10T12:00Z');
    for (const timeZone of ['Europe/Berlin', 'America/Los_Angeles']) {
      clock.timeZone = timeZone;
      expect(await read(readDailyResults, { workspaceId, ...ALL_TIME })).toEqual([
        { day: '2026-07-02', right: 1, partial: 0, wrong: 0 },
      ]);
      expect(await history({ from: '2026-07-02', to: '2026-07-02' })).toHaveLength(1);
    }
  });

  it('keep workspaces apart, and lose a deleted one', async () => {
    const other = await write(createWorkspace, 'Other');
    const [, [question]] = await addBank(other, [choiceQuestion('Elsewhere')]);
    setTime('2026-03-01T12:00Z');
    await answer(ids[0], RIGHT);
    await answer(question, WRONG);
    const results = (id) => read(readDailyResults, { workspaceId: id, ...ALL_TIME });
    expect(await results(other)).toMatchObject([{ right: 0, wrong: 1 }]);
    expect(await results(null)).toMatchObject([{ right: 1, wrong: 1 }]);
    expect(await history()).toHaveLength(1);
    await write(deleteWorkspace, other, 'Other');
    expect(await results(null)).toMatchObject([{ right: 1, wrong: 0 }]);
  });

  it('agree with a plain list of attempts, under any filter and page size', async () => {
    const verdict = fc.constantFrom('right', 'partial', 'wrong');
    const dayOf = (number) => `2026-03-0${number}`;
    const day = fc.integer({ min: 1, max: 9 }).map(dayOf);
    const made = fc.record({ bank: fc.nat(1), day, override: fc.option(verdict) });
    const asked = fc.record({ bank: fc.nat(1), verdict, from: day, to: day }, { requiredKeys: [] });

    const agree = async (attempts, { bank, ...wanted }, limit) => {
      ({ database, clock, workspaceId } = await openDevice());
      const banks = [];
      for (const stem of ['A', 'B']) banks.push(await addBank(workspaceId, [choiceQuestion(stem)]));
      const model = [];
      for (const each of attempts) {
        setTime(`${each.day}T12:00Z`);
        const id = await answer(banks[each.bank][1][0], WRONG);
        if (each.override) await write(judgeAttempt, id, each.override);
        model.push({ ...(await read(readAttempt, id)), bank: each.bank, verdict: each.override ?? 'wrong' });
      }
      const expected = model
        .filter(
          (each) => each.bank === (bank ?? each.bank) && each.verdict === (wanted.verdict ?? each.verdict),
        )
        .filter((each) => each.day >= (wanted.from ?? '') && each.day <= (wanted.to ?? '9'))
        .sort((a, b) => b.day.localeCompare(a.day) || b.createdAt - a.createdAt || b.id - a.id);

      const filter = { workspaceId, bankId: banks[bank]?.[0], ...wanted };
      const paged = [];
      for (let page; !page || page.length === limit; paged.push(...page)) {
        page = await read(listHistory, filter, paged.at(-1), limit);
      }
      expect(paged.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      expect(await read(countHistory, filter)).toBe(expected.length);
      expect(await read(readQuestion, banks[0][1][0])).toMatchObject(
        progressFrom(model.filter((each) => each.bank === 0).map((each) => each.verdict)),
      );
      await database.close();
    };
    await fc.assert(
      fc.asyncProperty(
        fc.array(made, { maxLength: 20, size: 'max' }),
        asked,
        fc.integer({ min: 1, max: 4 }),
        agree,
      ),
      { seed: 7, numRuns: 30 },
    );
  }, 30_000);
});
