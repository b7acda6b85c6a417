// Reads questions out with the names of their tags and folders, for export.
import { type LooseQuestion, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, raw, sql } from '../core/sql';
import { decodeContent } from '../codecs/content';
import type { Database } from '../database/database';

export interface ExportOptions {
  /** Each bank becomes a folder, for questions from several. */
  underBanks?: boolean;
  withUuids?: boolean;
}

export type ExportedQuestion = LooseQuestion & { uuid?: string };

type Details = [
  id: number,
  bankId: number,
  folderId: number | null,
  reference: string,
  paused: number,
  uuid?: string,
];

/** Each folder's names, outermost first. */
async function folderPaths(db: Reader): Promise<Map<number | null, string[]>> {
  const rows = await db.all<{ id: number; path: string }>(sql`
    WITH RECURSIVE paths (id, path) AS (
      SELECT id, json_array(name) FROM folders WHERE parentId IS NULL AND deleted = 0
      UNION ALL
      SELECT folders.id, json_insert(path, '$[#]', name) FROM paths JOIN folders ON parentId = paths.id WHERE deleted = 0
    ) SELECT id, path FROM paths`);
  return new Map(rows.map(({ id, path }) => [id, JSON.parse(path) as string[]]));
}

async function bankNames(db: Reader): Promise<Map<number, string>> {
  const rows = await db.all<{ id: number; name: string }>(sql`SELECT id, name FROM banks`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

const unreadable = () =>
  new Refusal('One of these questions cannot be read. Leave it out, or restore a backup.');

/** A page comes as one row, which costs far less to hand over than a thousand. Content is JSON, so it is one line. */
async function readPage(db: Reader, ids: readonly number[], withUuids?: boolean) {
  const wanted = sql`json_each(${JSON.stringify(ids)}) AS wanted`;
  const [page] = await db.all<{ contents: string | null; details: string }>(sql`
    SELECT group_concat(ifnull(content, ''), char(10)) AS contents, json_group_array(
      json_array(questions.id, bankId, folderId, reference, paused ${raw(withUuids ? ', questions.uuid' : '')})
    ) AS details
    FROM ${wanted} CROSS JOIN questions ON questions.id = wanted.value
    LEFT JOIN questionVersions ON questionVersions.id = versionId`);
  const tagged = await db.all<{ questionId: number; names: string }>(sql`
    SELECT questionId, json_group_array(name) AS names
    FROM ${wanted} CROSS JOIN questionTags ON questionId = wanted.value JOIN tags ON tags.id = tagId
    WHERE questionTags.deleted = 0 AND tags.deleted = 0 GROUP BY questionId`);
  return {
    contents: page?.contents?.split('\n') ?? [],
    details: JSON.parse(page?.details ?? '[]') as Details[],
    tags: new Map(tagged.map(({ questionId, names }) => [questionId, JSON.parse(names) as string[]])),
  };
}

/** The questions in the order of `ids`, a page to each turn of the database's queue. */
export async function* readForExport(
  database: Database,
  ids: readonly number[],
  { underBanks, withUuids }: ExportOptions = {},
): AsyncGenerator<ExportedQuestion[]> {
  const paths = await database.read(folderPaths);
  const banks = underBanks ? await database.read(bankNames) : undefined;
  for (const batch of inBatches(ids)) {
    const { contents, details, tags } = await database.read((db) => readPage(db, batch, withUuids));
    if (contents.length !== details.length) throw unreadable();
    yield details.map(([id, bankId, folderId, reference, paused, uuid], at) => {
      const question = decodeContent(contents[at] ?? null) as ExportedQuestion | null;
      if (!question) throw unreadable();
      const path = paths.get(folderId) ?? [];
      question.tags = tags.get(id) ?? [];
      question.folder = banks ? [banks.get(bankId) ?? '', ...path] : path;
      if (reference) question.reference = reference;
      if (paused) question.paused = true;
      if (uuid) question.uuid = uuid;
      return question;
    });
  }
}
