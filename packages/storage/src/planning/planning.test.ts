import { dayNumber, MemoryModel, shiftDay } from '@aqb/domain';
import { beforeEach, expect, it } from 'vitest';

import { choiceQuestion, openDevice, sql } from '../../testing';
import { addQuestions, createBank, createWorkspace, deleteBank, moveBank, readQuestion } from '../library';
import { judgeAttempt, listUnfinishedRuns, submitAnswer } from '../practice';
import { undoChange } from '../undo/undo';
import {
  adaptMemory,
  deletePlan,
  isMemoryOutdated,
  listPlans,
  movePlansWithBank,
  readBankProgress,
  readPlanDay,
  readReadiness,
  savePlan,
  startToday,
} from '.';

const FIRST_DAY = '2027-03-01';
let database, clock, workspaceId, bankId, ids, today;

const read = (query, ...rest) => database.read((db) => query(db, ...rest));
const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
const thePlan = async () => (await read(listPlans, workspaceId))[0];
const theDay = async () => read(readPlanDay, await thePlan(), today);
const plan = (days, dailyAmount, bankIds = [bankId]) =>
  write(savePlan, workspaceId, { bankIds, examDay: days && shiftDay(FIRST_DAY, days), dailyAmount });

function goToDay(day) {
  today = shiftDay(FIRST_DAY, day);
  clock.offset = Date.parse(`${today}T12:00Z`) - Date.now();
}

async function addBank(name, count) {
  const bank = await write(createBank, workspaceId, name);
  const questions = Array.from({ length: count }, (_, at) => ({
    ...choiceQuestion(`${name} ${at}`),
    tags: [at % 2 ? 'odd' : 'even'],
    folder: [at % 2 ? 'Optics' : 'Waves'],
  }));
  return [bank, await write(addQuestions, { bankId: bank, folderId: null }, questions)];
}

async function answer(questionId, right, inRun = { runId: null, place: null }) {
  const { versionId } = await read(readQuestion, questionId);
  const given = { selectedKeys: [right ? 'A' : 'B'] };
  clock.offset += 1_000;
  return write(submitAnswer, { ...inRun, versionId, answer: given, durationSec: 3 });
}

async function todaysQuestions() {
  const runId = await startToday(database, (await thePlan()).id);
  return read((db) => db.json(sql`SELECT questionIds FROM runOrders WHERE runId = ${runId}`));
}

async function study(isRight = () => true) {
  const asked = await todaysQuestions();
  for (const id of asked) await answer(id, isRight(id));
  return asked;
}

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
  goToDay(0);
  [bankId, ids] = await addBank('Physics', 60);
});

it('counts down through a day, whichever run the answers were given in', async () => {
  await plan(30, 10);
  expect(await theDay()).toMatchObject({ reviews: 0, fresh: 10, daysLeft: 30, unseen: 60 });
  expect(await todaysQuestions()).toEqual(ids.slice(0, 10));
  await answer(ids[0], true);
  await answer(ids[40], false);
  expect(await theDay()).toMatchObject({ reviews: 0, fresh: 8, answeredToday: 2, unseen: 58 });
  expect(await study()).toEqual(ids.slice(1, 9));
  expect(await theDay()).toMatchObject({ reviews: 0, fresh: 0, answeredToday: 10 });
  expect(await read((db) => db.count(sql`SELECT count(*) FROM practiceRuns WHERE endedAt IS NULL`))).toBe(1);
});

it('is the usual size after five missed days, with what is slipping first', async () => {
  for (const id of ids.slice(0, 40)) await answer(id, true);
  for (const day of [2, 8]) {
    goToDay(day);
    for (const id of ids.slice(0, 30)) await answer(id, true);
  }
  await plan(40, 12);
  goToDay(14);
  const { reviews, fresh } = await theDay();
  expect([reviews + fresh, fresh]).toEqual([12, 2]);
  expect((await todaysQuestions()).slice(0, 10)).toEqual(ids.slice(30, 40));
});

it('goes on with the run that was left today, and starts a new one on another day or for another amount', async () => {
  const planId = await plan(30, 10);
  const runId = await startToday(database, planId);
  await answer(ids[0], false, { runId, place: 0 });
  expect(await startToday(database, planId)).toBe(runId);
  expect(await read(listUnfinishedRuns, workspaceId)).toMatchObject([{ id: runId }]);
  expect(await read(listUnfinishedRuns, workspaceId, 1, 'today')).toEqual([]);

  await write(savePlan, workspaceId, { ...(await thePlan()), dailyAmount: 12 }, planId);
  const longerId = await startToday(database, planId);
  expect(longerId).not.toBe(runId);
  await write(savePlan, workspaceId, { ...(await thePlan()), dailyAmount: 11 }, planId);
  goToDay(1);
  expect(await startToday(database, planId)).not.toBe(longerId);
});

