// The note types, decks, notes, cards and reviews in an Anki database, of the older schema (11) or the newer (15 on).
import { Refusal } from '@aqb/domain';
import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { damagedFile } from '../../containers';
import type { SqliteFile } from '../../containers/sqlite';
import { ROWS_PER_SLICE, type Checkpoint, type PastReview } from '../../found';
import { withLineBreaks } from '../assets';
import { messageOf, textIn } from './protobuf';

export interface NoteType {
  name: string;
  isCloze: boolean;
  css: string;
  /** What its LaTeX starts with, which may define commands. */
  preamble: string;
  fields: string[];
  templates: { front: string; back: string }[];
}

export interface Card {
  /** Which template it uses, or which cloze number less one. */
  ordinal: number;
  deck: string[];
  suspended: boolean;
  /** Its place among new cards, which is the order that the deck's author meant. */
  position?: number;
  history?: PastReview[];
}

export interface Note {
  /** In a text export. */
  line?: number;
  guid: string;
  type: NoteType;
  /** Its fields as HTML. A package's are decoded only when asked for, so that a large deck is not in memory twice. */
  values(): string[];
  /** Of all its fields. */
  length: number;
  tags: string;
  cards: Card[];
}

export const MOST_CARDS = 200_000;
const MOST_REVIEWS = 2_000_000;
const SEPARATOR = '\x1f';
const FIELDS_COLUMN = 6;
const DEFAULT_DECK = 1;
const NEW_CARD = 0;
const SUSPENDED = -1;
const AGAIN = 1;
const CLOZE = 1;

export function refuseOver(most: number, count: number, things: string): void {
  if (count <= most) return;
  throw new Refusal(
    `This file has over ${most.toLocaleString('en')} ${things}. Export its decks one at a time.`,
  );
}

const named = z.looseObject({ name: z.coerce.string() });
const olderDecks = z.record(z.string(), named);
const olderNoteTypes = z.record(
  z.string(),
  named.extend({
    type: z.coerce.number().catch(0),
    css: z.string().catch(''),
    latexPre: z.string().catch(''),
    flds: z.array(named),
    tmpls: z.array(z.object({ qfmt: z.string().catch(''), afmt: z.string().catch('') })),
  }),
);

function entriesIn<Value>(json: unknown, schema: z.ZodType<Record<string, Value>>): [number, Value][] {
  try {
    return Object.entries(schema.parse(JSON.parse(String(json)))).map(([id, value]) => [Number(id), value]);
  } catch {
    throw damagedFile('its note types or decks cannot be read');
  }
}

function olderSetup(database: SqliteFile) {
  const [settings = []] = database.rows('col');
  const types = entriesIn(settings[9], olderNoteTypes).map(([id, type]): [number, NoteType] => [
    id,
    {
      name: type.name,
      isCloze: type.type === CLOZE,
      css: type.css,
      preamble: type.latexPre,
      fields: type.flds.map(({ name }) => name),
      templates: type.tmpls.map(({ qfmt, afmt }) => ({ front: qfmt, back: afmt })),
    },
  ]);
  const decks = entriesIn(settings[10], olderDecks).map(([id, { name }]) => [id, name.split('::')] as const);
  return { types: new Map(types), decks: new Map(decks) };
}

/** Fields and templates are stored in the order of their note type and ordinal. */
function newerSetup(database: SqliteFile) {
  const types = new Map<number, NoteType>();
  for (const [id, name, , , encoded] of database.rows('notetypes')) {
    const config = messageOf(encoded);
    types.set(Number(id), {
      name: String(name),
      isCloze: config.get(1)?.[0] === CLOZE,
      css: textIn(config, 3),
      preamble: textIn(config, 5),
      fields: [],
      templates: [],
    });
  }
  for (const [typeId, , name] of database.rows('fields'))
    types.get(Number(typeId))?.fields.push(String(name));
  for (const [typeId, , , , , encoded] of database.rows('templates')) {
    const config = messageOf(encoded);
    types.get(Number(typeId))?.templates.push({ front: textIn(config, 1), back: textIn(config, 2) });
  }
  const decks = [...database.rows('decks')].map(
    ([id, name]) => [Number(id), String(name).split(SEPARATOR)] as const,
  );
  return { types, decks: new Map(decks) };
}

