// One question for each card of each note, from a package or a text export.
import type { Checkpoint, FoundQuestion } from '../../found';
import { plainTextOf, type FileAssets } from '../assets';
import { labelled } from '../labelled';
import { designsOf, type CardDesign } from './card-design';
import { CardReader, SOUND } from './card-reader';
import { refuseOver, type Note, type NoteType } from './collection';

/** Each card repeats its note and template, so a small file can make a great deal of text. */
const MOST_CHARACTERS = { read: 500_000_000, kept: 100_000_000 };
const CHARACTERS_PER_SLICE = 5_000;
const VIDEO = /\.(?:mp4|mov|mkv|avi|webm|mpe?g|flv|swf)$/i;

function designsByType(notes: Note[], assets: FileAssets): Map<NoteType, CardDesign[]> {
  const byType = new Map<NoteType, Note[]>(notes.map(({ type }) => [type, []]));
  for (const note of notes) byType.get(note.type)?.push(note);
  for (const { name, templates } of byType.keys())
    if (templates.some(({ front, back }) => /<script/i.test(front + back))) assets.leaveOut('script', name);
  return new Map([...byType].map(([type, own]) => [type, designsOf(type, own)]));
}

/** Empties `notes` as it goes, which frees the pages that they lie in. */
export async function questionsOfNotes(notes: Note[], assets: FileAssets, checkpoint: Checkpoint) {
  const designs = designsByType(notes, assets);
  const lengthOf = ({ type, length }: Note) => length + (designs.get(type)?.[0]?.length ?? 0);
  const toRead = notes.reduce((sum, note) => sum + note.cards.length * lengthOf(note), 0);
  refuseOver(MOST_CHARACTERS.read, toRead, 'characters of HTML on its cards');

  const questions: FoundQuestion[] = [];
  /** One string for each name, as a card may have a hundred. */
  const tagNames = new Map<string, string>();
  let [read, kept, pausedAt] = [0, 0, 0];
  notes.reverse();

  for (let note = notes.pop(); note; note = notes.pop()) {
    const { type, guid, line } = note;
    const values = note.values();

    for (const [, name = ''] of values.join().matchAll(SOUND))
      assets.leaveOut(VIDEO.test(name) ? 'video' : 'sound', name);
    // Each level of `Anatomy::Heart` is a tag, so that either finds the question.
    const tags = note.tags.split(/\s+|::/).map((tag) => tagNames.get(tag) ?? (tagNames.set(tag, tag), tag));

    for (const { ordinal, deck, suspended, history } of note.cards) {
      if ((read += lengthOf(note)) - pausedAt > CHARACTERS_PER_SLICE)
        await checkpoint((pausedAt = read) / toRead);
      const design = designs.get(type)?.[type.isCloze ? 0 : ordinal];
      const attempted = design && new CardReader({ type, values }, design, ordinal + 1, assets).read();
      if (!attempted) continue;
      const { stem, referenceAnswer, explanation } = attempted.content;
      kept += stem.length + referenceAnswer.length + explanation.length;
      refuseOver(MOST_CHARACTERS.kept, kept, 'characters of text on its cards');
      questions.push(
        labelled(line ?? questions.length + 1, attempted, {
          tags,
          folder: deck,
          externalId: guid && `anki:${guid}:${ordinal}`,
          paused: suspended,
          history,
          excerpt: () => values.map(plainTextOf).filter(Boolean).join('\n'),
        }),
      );
    }
  }
  return questions;
}
