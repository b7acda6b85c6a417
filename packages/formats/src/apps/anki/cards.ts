// One question for each card of each note, from a package or a text export.
import type { Checkpoint, FoundQuestion } from '../../found';
import { plainTextOf, type FileAssets } from '../assets';
import { labelled } from '../labelled';
import { designsOf, type CardDesign } from './card-design';
import { CardReader, SOUND } from './card-reader';
import { refuseOver, type Note, type NoteType } from './collection';

/** Each card repeats its note and template, so a small file can make a great deal of text. */
const MOST_CHARACTERS = 300_000_000;
const CHARACTERS_PER_SLICE = 20_000;
const VIDEO = /\.(?:mp4|mov|mkv|avi|webm|mpe?g|flv|swf)$/i;

function designsByType(notes: Note[], assets: FileAssets): Map<NoteType, CardDesign[]> {
  const values = new Map<NoteType, string[][]>(notes.map(({ type }) => [type, []]));
  for (const note of notes) values.get(note.type)?.push(note.values);
  for (const { name, templates } of values.keys())
    if (templates.some(({ front, back }) => /<script/i.test(front + back))) assets.leaveOut('script', name);
  return new Map([...values].map(([type, own]) => [type, designsOf(type, own)]));
}

/** Empties `notes` as it goes, so that a large deck is not in memory twice. */
export async function questionsOfNotes(notes: Note[], assets: FileAssets, checkpoint: Checkpoint) {
  const designs = designsByType(notes, assets);
  const questions: FoundQuestion[] = [];
  const total = notes.reverse().length;
  let [characters, pausedAt] = [0, 0];

  for (let note = notes.pop(); note; note = notes.pop()) {
    const { type, values, guid, line } = note;
    const text = values.join('\n');
    for (const [, name = ''] of text.matchAll(SOUND))
      assets.leaveOut(VIDEO.test(name) ? 'video' : 'sound', name);
    // Each level of `Anatomy::Heart` is a tag, so that either finds the question.
    const tags = note.tags.split(/\s+|::/);

    for (const { ordinal, deck, suspended, history } of note.cards) {
      const design = designs.get(type)?.[type.isCloze ? 0 : ordinal];
      const attempted = design && new CardReader(note, design, ordinal + 1, assets).read();
      if (!attempted) continue;
      const { stem, referenceAnswer, explanation } = attempted.content;
      characters += Math.max(text.length, stem.length + referenceAnswer.length + explanation.length);
      refuseOver(MOST_CHARACTERS, characters, 'characters on its cards');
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
      if (characters - pausedAt < CHARACTERS_PER_SLICE) continue;
      pausedAt = characters;
      await checkpoint(1 - notes.length / total);
    }
  }
  return questions;
}
