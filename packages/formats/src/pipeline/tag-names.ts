// Cuts a file's long tags to the length that a tag may have, and keeps different ones apart.
import { LIMITS, shorten } from '@aqb/domain';

import type { FoundQuestion } from '../found';

const KEPT_START = 10;

/** Shows the start, and then the part from the first word in which the name differs from those like it. */
function cutToDifference(name: string, alike: string[]): string {
  let differsAt = 0;
  while (alike.every((other) => other[differsAt] === name[differsAt])) differsAt++;
  const wordStart = Math.max(name.lastIndexOf(' ', differsAt) + 1, differsAt - 4, KEPT_START);
  const start = [...name.slice(0, KEPT_START + 1)].slice(0, -1).join('').trimEnd();
  const rest = [...name.slice(wordStart, wordStart + LIMITS.tagName - start.length - 1)];
  return `${start}…${rest.slice(0, -1).join('').trimEnd()}…`;
}

export function withShortTags(questions: FoundQuestion[]): FoundQuestion[] {
  const long = new Set<string>();
  for (const { question } of questions)
    for (const tag of question.tags) if (tag.length > LIMITS.tagName) long.add(tag);
  if (long.size === 0) return questions;
  const byShortName = new Map<string, string[]>();
  for (const tag of long) {
    const short = shorten(tag, LIMITS.tagName);
    if (!byShortName.get(short)?.push(tag)) byShortName.set(short, [tag]);
  }
  const shortNames = new Map<string, string>();
  for (const [short, alike] of byShortName)
    for (const [at, tag] of alike.entries())
      shortNames.set(
        tag,
        alike.length > 1 ? cutToDifference(tag, alike.slice(Math.max(0, at - 20), at + 20)) : short,
      );
  return questions.map((found) => ({
    ...found,
    question: { ...found.question, tags: found.question.tags.map((tag) => shortNames.get(tag) ?? tag) },
  }));
}