/** A note whose type is missing is still a front and a back. */
const UNKNOWN_TYPE: NoteType = {
  name: '',
  isCloze: false,
  css: '',
  preamble: '',
  fields: ['Front', 'Back'],
  templates: [{ front: '{{Front}}', back: '{{Back}}' }],
};

/** One at a time, since a part that is cut from a string keeps all of that string in memory. */
function decodedFields(bytes: Uint8Array): string[] {
  const values: string[] = [];
  for (let start = 0, end = 0; end >= 0; start = end + 1) {
    end = bytes.indexOf(SEPARATOR.charCodeAt(0), start);
    const html = strFromU8(bytes.subarray(start, end < 0 ? undefined : end));
    // Scripts that make decks write plain text, lines and all.
    values.push(html.includes('</') ? html : withLineBreaks(html));
  }
  return values;
}

/** In the order of study, where every card is new, and otherwise in the order that they were made. */
export async function readNotes(database: SqliteFile, checkpoint: Checkpoint): Promise<Note[]> {
  const { types, decks } = database.has('notetypes') ? newerSetup(database) : olderSetup(database);
  if (decks.get(DEFAULT_DECK)?.join() === 'Default') decks.delete(DEFAULT_DECK);
  let rowsRead = 0;

  const notes = new Map<number, Note>();
  for (const [id, guid, typeId, , , tags, stored] of database.rows('notes', FIELDS_COLUMN)) {
    const fields = stored instanceof Uint8Array ? stored : new Uint8Array();
    if (++rowsRead % ROWS_PER_SLICE === 0) await checkpoint(0);
    refuseOver(MOST_CARDS, notes.size, 'cards');
    notes.set(Number(id), {
      guid: String(guid),
      type: types.get(Number(typeId)) ?? UNKNOWN_TYPE,
      values: () => decodedFields(fields),
      length: fields.length,
      tags: String(tags ?? ''),
      cards: [],
    });
  }

  const cards = new Map<number, Card>();
  for (const row of database.rows('cards')) {
    if (++rowsRead % ROWS_PER_SLICE === 0) await checkpoint(0.5);
    const [id, noteId, deckId, ordinal, , , stage, queue, due] = row;
    // A card that is on loan to a filtered deck remembers its own.
    const homeDeckId = row[15] || deckId;
    const card: Card = {
      ordinal: Number(ordinal),
      deck: decks.get(Number(homeDeckId)) ?? [],
      suspended: queue === SUSPENDED,
      position: stage === NEW_CARD ? Number(due) : undefined,
    };
    refuseOver(MOST_CARDS, cards.set(Number(id), card).size, 'cards');
    notes.get(Number(noteId))?.cards.push(card);
  }

  let reviews = 0;
  for (const [at, cardId, , button, , , , milliseconds] of database.rows('revlog')) {
    if (++rowsRead % ROWS_PER_SLICE === 0) await checkpoint(0.75);
    const card = cards.get(Number(cardId));
    // With no button, the card was only rescheduled. "Hard" still means that it was remembered.
    if (!card || !button) continue;
    refuseOver(MOST_REVIEWS, ++reviews, 'reviews');
    (card.history ??= []).push({
      at: Number(at),
      verdict: button === AGAIN ? 'wrong' : 'right',
      durationSec: Math.round(Math.max(0, Number(milliseconds)) / 1000) | 0,
    });
  }

  const studied = [...notes.values()].filter((note) => note.cards.length > 0);
  for (const note of studied) note.cards.sort((left, right) => left.ordinal - right.ordinal);
  const positionOf = (note: Note) => note.cards[0]?.position ?? NaN;
  return studied.some((note) => Number.isNaN(positionOf(note)))
    ? studied
    : studied.sort((left, right) => positionOf(left) - positionOf(right));
}
