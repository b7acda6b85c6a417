// `convert FILE`: reads a question file as the app would, so that it can be checked on a computer.
import { readFile, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { describeProblem, Refusal } from '@aqb/domain';
import {
  exportQuestions,
  openQuestionFile,
  readQuestionFile,
  readTypedList,
  refuseIfTooLarge,
  whatIsMissing,
  type FoundQuestion,
} from '@aqb/formats';

const USAGE = 'Usage: ai-question-bank convert FILE [--to json|csv|md]';
const DOCUMENT = /\.(pdf|docx|pptx|odt)$/i;

function parse(args: string[]) {
  try {
    const options = { to: { type: 'string', default: 'json' } } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const to = (['json', 'csv', 'md'] as const).find((format) => format === values.to);
    if (to && positionals.length === 1 && positionals[0]) return { path: positionals[0], to };
  } catch {
    // An unknown option gets the same help as a missing file name.
  }
  throw new Refusal(USAGE);
}

async function read(path: string): Promise<FoundQuestion[]> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  refuseIfTooLarge(stats.size);
  if (DOCUMENT.test(path)) {
    const { readDocumentText } = await import('../providers/documents');
    return readTypedList(await readDocumentText(path));
  }
  const file = await openQuestionFile({ name: path, bytes: await readFile(path) });
  const missing = file.kind === 'tables' ? file.tables.map(whatIsMissing) : [];
  if (missing[0] && missing.every(Boolean)) {
    throw new Refusal(
      `${missing[0]} Add a header row with names such as Question, Option A, Option B and Answer.`,
    );
  }
  return readQuestionFile(file);
}

/** Indented JSON in pieces, since the whole may be longer than a string can be. */
function* asJson(lists: Record<string, object[]>): Generator<string> {
  let opening = '{';
  for (const [name, items] of Object.entries(lists)) {
    yield `${opening}\n  "${name}": [`;
    for (let start = 0; start < items.length; start += 1_000) {
      const nested = JSON.stringify([items.slice(start, start + 1_000)], null, 2);
      yield (start > 0 ? ',' : '') + nested.slice('[\n  ['.length, -'\n  ]\n]'.length);
    }
    yield items.length > 0 ? '\n  ]' : ']';
    opening = ',';
  }
  yield '\n}\n';
}

export async function convert(args: string[]): Promise<void> {
  const { path, to } = parse(args);
  const found = await read(path);
  const questions = found.flatMap(({ question, problem }) => (problem ? [] : [question]));
  const problems = found.flatMap(({ line, sheet, problem, question }) =>
    problem
      ? [{ line, message: (sheet ? `Sheet ${sheet}: ` : '') + describeProblem(problem, question) }]
      : [],
  );
  if (to !== 'json') for (const { line, message } of problems) console.error(`Line ${line}: ${message}`);
  const output = to === 'json' ? asJson({ questions, problems }) : [await exportQuestions([questions], to)];
  await pipeline(output, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` may leave early.
    if (error.code !== 'EPIPE') throw error;
  });
}
