// Reads files in worker processes, so that no file can stall or crash the server.
import { availableParallelism } from 'node:os';

import { Refusal } from '@aqb/domain';
import pLimit from 'p-limit';

import { CutShort, runIsolated } from '../../isolation';
import type { DocumentTasks } from './tasks';

const CAPS = { seconds: 300, megabytes: 2_048 };
const inTurn = pLimit(Math.max(2, Math.min(4, availableParallelism())));

const isolated =
  <Task extends keyof DocumentTasks>(task: Task) =>
  (input: Parameters<DocumentTasks[Task]>[0]) =>
    inTurn(() =>
      runIsolated<Awaited<ReturnType<DocumentTasks[Task]>>>('documents', { task, input }, CAPS),
    ).catch((error: Error) => {
      if (!(error instanceof CutShort)) throw error;
      throw new Refusal('This file takes too much time or memory to read. Split it into smaller files.');
    });

export const countDocumentPages = isolated('count');
export const readDocument = isolated('read');
export const drawPictures = isolated('draw');

/** The text of slides or of an OpenDocument file. */
export async function readDocumentText(path: string): Promise<string> {
  const text = await isolated('officeText')({ path });
  if (!text.trim()) throw new Refusal('This file holds no text. A scan can be read by AI import in the app.');
  return text;
}
