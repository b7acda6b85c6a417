// What the device keeps of AI work. Its dealings with the server are tested there, against the real one.
import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { contentOf, letteredOptions } from '@aqb/domain';
import { expect, it } from 'vitest';

import { choiceQuestion, nodeHost, openDevice, scratchFolder, sql } from '../../testing';
import {
  addQuestions,
  countHeldForAi,
  createBank,
  editedBank,
  createImport,
  heldDraftsAsMarkdown,
  latestRequest,
  listEditPreviews,
  stageDrafts,
} from '..';

it("keeps release 1.1's paid preview, now under its bank, and goes on following its import", async () => {
  const folder = scratchFolder();
  cpSync(fileURLToPath(new URL('../../fixtures/format-1', import.meta.url)), folder, { recursive: true });
  const edits = [{ id: 1, versionId: 1, before: choiceQuestion('Old'), after: choiceQuestion('New') }];
  const former = await nodeHost(folder).databases.openMain();
  await former.exec(`
    INSERT INTO drafts VALUES ('ai-edit:1', 0, '${JSON.stringify({ prompt: 'Shorter', sample: false, failed: 0, edits })}');
    INSERT INTO importJobs (id, workspaceId, fileName, source, status, request, accountId, createdAt)
      VALUES (99, 1, 'a.pdf', 'detected', 'processing', '{"requestId": "r1"}', 'u1', 0)`);
  await former.close();

  const { database } = await openDevice(folder);
  await database.read(async (db) => {
    const bankId = await db.value(sql`SELECT bankId FROM questions WHERE id = 1`);
    expect(await listEditPreviews(db, bankId)).toMatchObject([{ prompt: 'Shorter', edits, declined: [] }]);
    expect(await latestRequest(db, 'import', 99)).toMatchObject({
      id: 'r1',
      accountId: 'u1',
      status: 'waiting',
    });
  });
});

it('hands the AI only the held drafts that it could mend, with their figures', async () => {
  const { database, workspaceId } = await openDevice();
  const figure = `![](media:${'a'.repeat(64)}.png)`;
  const draft = (stem, problem, reference) => ({
    question: {
      ...contentOf('choice', { stem, options: letteredOptions(['x', 'y']) }),
      tags: [],
      folder: [],
    },
    problem,
    reference,
  });
  const held = await database.write(async (tx) => {
    const id = await createImport(tx, {
      workspaceId,
      fileName: 'a.docx',
      source: 'manual',
      target: { newBankName: 'A' },
    });
    await stageDrafts(tx, id, [
      { question: { ...choiceQuestion('Sound'), tags: [], folder: [] } },
      draft(`Which? ${figure}`, { code: 'notAnOption', answer: 'the second' }, '7'),
      draft('See the figure', { code: 'lostFigure' }),
    ]);
    return { count: await countHeldForAi(tx, id), markdown: await heldDraftsAsMarkdown(tx, id) };
  });
  expect(held).toEqual({ count: 1, markdown: `7. Which? ${figure}\nA. x\nB. y\nAnswer: the second` });
});

it('gives an edit the one bank that its questions are in', async () => {
  const { database, workspaceId } = await openDevice();
  await database.write(async (tx) => {
    const ids = [];
    for (const name of ['A', 'B']) {
      const place = { bankId: await createBank(tx, workspaceId, name), folderId: null };
      ids.push(...(await addQuestions(tx, place, [{ ...choiceQuestion(name), tags: [], folder: [] }])));
    }
    expect(await editedBank(tx, { ids: [ids[1]] })).toMatchObject({ name: 'B' });
    expect(await editedBank(tx, { ids })).toBeUndefined();
  });
});
