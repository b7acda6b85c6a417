import { contentOf, examOutcome, sumPoints, timeLeft } from '@aqb/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import * as storage from '../..';
import { choiceQuestion, openDevice, sql } from '../../../testing';

const MINUTE = 60_000;
const RULES = { points: { choice: 1, blank: 2, open: 5 }, minutes: 60, passMark: 60, shuffleOptions: false };
const RIGHT = { selectedKeys: ['A'] };
const fillIn = (stem) => contentOf('blank', { stem: `${stem} ___`, blanks: [{ accepted: ['yes'] }] });
const essay = (stem) => contentOf('open', { stem, referenceAnswer: 'So.' });
const filed = (content, path, tags = []) => ({ ...content, folder: path.split('/'), tags });

let database, clock, workspaceId, bankId, ids;

const read = (name, ...rest) => database.read((db) => storage[name](db, ...rest));
const write = (name, ...rest) => database.write((tx) => storage[name](tx, ...rest));
const setTime = (time) => (clock.offset = Date.parse(`2027-03-01T${time}Z`) - Date.now());
const idOf = (table, name) =>
  database.read((db) => db.value(sql`SELECT id FROM ${table} WHERE name = ${name}`));
const folder = (name) => idOf(sql`folders`, name);
const tag = (name) => idOf(sql`tags`, name);

const preset = (parts = {}) => ({
  name: 'Paper 1',
  source: { workspaceId, bankId },
  draw: { by: 'total', count: 6 },
  rules: RULES,
  ...parts,
});
const sit = async (parts) => write('startExam', await write('saveExamPreset', preset(parts)));
const drawn = async (draw, source = {}) =>
  (await read('drawExam', { draw, source: { workspaceId, bankId, ...source } })).questionIds;

async function put(runId, place, answer, more = {}) {
  await write('jumpInRun', runId, place);
  await write('saveDraft', storage.examDraftKey(runId, place), { answer, seconds: 10, ...more });
}
async function minutesLeft() {
  const sitting = await read('readExamSitting');
  return Math.round(timeLeft(sitting.clock, database.host.now()) / MINUTE);
}
async function resultOf(runId) {
  const { run } = await read('readRunStep', runId);
  const result = await read('readExamResult', runId, run.exam);
  return { run, ...result, outcome: examOutcome(sumPoints(result.questions), run.exam.passMark) };
}

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
  clock.timeZone = 'UTC';
  setTime('12:00');
  bankId = await write('createBank', workspaceId, 'Physics');
  ids = await write('addQuestions', { bankId, folderId: null }, [
    filed(choiceQuestion('Lens one'), 'Year 1/Optics/Lenses', ['hard', 'core']),
    filed(choiceQuestion('Lens two'), 'Year 1/Optics/Lenses', ['hard']),
    filed(fillIn('Mirror'), 'Year 1/Optics/Mirrors', ['hard']),
    filed(fillIn('Wave'), 'Year 1/Waves'),
    filed(essay('Why waves?'), 'Year 1/Waves'),
    filed(choiceQuestion('Heat'), 'Year 1/Heat'),
  ]);
});

describe('a draw', () => {
  it('takes every type from the subfolders of a parent folder', async () => {
    expect(await drawn({ by: 'total', count: 9 }, { folderId: await folder('Year 1') })).toEqual(ids);
  });

  it('takes so many from each type or folder, or one from each subfolder', async () => {
    const quotas = [
      { type: 'blank', count: 2 },
      { type: 'open', count: 1 },
    ];
    expect(await drawn({ by: 'type', quotas })).toEqual(ids.slice(2, 5));
    expect(await drawn({ by: 'folder', quotas: [{ folderId: await folder('Optics'), count: 3 }] })).toEqual(
      ids.slice(0, 3),
    );
    const each = await drawn({ by: 'subfolder' }, { folderId: await folder('Optics') });
    expect(each).toEqual([expect.toBeOneOf(ids.slice(0, 2)), ids[2]]);
  });

  it('fills every quota that can be filled when tags overlap', async () => {
    const quotas = [
      { tagId: await tag('hard'), count: 2 },
      { tagId: await tag('core'), count: 1 },
    ];
    for (let round = 0; round < 8; round++)
      expect(await drawn({ by: 'tag', quotas })).toEqual(ids.slice(0, 3));
  });

  it('leaves paused questions out, and says that it fell short', async () => {
    await database.write((tx) => tx.update('questions', sql`id = ${ids[0]}`, { paused: true }));
    expect(await read('drawExam', preset())).toEqual({ questionIds: ids.slice(1), wanted: 6 });
  });

  it('uses every question once before it uses any again', async () => {
    const evenly = async (count, sittings) => {
      await database.write((tx) => tx.update('practiceRuns', sql`TRUE`, { deleted: true }));
      const uses = new Map(ids.map((id) => [id, 0]));
      for (let round = 0; round < sittings; round++) {
        const runId = await sit({ draw: { by: 'total', count } });
        await write('handInExam', runId);
        for (const { questionId } of (await resultOf(runId)).questions)
          uses.set(questionId, uses.get(questionId) + 1);
        expect(Math.max(...uses.values()) - Math.min(...uses.values())).toBeLessThanOrEqual(1);
      }
    };
    const small = fc.integer({ min: 1, max: 5 });
    await fc.assert(fc.asyncProperty(small, small, evenly), { seed: 17, numRuns: 6 });
  });
});

