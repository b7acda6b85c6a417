// Pairs the questions of a file with those of a bank, and tells whether the file is a newer edition of some.
import { foldForSearch } from '@aqb/domain';

import { inBatches } from '../core/sql';

export interface Comparable {
  id: number;
  /** From `duplicateKeyOf`: the stem, a line break, then the options or the answer. */
  key: string;
  /** The key without its pictures, whose ids change whenever they are saved anew. */
  wording: string;
  reference?: string | null;
  externalId?: string | null;
}

export interface KnownQuestion extends Comparable {
  /** Shared by the questions that came from one file, in any of its editions. */
  group: number;
  /** Its key as it was imported, before the learner edited it. */
  importedKey: string;
}

export interface Group {
  size: number;
  /** It came from a file of the same name. */
  sameName: boolean;
}

export interface Matching<Known> {
  /** By the draft's id. */
  pairs: Map<number, Known>;
  /** The groups of which the file is a newer edition. */
  editions: Set<number>;
  gone: Known[];
}

const stemOf = (key: string) => key.slice(0, key.indexOf('\n') + 1) || `${key}\n`;
const answersOf = (key: string) => key.slice(stemOf(key).length);

function triplesOf(text: string): Set<string> {
  const folded = ` ${foldForSearch(text.slice(0, 1_000))} `;
  return new Set(Array.from({ length: folded.length - 2 }, (_, at) => folded.slice(at, at + 3)));
}

/** From 0 to 1: the share of three-letter runs that two texts have in common. */
function likeness(one: string, other: string): number {
  const [left, right] = [triplesOf(one), triplesOf(other)];
  return (2 * [...left].filter((triple) => right.has(triple)).length) / (left.size + right.size || 1);
}

const areAlike = (least: number) => (draft: Comparable, question: KnownQuestion) =>
  likeness(draft.key, question.importedKey) >= least;

function grouped<Item>(items: readonly Item[], labelOf: (item: Item) => string | null | undefined) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const label = labelOf(item);
    if (label && !groups.get(label)?.push(item)) groups.set(label, [item]);
  }
  return groups;
}

/** Labels each unpaired item by the pair before it and its distance from that. */
function placesAfterPairs(items: readonly Comparable[], pairedId: (item: Comparable) => number | undefined) {
  const places = new Map<Comparable, string>();
  let [last, distance] = [0, 0];
  for (const item of items) {
    const id = pairedId(item);
    if (id === undefined) places.set(item, `${last}+${++distance}`);
    else [last, distance] = [id, 0];
  }
  return places;
}

/**
 * The surest signs come first. The weaker ones count only within an edition: every paper has a question 7,
 * and many have a "Which is true?". Both lists are in their own order.
 */
export async function matchQuestions<Known extends KnownQuestion>(
  drafts: readonly Comparable[],
  known: readonly Known[],
  groups: ReadonlyMap<number, Group>,
  pause?: () => void | Promise<void>,
): Promise<Matching<Known>> {
  const pairs = new Map<number, Known>();
  const taken = new Set<number>();
  type Label = (item: Comparable & { importedKey?: string }) => string | null | undefined;

  /** With `fits`, a label must be unique on both sides. Without it, equals are paired in order. */
  async function pairBy(
    among: readonly Known[],
    labelOf: Label,
    fits?: (draft: Comparable, question: Known) => boolean,
  ) {
    const free = grouped(
      among.filter(({ id }) => !taken.has(id)),
      labelOf,
    );
    if (free.size === 0) return;
    await pause?.();
    for (const batch of inBatches(
      [
        ...grouped(
          drafts.filter(({ id }) => !pairs.has(id)),
          labelOf,
        ),
      ],
      200,
    )) {
      await pause?.();
      for (const [label, own] of batch) {
        const others = free.get(label) ?? [];
        if (fits && own.length + others.length > 2) continue;
        own.forEach((draft, at) => {
          const question = others[at];
          if (!question || (fits && !fits(draft, question))) return;
          pairs.set(draft.id, question);
          taken.add(question.id);
        });
      }
    }
  }

  const asImported: (item: Parameters<Label>[0]) => string = ({ key, importedKey = key }) => importedKey;
  await pairBy(known, ({ externalId }) => externalId);
  await pairBy(known, ({ key }) => key);
  await pairBy(known, asImported);
  const renumbered = drafts.some(
    ({ id, reference }) => pairs.has(id) && (pairs.get(id)?.reference ?? '') !== (reference ?? ''),
  );

  // A changed answer under the same stem is evidence too, but only beside the same reference or file name.
  const stems = new Set(drafts.map(({ key }) => stemOf(key)));
  const numberedStems = new Set(drafts.map(({ key, reference }) => reference && stemOf(key) + reference));
  const shared = new Map<number, number>();
  for (const { id, group, importedKey, reference } of known) {
    const stem = stemOf(importedKey);
    if (
      taken.has(id) ||
      numberedStems.has(stem + reference) ||
      (groups.get(group)?.sameName && stems.has(stem))
    )
      shared.set(group, (shared.get(group) ?? 0) + 1);
  }
  const sizeOf = (group: number) => groups.get(group)?.size ?? 0;
  const editions = new Set(
    [...shared].flatMap(([group, count]) =>
      2 * count >= sizeOf(group) || (2 * count >= drafts.length && count >= 3) ? group : [],
    ),
  );

  const earlier = known.filter(({ group }) => editions.has(group));
  await pairBy(earlier, ({ wording }) => wording, areAlike(0));
  await pairBy(earlier, (item) => item.reference && stemOf(asImported(item)) + item.reference, areAlike(0));
  await pairBy(earlier, (item) => stemOf(asImported(item)), areAlike(0));
  await pairBy(
    earlier,
    (item) => answersOf(asImported(item)),
    (draft, { importedKey }) => likeness(stemOf(draft.key), stemOf(importedKey)) >= 0.7,
  );
  // A bare number may have passed to another question, which an id such as T1A01 seldom does.
  await pairBy(
    earlier,
    ({ reference }) => reference,
    (draft, question) =>
      areAlike(renumbered ? 0.7 : /^\d+$/.test(draft.reference ?? '') ? 0.4 : 0)(draft, question),
  );
  const places = new Map([
    ...placesAfterPairs(drafts, ({ id }) => pairs.get(id)?.id),
    ...placesAfterPairs(earlier, ({ id }) => (taken.has(id) ? id : undefined)),
  ]);
  await pairBy(earlier, (item) => places.get(item), areAlike(0.7));

  // One chapter of a large file says nothing about the other chapters.
  const keys = new Set(drafts.map(({ key }) => key));
  const gone = earlier.filter(
    ({ id, key, group }) => !taken.has(id) && !keys.has(key) && 2 * (shared.get(group) ?? 0) >= sizeOf(group),
  );
  return { pairs, editions, gone };
}
