// Takes the answer out of what a model wrote around it, and mends its JSON.
import { jsonrepair } from 'jsonrepair';

import { ModelFailure } from './failures';
import { doubleLatexBackslashes } from './latex-escapes';

/** A reasoning model may think aloud first. Some chat templates write the opening tag themselves. */
export function withoutThinking(reply: string): string {
  const opening = reply.indexOf('<think>');
  const closing = reply.indexOf('</think>');
  const thinks =
    opening === 0 || (opening < 0 && closing >= 0 && /^(?:\n|\{|$)/.test(reply.slice(closing + 8)));
  if (!thinks) return reply;
  const answer = closing < 0 ? '' : reply.slice(closing + 8).trim();
  if (!answer) throw new ModelFailure('malformed', 'the reply holds only thinking');
  return answer;
}

function attempt<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

const parse = (json: string): unknown => attempt(() => JSON.parse(json));
const closers = (json: string) => json.replace(/[^}\]]/g, '').length;

/** Not every endpoint enforces a format, so the object may lie in a code fence or a sentence. */
export function readJson(reply: string): unknown {
  const asWritten = parse(doubleLatexBackslashes(reply));
  if (asWritten !== undefined) return asWritten;

  const answer = withoutThinking(reply);
  const start = answer.search(/\{\s*["'\w}]|\[\s*\{/);
  const end = answer.lastIndexOf(answer[start] === '[' ? ']' : '}');
  if (start < 0) throw new ModelFailure('malformed', 'the reply holds no JSON');
  if (end < start) throw new ModelFailure('cutOff', 'the JSON is not closed');
  const json = doubleLatexBackslashes(answer.slice(start, end + 1));
  const inner = parse(json);
  if (inner !== undefined) return inner;

  const repaired = attempt(() => jsonrepair(json));
  if (!repaired) throw new ModelFailure('malformed', 'the JSON cannot be repaired');
  // The library closes what is left open, which would pass off half a reply as whole.
  if (closers(repaired) > closers(json)) throw new ModelFailure('cutOff', 'the JSON is not closed');
  return parse(repaired);
}
