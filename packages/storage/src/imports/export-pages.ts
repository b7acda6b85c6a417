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
  bankId: number,
  folderId: number | null,
  reference: string,
  paused: number,
  uuid: string | null,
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

/** The questions in the order of `ids`, a page to each turn of the database's queue. */
export async function* readForExport(
  database: Database,
  ids: readonly number[],
  { underBanks, withUuids }: ExportOptions = {},
): AsyncGenerator<ExportedQuestion[]> {
  const paths = await database.read(folderPaths);
  const banks = underBanks ? await database.read(bankNames) : undefined;
  for (const batch of inBatches(ids)) {
    const rows = await database.read((db) =>
      db.all<{ content: string | null; details: string; tags: string }>(sql`
        SELECT content, json_array(bankId, folderId, reference, paused, ${raw(withUuids ? 'questions.uuid' : 'NULL')}) AS details, (
          SELECT json_group_array(name) FROM questionTags JOIN tags ON tags.id = tagId
          WHERE questionId = questions.id AND questionTags.deleted = 0 AND tags.deleted = 0
        ) AS tags
        FROM json_each(${JSON.stringify(batch)}) AS wanted
        CROSS JOIN questions ON questions.id = wanted.value
        LEFT JOIN questionVersions ON questionVersions.id = versionId`),
    );
    yield rows.map(({ content: stored, details, tags }) => {
      const content = decodeContent(stored);
      if (!content)
        throw new Refusal('One of these questions cannot be read. Leave it out, or restore a backup.');
      const [bankId, folderId, reference, paused, uuid] = JSON.parse(details) as Details;
      const path = paths.get(folderId) ?? [];
      const question: ExportedQuestion = Object.assign(content, {
        tags: JSON.parse(tags) as string[],
        folder: banks ? [banks.get(bankId) ?? '', ...path] : path,
      });
      if (reference) question.reference = reference;
      if (paused) question.paused = true;
      if (uuid) question.uuid = uuid;
      return question;
    });
  }
}
