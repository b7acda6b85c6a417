// Reads questions out with the names of their tags and folders, for export.
import { type LooseQuestion, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, sql } from '../core/sql';
import { decodeContent } from '../codecs/content';
import type { Database } from '../database/database';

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

/** The questions in the order of `ids`, a page to each turn of the database's queue. */
export async function* readForExport(
  database: Database,
  ids: readonly number[],
): AsyncGenerator<LooseQuestion[]> {
  const paths = await database.read(folderPaths);
  for (const batch of inBatches(ids)) {
    const rows = await database.read((db) =>
      db.all<{ content: string | null; folderId: number | null; tags: string }>(sql`
        SELECT content, folderId, (
          SELECT json_group_array(name) FROM questionTags JOIN tags ON tags.id = tagId
          WHERE questionId = questions.id AND questionTags.deleted = 0 AND tags.deleted = 0
        ) AS tags
        FROM json_each(${JSON.stringify(batch)}) AS wanted
        CROSS JOIN questions ON questions.id = wanted.value
        LEFT JOIN questionVersions ON questionVersions.id = versionId`),
    );
    yield rows.map(({ content: stored, folderId, tags }) => {
      const content = decodeContent(stored);
      if (!content)
        throw new Refusal('One of these questions cannot be read. Leave it out, or restore a backup.');
      return Object.assign(content, {
        tags: JSON.parse(tags) as string[],
        folder: paths.get(folderId) ?? [],
      });
    });
  }
}
