// Saving, versions and regrading on real SQLite.
import {
  type Answer,
  contentOf,
  moveOption,
  type QuestionContent,
  type QuestionEdit,
  rebaseDraft,
  removeOption,
} from '@aqb/domain';
import { expect, test } from 'vitest';

import { choiceQuestion, openDevice, sql } from '../../testing';
import {
  createBank,
  duplicateQuestion,
  judgeAttempt,
  listQuestionVersions,
  readAnswerRecord,
  readAttempt,
  readEditable,
  regradeAttempts,
  retagQuestions,
  saveQuestion,
  selectedIds,
  submitAnswer,
  undoChange,
} from '..';

async function withQuestion(content: QuestionContent) {
  const { database, workspaceId } = await openDevice();
  const bankId = await database.write((tx) => createBank(tx, workspaceId, 'Maths'));
  const edit: QuestionEdit = { content, tags: ['tables'], place: { bankId, folderId: null } };
  const { id } = await database.write((tx) => saveQuestion(tx, undefined, edit));
  const read = async () => (await database.read((db) => readEditable(db, id)))!;
  return {
    database,
    workspaceId,
    id,
    edit,
    read,
    save: (next: QuestionContent) =>
      database.change('Saved', (tx) => saveQuestion(tx, id, { ...edit, content: next })),
    record: () => database.read((db) => readAnswerRecord(db, id)),
    async answer(answer: Answer) {
      const { versionId } = await read();
      return database.write((tx) => submitAnswer(tx, { runId: null, versionId, answer, durationSec: 1 }));
    },
  };
}

const miskeyed = choiceQuestion('7×8?', ['54', '56', '64'], ['A']);

test('fixing a key offers a regrade that clears the Wrong set, while history shows the version answered', async () => {
  const { database, id, read, save, answer, record } = await withQuestion(miskeyed);
  const attemptId = await answer({ selectedKeys: ['B'] });
  expect((await save({ ...miskeyed, correctKeys: ['B'] })).value.keyChanged).toBe(true);
  expect(await record()).toMatchObject({
    attempts: [{ verdict: 'wrong', regrade: { verdict: 'right' } }],
    inWrongSet: true,
    inWrongSetAfterRegrade: false,
  });

  const { changeId } = await database.change('Regraded', (tx) => regradeAttempts(tx, id));
  expect(await read()).toMatchObject({ inWrongSet: false, wrongCount: 0, lastResult: 'right' });
  expect(await database.read((db) => readAttempt(db, attemptId))).toMatchObject({
    verdict: 'right',
    content: miskeyed,
  });

  await database.write((tx) => undoChange(tx, changeId!));
  expect(await read()).toMatchObject({ inWrongSet: true, wrongCount: 1 });
});

test('picks and grades follow an option that is moved, or retyped in another place', async () => {
  const { save, answer, record } = await withQuestion(miskeyed);
  await answer({ selectedKeys: ['A'] });
  await answer({ selectedKeys: ['C'] });
  expect((await save(moveOption(removeOption(miskeyed, 'C'), 0, 1))).value.keyChanged).toBe(false);
  expect((await record()).picks).toEqual({ A: 1 });

  expect((await save(choiceQuestion('7×8?', ['56', '54'], ['B']))).value.keyChanged).toBe(false);
  expect(await record()).toMatchObject({ picks: { B: 1 }, attempts: [{ regrade: null }, { regrade: null }] });
});

test('a regrade leaves overrides, and answers that could not have matched the new key', async () => {
  const { database, save, answer, record } = await withQuestion(miskeyed);
  await answer({ selectedKeys: ['A'] });
  const overridden = await answer({ selectedKeys: ['B'] });
  await database.write((tx) => judgeAttempt(tx, overridden, 'partial'));
  const regrades = async () => (await record()).attempts.map(({ regrade }) => regrade?.verdict);

  await save({ ...miskeyed, correctKeys: ['B'] });
  expect(await regrades()).toEqual([undefined, 'wrong']);
  await save(choiceQuestion('7×8?', ['54', '56', '64', 'fifty-six'], ['D']));
  expect(await regrades()).toEqual([undefined, undefined]);
});

test('accepting another spelling regrades a fill-in answer', async () => {
  const gaps = (...accepted: string[][]) =>
    contentOf('blank', { stem: '___ ___', blanks: accepted.map((list) => ({ accepted: list })) });
  const { save, answer, record } = await withQuestion(gaps(['sodium'], ['chlorine']));
  await answer({ blankAnswers: ['Na', 'Cl'] });
  await save(gaps(['sodium', 'Na'], ['chlorine']));
  expect((await record()).attempts[0]?.regrade).toMatchObject({ verdict: 'partial', score: 50 });
});

test('each change of content is a version, listed a page at a time with the one before it', async () => {
  const { database, id, save } = await withQuestion(miskeyed);
  expect((await save(miskeyed)).changeId).toBeNull();
  await save({ ...miskeyed, stem: 'second' });
  const { changeId } = await save({ ...miskeyed, stem: 'third' });
  await database.write((tx) => undoChange(tx, changeId!));

  const page = (after?: { number: number }) =>
    database.read((db) => listQuestionVersions(db, id, { after, limit: 2 }));
  expect(await page()).toMatchObject([
    { number: 3, current: false, previous: { stem: 'second' } },
    { number: 2, current: true, previous: miskeyed },
  ]);
  expect(await page({ number: 2 })).toMatchObject([{ number: 1, content: miskeyed, previous: null }]);
});

test('an old draft keeps a tag and a fix that came after it', async () => {
  const { database, id, edit, read, save } = await withQuestion(miskeyed);
  const draft = { base: edit, edit: { ...edit, tags: ['easy'] } };
  await save({ ...miskeyed, correctKeys: ['B'] });
  await database.write((tx) => retagQuestions(tx, { ids: [id] }, { add: ['exam'] }));

  const rebased = rebaseDraft(draft, (await read()).edit!);
  await database.write((tx) => saveQuestion(tx, id, rebased.edit));
  expect((await read()).edit).toMatchObject({ tags: ['easy', 'exam'], content: { correctKeys: ['B'] } });
});

test('a duplicate comes right after its original', async () => {
  const { database, workspaceId, id, edit } = await withQuestion(miskeyed);
  const last = await database.write((tx) => saveQuestion(tx, undefined, edit));
  const copy = await database.write((tx) => duplicateQuestion(tx, id));
  expect(await database.read((db) => selectedIds(db, { filter: { workspaceId } }))).toEqual([
    id,
    copy,
    last.id,
  ]);
  expect((await database.read((db) => readEditable(db, copy)))?.edit).toEqual(edit);
});

test('a question that cannot be read is never saved over', async () => {
  const { database, read, save } = await withQuestion(miskeyed);
  await database.write((tx) => tx.run(sql`UPDATE questionVersions SET content = '{"v":1,"stem":"7'`));
  await expect(save(miskeyed)).rejects.toThrow('cannot be read');
  expect(await read()).toMatchObject({ edit: null, storedText: '{"v":1,"stem":"7' });
});