describe('an exam', () => {
  it('records nothing until hand-in, then scores by type and folder and feeds Wrong', async () => {
    const runId = await sit();
    await put(runId, 0, { selectedKeys: ['B'] });
    await put(runId, 0, RIGHT, { flagged: true });
    await put(runId, 2, { blankAnswers: ['Yes'] });
    await put(runId, 3, { blankAnswers: ['no'] });
    await put(runId, 4, { typedAnswer: 'Because.' });
    expect(await read('countHistory', { workspaceId })).toBe(0);
    expect((await read('readExamPlaces', runId)).slice(0, 2)).toEqual([
      { place: 0, answered: true, flagged: true },
      { place: 1, answered: false, flagged: false },
    ]);

    await write('handInExam', runId);
    await write('handInExam', runId);
    const { questions, folders, outcome, run } = await resultOf(runId);
    const verdicts = questions.map(({ attempt }) => attempt?.verdict);
    expect(verdicts).toEqual(['right', 'wrong', 'right', 'wrong', 'ungraded', undefined]);
    expect([outcome, run.exam.possible]).toEqual(['undecided', 12]);
    expect(folders).toEqual([
      { names: ['Optics'], earned: 3, pending: 0, possible: 4 },
      { names: ['Waves'], earned: 0, pending: 5, possible: 7 },
      { names: ['Heat'], earned: 0, pending: 0, possible: 1 },
    ]);
    expect(await read('selectedIds', { filter: { workspaceId, inWrongSet: true } })).toEqual([
      ids[1],
      ids[3],
    ]);

    await write('judgeAttempt', questions[4].attempt.id, 'right');
    expect((await resultOf(runId)).outcome).toBe('passed');
    await write('judgeAttempt', questions[4].attempt.id, 'partial');
    expect((await resultOf(runId)).outcome).toBe('failed');
    expect(await read('listRuns', { workspaceId }, undefined, 9)).toMatchObject([
      { totals: { earned: 5.5 } },
    ]);
  });

  it('runs on while the app is closed, and is handed in at its limit with every answer', async () => {
    const runId = await sit();
    setTime('12:10');
    await put(runId, 0, RIGHT);
    await write('checkExamClock', runId);
    setTime('12:40');
    await write('checkExamClock', runId);
    expect(await minutesLeft()).toBe(20);

    setTime('14:00');
    expect(await write('checkExamClock', runId)).toBeLessThan(0);
    const { run, questions } = await resultOf(runId);
    expect(new Date(run.endedAt + 1000).toISOString()).toMatch(/T13:00/);
    expect(run.exam.seconds).toBe(3600);
    expect(questions[0].attempt).toMatchObject({ verdict: 'right', createdAt: run.endedAt });
  });

  it('gains no time when the clock goes back, and keeps its result', async () => {
    const runId = await sit();
    await put(runId, 0, RIGHT);
    setTime('12:30');
    await write('checkExamClock', runId);
    setTime('11:32');
    await write('checkExamClock', runId, 2 * MINUTE);
    expect(await minutesLeft()).toBe(28);
    setTime('11:50');
    expect(await minutesLeft()).toBe(10);
    await write('handInExam', runId);
    const [listed] = await read('listRuns', { workspaceId }, undefined, 9);
    expect(listed).toMatchObject({
      id: runId,
      exam: { seconds: expect.closeTo(3000, -1) },
      totals: { earned: 1 },
    });
  });

  it('starts clean after a hand-in or a discard, and never beside another', async () => {
    const presetId = await write('saveExamPreset', preset());
    for (const end of ['handInExam', 'discardExam']) {
      const runId = await write('startExam', presetId);
      expect(await read('readExamPlaces', runId)).toEqual(
        ids.map((_, place) => ({ place, answered: false, flagged: false })),
      );
      await put(runId, 0, RIGHT, { flagged: true });
      await expect(write('startExam', presetId)).rejects.toThrow('“Paper 1” is still under way');
      await write(end, runId);
    }
    expect(await read('countHistory', { workspaceId })).toBe(1);
    expect(await read('listUnfinishedRuns', workspaceId)).toEqual([]);
  });

  it('cannot be ended as practice is, and drops a question that was deleted meanwhile', async () => {
    const runId = await sit();
    await put(runId, 4, { typedAnswer: 'Because.' });
    await write('deleteQuestions', { ids: [ids[5]] });
    await write('moveInRun', (await read('readRunStep', runId)).run, 'next');
    await write('finishRun', runId);
    expect(await read('listUnfinishedRuns', workspaceId)).toMatchObject([{ id: runId, length: 6 }]);
    await write('handInExam', runId);
    expect(await resultOf(runId)).toMatchObject({
      run: { exam: { possible: 11 } },
      questions: { length: 5 },
    });
  });
});

describe('a preset', () => {
  it('follows its bank to another workspace, with its tags and its results', async () => {
    await write(
      'handInExam',
      await sit({ draw: { by: 'tag', quotas: [{ tagId: await tag('hard'), count: 3 }] } }),
    );
    const other = await write('createWorkspace', 'Other');
    await write('moveBank', bankId, other);
    const [moved] = await read('listExamPresets', other);
    expect((await read('drawExam', moved.preset)).questionIds).toEqual(ids.slice(0, 3));
    expect(await read('countRuns', { workspaceId: other })).toBe(1);
  });

  it('refuses what could not be sat, and says why', async () => {
    const refusal = (parts) => expect(write('saveExamPreset', preset(parts))).rejects;
    await refusal({ draw: { by: 'tag', quotas: [] } }).toThrow('at least one row');
    await refusal({ rules: { ...RULES, passMark: 120 } }).toThrow('from 0 to 100');
    await refusal({ rules: { ...RULES, points: { choice: 0, blank: 0, open: 0 } } }).toThrow('some points');
  });
});
