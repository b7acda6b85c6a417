// A small library with every kind of record and media in it, for tests and for the format fixtures.
import { deflateSync } from 'node:zlib';

import {
  contentOf,
  type ExamPreset,
  type PaperElement,
  RECORD_KINDS,
  stampsOf,
  type Stroke,
} from '@aqb/domain';
import CRC32 from 'crc-32';

import * as storage from '../src';
import { readRecords } from '../src/records/read';
import { listRecordIds } from '../src/core/scope';
import { choiceQuestion } from './device';

/** A square of one grey, from 0 to 255. */
export function pngOf(shade: number, side = 48): Uint8Array {
  const word = (value: number) => Buffer.from((value >>> 0).toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, data: Buffer) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return [word(data.length), body, word(CRC32.buf(body))];
  };
  const row = Buffer.alloc(side + 1, shade).fill(0, 0, 1);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', Buffer.concat([word(side), word(side), Buffer.from([8, 0, 0, 0, 0])])),
    ...chunk('IDAT', deflateSync(Buffer.concat(Array.from({ length: side }, () => row)))),
    ...chunk('IEND', Buffer.alloc(0)),
  ]);
}

const STROKE: Stroke = { tool: 'pen', color: 'blue', width: 3, points: [10, 10, 40, 32.5, 90, 12] };
const FRAME = { order: 1, x: 40, y: 80, width: 300, height: 120 };

export const examPreset = (source: ExamPreset['source']): ExamPreset => ({
  name: 'Final',
  source,
  draw: { by: 'total', count: 1 },
  rules: { points: { choice: 1.5, blank: 1, open: 1 }, minutes: 60, passMark: 60, shuffleOptions: true },
});

export async function fillWithSample(database: storage.Database, workspaceId: number) {
  const diagram = await storage.storeMedia(database, pngOf(90), 'png');
  const working = await storage.storeMedia(database, pngOf(200), 'png');
  const voice = await storage.storeMedia(database, Buffer.from('a stand-in for a voice clip'), 'm4a');

  return database.write(async (tx) => {
    const bankId = await storage.createBank(tx, workspaceId, 'Physics', 'Waves and light');
    const questionIds = await storage.addQuestions(tx, { bankId, folderId: null }, [
      {
        ...choiceQuestion(`Which lens is this? ![A lens](${diagram})`),
        folder: ['Optics', 'Lenses'],
        tags: ['light'],
      },
      {
        ...contentOf('blank', { stem: '光速约为 ___ km/s', blanks: [{ accepted: ['300000'] }] }),
        tags: ['光'],
      },
      contentOf('open', {
        stem: 'Derive $v = f\\lambda$.',
        referenceAnswer: 'One wavelength passes in each period.',
      }),
      choiceQuestion('In Trash'),
      choiceQuestion('Purged'),
    ]);
    const [lens, speed, derivation, trashed, purged] = questionIds as [
      number,
      number,
      number,
      number,
      number,
    ];
    await storage.setFavorite(tx, [speed], true);

    const runId = await storage.startRun(tx, {
      title: 'Physics',
      source: { workspaceId, bankId },
      order: 'sequential',
      count: null,
    });
    const answer = async (id: number, given: storage.Submission['answer']) => {
      const { versionId } = (await storage.readQuestion(tx, id)) as storage.Question;
      return storage.submitAnswer(tx, { runId, versionId, answer: given, durationSec: 12 });
    };
    await answer(lens, { selectedKeys: ['B'] });
    await answer(purged, { selectedKeys: ['A'] });
    const attemptId = await answer(derivation, {
      typedAnswer: 'See my working',
      inkStrokes: [STROKE],
      imageIds: [working],
    });
    await storage.judgeAttempt(tx, attemptId, 'partial');
    await tx.insertOne('tutorMessages', { attemptId, role: 'user', text: 'Why one period?' });
    await storage.rewriteQuestions(tx, [
      {
        id: lens,
        content: choiceQuestion(`Which lens is this? ![A lens](${diagram})`, ['Convex', 'Concave']),
      },
    ]);

    const noteId = await storage.createLinkedNote(tx, lens, 'rich');
    await storage.tagNote(tx, noteId, ['light']);
    for (const markdown of ['First thoughts', '# Lenses\n\n$1/f = 1/u + 1/v$']) {
      const base = (await storage.readNote(tx, noteId)) as storage.Note & { markdown: string };
      await storage.saveNoteText(tx, noteId, { base, text: { title: 'Lenses', markdown }, startsEdit: true });
    }
    const elements: PaperElement[] = [
      { type: 'stroke', order: 1, ...STROKE },
      { type: 'text', ...FRAME, text: 'Lecture 3', color: 'blue' },
      { type: 'image', ...FRAME, mediaId: diagram },
      { type: 'tape', ...FRAME, color: 'orange' },
      { type: 'voice', ...FRAME, mediaId: voice, durationSec: 5 },
    ];
    const edits = elements.map((after) => ({ uuid: tx.host.newUuid(), before: null, after }));
    await storage.editPaper(tx, await storage.createNote(tx, workspaceId, 'paper'), edits);

    await storage.savePlan(tx, workspaceId, { bankIds: [bankId], examDay: null, dailyAmount: 20 });
    await storage.saveExamPreset(tx, examPreset({ workspaceId, bankId }));

    await storage.deleteQuestions(tx, { ids: [trashed] });
    await storage.deleteQuestions(tx, { ids: [purged] });
    await storage.purgeRecords(tx, 'questions', [purged]);
    await storage.saveDraft(tx, 'sample', { stem: 'Half written' });
    return { bankId, noteId, lens, speed, derivation, media: { diagram, working, voice } };
  });
}

/** Every record by kind, in an order that does not depend on the device. */
export const allRecords = (database: storage.Database) =>
  database.read(async (db) => {
    const kinds = [];
    for (const kind of RECORD_KINDS) {
      const records = await readRecords(db, kind, await listRecordIds(db, kind, { kind: 'everything' }));
      kinds.push([kind, [...records.values()].sort((a, b) => a.id.localeCompare(b.id))] as const);
    }
    return Object.fromEntries(kinds);
  });

const STAMPS = new Set(RECORD_KINDS.flatMap(stampsOf));

/** A restore is a new change, so it raises stamps. Everything else must be equal. */
export const withoutStamps = (records: unknown): unknown =>
  JSON.parse(JSON.stringify(records, (key, value: unknown) => (STAMPS.has(key) ? undefined : value)));
