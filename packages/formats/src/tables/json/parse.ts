// Parses JSON, JSON Lines, and the nearly-JSON that people type, such as a list with a last comma.
import { Refusal } from '@aqb/domain';

import { ROWS_PER_SLICE, type Checkpoint } from '../../found';

export type Json = string | number | boolean | null | Json[] | JsonObject;
export interface JsonObject {
  [key: string]: Json;
}

export const isObject = (value: Json | undefined): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const DEEPEST_NESTING = 40;
/** Repairing takes far longer than parsing, and a file over this size was written by a program. */
const LONGEST_REPAIRED = 1_000_000;
/** As a web quiz keeps its questions: `const questions = [ … ];`. */
export const ASSIGNMENT =
  /^(?:\s*\/\/.*\n)*\s*(?:(?:export\s+)?(?:const|let|var)\s+\w+\s*=|export default|module\.exports\s*=)\s*(?=[[{])/;

function parsed(text: string): Json | undefined {
  try {
    return JSON.parse(text) as Json;
  } catch {
    return undefined;
  }
}

/** Bounds the recursion of everything that walks the value. */
async function refuseIfDeep(value: Json, checkpoint?: Checkpoint): Promise<void> {
  let level = [value];
  for (let depth = 0; level.length > 0; depth++) {
    if (depth > DEEPEST_NESTING)
      throw new Refusal(`This file nests its content over ${DEEPEST_NESTING} levels deep.`);
    const next: Json[] = [];
    for (const [at, node] of level.entries()) {
      if (at % (10 * ROWS_PER_SLICE) === 0) await checkpoint?.(0);
      for (const child of Object.values(node ?? {})) if (typeof child === 'object') next.push(child);
    }
    level = next;
  }
}

async function parseLines(text: string, checkpoint?: Checkpoint): Promise<Json[] | undefined> {
  const lines = text.split('\n');
  const values: Json[] = [];
  for (const [at, line] of lines.entries()) {
    if (at % ROWS_PER_SLICE === 0) await checkpoint?.(0);
    if (!line.trim()) continue;
    const value = parsed(line.replace(/,\s*$/, ''));
    if (value === undefined && values.length > 0) throw new Refusal(`Line ${at + 1} is not valid JSON.`);
    if (typeof value !== 'object') return undefined;
    values.push(value);
  }
  return values;
}

async function parseTyped(written: string): Promise<Json> {
  const text = written.replace(ASSIGNMENT, '').replace(/;\s*(?:export default \w+;?\s*)?$/, '');
  // Repairing a file that was cut short would hide that questions are missing.
  const closing = { '[': ']', '{': '}' }[text.trimStart().charAt(0)];
  if (closing && !text.trimEnd().endsWith(closing))
    throw new Refusal('This JSON file ends early. Save or download it again.');
  const { jsonrepair } = await import('jsonrepair');
  try {
    return JSON.parse(text.length > LONGEST_REPAIRED ? text : jsonrepair(text)) as Json;
  } catch (error) {
    const position = /position (\d+)/.exec(String(error))?.[1];
    const line = position && text.slice(0, Number(position)).split('\n').length;
    throw new Refusal(`This file is not valid JSON${line ? `: see line ${line}` : ''}.`);
  }
}

export async function parseJson(text: string, checkpoint?: Checkpoint): Promise<Json> {
  const value = parsed(text) ?? (await parseLines(text, checkpoint)) ?? (await parseTyped(text));
  if (typeof value === 'object') await refuseIfDeep(value, checkpoint);
  return value;
}
