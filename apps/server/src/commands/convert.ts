// `convert FILE`: reads a question file as the app would, so that it can be checked on a computer.
import { createHash } from 'node:crypto';
import { mkdir, open, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { describeProblem, Refusal } from '@aqb/domain';
import {
  exportQuestions,
  openMaterial,
  readMaterial,
  savePictures,
  sourceOfBytes,
  whatIsMissing,
  type ByteSource,
  type FoundPicture,
  type Material,
} from '@aqb/formats';

import { nodeHost } from '../providers/documents/host';

const FORMATS = ['json', 'csv', 'md'] as const;
const USAGE = `Usage: ai-question-bank convert FILE... [--to ${FORMATS.join('|')}] [--answers FILE] [--media DIR]`;
const OPTIONS = {
  to: { type: 'string', default: 'json' },
  answers: { type: 'string' },
  media: { type: 'string' },
} as const;

function parse(args: string[]) {
  try {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    const to = FORMATS.find((format) => format === values.to);
    if (to && positionals.length > 0) return { ...values, to, paths: positionals };
  } catch {
    // An unknown option gets the same help as a missing file name.
  }
  throw new Refusal(USAGE);
}

async function sourceAt(path: string, opened: FileHandle[]): Promise<ByteSource> {
  const handle = await open(path).catch(() => undefined);
  if (handle) opened.push(handle);
  const stats = await handle?.stat();
  if (!handle || !stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  // The app has no reader for these two, but the server's own can take their text.
  if (/\.(pptx|odt)$/i.test(path)) {
    const { readDocumentText } = await import('../providers/documents');
    return sourceOfBytes(path.replace(/\w+$/, 'txt'), Buffer.from(await readDocumentText(path)));
  }
  return {
    name: path,
    size: stats.size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, stats.size - offset)));
      return bytes.subarray(0, (await handle.read(bytes, 0, bytes.length, offset)).bytesRead);
    },
  };
}

/** The app would ask which column is what. */
function refuseUnknownColumns({ files }: Material): void {
  const missing = files.flatMap(({ content, keyFor }) =>
    keyFor !== undefined ? [] : content.kind === 'rows' ? content.tables.map(whatIsMissing) : [undefined],
  );
  if (missing[0] && missing.every(Boolean)) {
    throw new Refusal(
      `${missing[0]} Add a header row with names such as Question, Option A, Option B and Answer.`,
    );
  }
}

/** A picture is named after its content, since its name in the file is not safe as a path. */
async function savePicture({ bytes, extension }: FoundPicture, folder?: string): Promise<string> {
  const name = `${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
  if (folder) await writeFile(join(folder, name), bytes);
  return `media:${name}`;
}

async function read({ paths, answers, media }: ReturnType<typeof parse>) {
  const opened: FileHandle[] = [];
  let material: Material | undefined;
  try {
    const sources: ByteSource[] = [];
    for (const path of paths) sources.push(await sourceAt(path, opened));
    const key = answers === undefined ? undefined : await sourceAt(answers, opened);
    material = await openMaterial(sources, { host: nodeHost, answers: key });
    refuseUnknownColumns(material);
    if (media) await mkdir(media, { recursive: true });
    const save = (pictures: FoundPicture[]) => Promise.all(pictures.map((each) => savePicture(each, media)));
    return await savePictures(material, await readMaterial(material), save);
  } finally {
    await material?.close();
    for (const handle of opened) await handle.close();
  }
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
  const request = parse(args);
  const { to } = request;
  const { questions: found } = await read(request);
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