it('says what amount would cover the bank, and that amount does', async () => {
  await plan(12, 3);
  const { amountNeeded } = await theDay();
  expect(amountNeeded).toBeGreaterThan(60 / 12);
  const saved = await thePlan();
  await write(savePlan, workspaceId, { ...saved, dailyAmount: amountNeeded }, saved.id);
  expect((await theDay()).amountNeeded).toBeUndefined();
  for (let day = 0; day < 12; goToDay(++day)) await study((id) => id % 2 === 0 || day % 3 > 0);
  expect(await theDay()).toMatchObject({ unseen: 0, daysLeft: 0 });
});

it('without a date, asks again when recall falls to 90%', async () => {
  await plan(null, 100);
  await study((id) => id !== ids[5]);
  goToDay(1);
  expect(await todaysQuestions()).toEqual([ids[5]]);
  goToDay(3);
  expect(await theDay()).toMatchObject({ reviews: 60, fresh: 0, daysLeft: null });
});

it('takes its banks in turn, and leaves out paused questions and deleted banks', async () => {
  const [other, others] = await addBank('Law', 5);
  await write((tx) => tx.update('questions', sql`id = ${ids[0]}`, { paused: true }));
  await plan(20, 4, [bankId, other]);
  expect((await todaysQuestions()).sort()).toEqual([ids[1], ids[2], others[0], others[1]].sort());
  await write(deleteBank, other);
  expect(await thePlan()).toMatchObject({ name: 'Physics', bankIds: [bankId] });
});

it('can be changed, moved with its bank, deleted and brought back', async () => {
  await expect(plan(-1, 10)).rejects.toThrow('That date has passed.');
  await expect(plan(5, 0)).rejects.toThrow('whole number');
  const [other] = await addBank('Law', 1);
  const id = await plan(20, 10, [bankId, other]);
  goToDay(4);
  await write(savePlan, workspaceId, { ...(await thePlan()), bankIds: [other], dailyAmount: 15 }, id);
  expect(await thePlan()).toMatchObject({ name: 'Law', dailyAmount: 15, startDay: FIRST_DAY });

  const { changeId } = await database.change({ code: 'planDeleted' }, (tx) => deletePlan(tx, id));
  expect(await thePlan()).toBeUndefined();
  await write(undoChange, changeId);

  const elsewhere = await write(createWorkspace, 'Elsewhere');
  await write(moveBank, other, elsewhere);
  await write(movePlansWithBank, other, elsewhere);
  expect(await read(listPlans, elsewhere)).toMatchObject([{ id, name: 'Law' }]);
});

it('works memory out again when a verdict changes', async () => {
  const memory = () => read((db) => db.first(sql`SELECT * FROM questions WHERE id = ${ids[0]}`));
  await answer(ids[0], false);
  const attemptId = await read((db) => db.value(sql`SELECT id FROM attempts`));
  expect(await read(readBankProgress, workspaceId)).toEqual({ [bankId]: { known: 0, wrong: 1 } });
  await write(judgeAttempt, attemptId, 'right');
  const { stability } = new MemoryModel().after(null, 0, true);
  expect(await memory()).toMatchObject({ rightAtFirst: 1, lastDay: dayNumber(FIRST_DAY) });
  expect((await memory()).stability).toBeCloseTo(stability, 2);
  expect(await read(readBankProgress, workspaceId)).toEqual({ [bankId]: { known: 1, wrong: 0 } });
});

it('adapts to a learner who forgets quickly, and says where they are weak', async () => {
  await plan(30, 20);
  const readiness = async () => readReadiness(database, await thePlan(), today);
  await study();
  expect(await readiness()).toEqual({ questions: 60, seen: 20, answers: 20, scores: null, weakest: [] });

  for (const id of ids.slice(20)) await answer(id, true);
  goToDay(3);
  for (const [at, id] of ids.entries()) await answer(id, at % 2 === 0);
  goToDay(6);
  const before = await readiness();
  expect(await read(isMemoryOutdated, today)).toBe(true);
  await adaptMemory(database);
  expect(await read(isMemoryOutdated, today)).toBe(false);

  const { scores, weakest } = await readiness();
  expect(scores.today.high).toBeLessThan(before.scores.today.high - 5);
  expect(scores.onExamDay.high).toBeGreaterThan(scores.today.high);
  expect(weakest.filter(({ kind }) => kind === 'folder')[0]).toMatchObject({
    name: 'Optics',
    seen: 30,
    missed: 30,
  });
  expect(weakest.filter(({ kind }) => kind === 'tag')[0]).toMatchObject({ name: 'odd', source: { bankId } });
});
