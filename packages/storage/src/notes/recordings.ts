// A voice clip while it is recorded. Its sound goes to disk as it comes, so that a kill loses only the last second.
import { frameForNew, type MediaExtension, nextOrder, type PaperEdit, VOICE_CLIP_SIZE } from '@aqb/domain';

import { discardDraft, listDrafts, readDraft, saveDraft } from '../core/drafts';
import type { Host } from '../core/host';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import type { Database } from '../database/database';
import { ensureWorkspace } from '../library/workspaces';
import { storeMedia } from '../media/files';
import { createNote, findNote, type NoteAddress } from './notes';
import { editPaper, readPaperPage } from './paper';

const FOLDER = 'recordings';
const DRAFT_PREFIX = 'recording:';

export interface PendingClip {
  /** Becomes the element's. */
  uuid: string;
  note: NoteAddress;
  /** Of a format that plays up to wherever it is cut. */
  extension: MediaExtension;
}

/** `clip` is stored before any of its sound, which is how the next start finds it. */
export const beginClip = (tx: Transaction, clip: PendingClip): Promise<void> =>
  saveDraft(tx, DRAFT_PREFIX + clip.uuid, clip);

/** The sound since the piece before. `index` counts from 0, and `seconds` is the length of the clip so far. */
export const addClipPiece = (
  { files }: Host,
  clip: PendingClip,
  { index, seconds, bytes }: { index: number; seconds: number; bytes: Uint8Array },
): Promise<void> => files.write(`${FOLDER}/${clip.uuid}_${index}_${Math.round(seconds * 1000)}`, bytes);

async function piecesOf({ files }: Host, clip: PendingClip) {
  const pieces = (await files.list(FOLDER)).flatMap(({ name, bytes }) => {
    const [uuid, index, ms] = name.split('_');
    return uuid === clip.uuid
      ? { path: `${FOLDER}/${name}`, bytes, index: Number(index), seconds: Number(ms) / 1000 }
      : [];
  });
  return pieces.sort((one, other) => one.index - other.index);
}

/** The clip's own note or, if that can no longer be written to, a new one. */
async function noteFor(tx: Transaction, { uuid, workspaceId }: NoteAddress): Promise<number> {
  const note = await findNote(tx, uuid);
  if (note && !note.deleted && note.markdown !== null) return note.id;
  const isLive = await tx.first(sql`SELECT 1 FROM workspaces WHERE id = ${workspaceId} AND deleted = 0`);
  return createNote(tx, isLive ? workspaceId : await ensureWorkspace(tx), 'paper', note ? undefined : uuid);
}

/**
 * Puts what was recorded on the page, at the first free place from `top` down. Null when there was no sound.
 * After a failure, it can be called again.
 */
export async function finishClip(
  database: Database,
  clip: PendingClip,
  top = 0,
  shownHeights?: ReadonlyMap<string, number>,
): Promise<PaperEdit | null> {
  const { files } = database.host;
  const key = DRAFT_PREFIX + clip.uuid;
  const found = await piecesOf(database.host, clip);
  // A write that was cut short leaves a file with a longer name.
  const pieces = found.filter(({ seconds }) => seconds >= 0);
  const sound = new Uint8Array(pieces.reduce((sum, { bytes }) => sum + bytes, 0));
  let filled = 0;
  for (const { path, bytes } of pieces) {
    sound.set(await files.read(path), filled);
    filled += bytes;
  }
  const mediaId = filled > 0 && (await storeMedia(database, sound, clip.extension));

  const edit = await database.write(async (tx) => {
    const isPending = await readDraft(tx, key);
    await discardDraft(tx, key);
    if (!mediaId || !isPending) return null;
    const noteId = await noteFor(tx, clip.note);
    const { elements } = await readPaperPage(tx, noteId);
    const frame = frameForNew(elements, top, VOICE_CLIP_SIZE, shownHeights);
    const durationSec = pieces.at(-1)?.seconds ?? 0;
    const added: PaperEdit = {
      uuid: clip.uuid,
      before: null,
      after: { type: 'voice', order: nextOrder(elements), mediaId, durationSec, ...frame },
    };
    await editPaper(tx, noteId, [added]);
    return added;
  });
  for (const { path } of found) await files.remove(path);
  return edit;
}

/** For the start of the app: finishes the clips that its end cut short, and resolves to how many had sound. */
export async function recoverClips(database: Database): Promise<number> {
  const { files } = database.host;
  const [leftOver, pending] = await Promise.all([
    files.list(FOLDER),
    database.read((db) => listDrafts(db, DRAFT_PREFIX)),
  ]);
  let recovered = 0;
  for (const clip of pending) recovered += Number((await finishClip(database, clip as PendingClip)) !== null);
  for (const { name } of leftOver) await files.remove(`${FOLDER}/${name}`);
  return recovered;
}
