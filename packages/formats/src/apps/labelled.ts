// A question from another app with its tags, folder and the rest that it is known by there.
import { LIMITS, shorten, summarizeRichText } from '@aqb/domain';

import { found, type Attempted, type FoundQuestion } from '../found';

export interface Labels extends Pick<FoundQuestion, 'reference' | 'externalId' | 'paused' | 'history'> {
  tags?: string[];
  folder?: string[];
  /** What the file says here, which is kept for a question that is held. */
  excerpt?: () => string;
}

const EXCERPT_LENGTH = 2_000;

const present = (names: string[]) => names.map((name) => name.trim()).filter(Boolean);

export function labelled(line: number, attempted: Attempted, labels: Labels): FoundQuestion {
  const { tags = [], folder = [], reference, externalId, paused, history, excerpt } = labels;
  const result = found(line, attempted, [...new Set(present(tags))], present(folder));
  if (reference) result.question.reference = shorten(reference, LIMITS.reference);
  if (externalId) result.externalId = externalId;
  if (paused) result.question.paused = true;
  if (history) result.history = history;
  if (result.problem && excerpt) result.excerpt = excerpt().slice(0, EXCERPT_LENGTH);
  return result;
}

/** Most titles only repeat the start of the question. One such as `Q12` or `BIO-3.4` is its reference. */
export function referenceIn(title: string, stem: string): string | undefined {
  const name = title.trim();
  if (!/\d/.test(name) || name.length > 40) return undefined;
  return summarizeRichText(stem).startsWith(name.replace(/\s*(?:…|\.{3})$/, '')) ? undefined : name;
}

export const joinParagraphs = (paragraphs: (string | undefined)[]): string =>
  [...new Set(paragraphs.filter(Boolean))].join('\n\n');
