// A chapter whose heading a newer edition words anew, or whose folder the learner renamed, is still that folder.
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { listFolders, type Place } from '../library/folders';

/** Files a chapter's drafts under the folder below `place` that already has most of its questions. */
export async function followRenamedFolders(tx: Transaction, importId: number, place: Place): Promise<void> {
  const chapters = await tx.all<{ path: string; folderId: number }>(sql`
    SELECT path, folderId FROM (
      SELECT details -> 'folder' AS path, folderId, count(*) AS found,
        sum(count(*)) OVER (PARTITION BY details -> 'folder') AS total
      FROM draftQuestions LEFT JOIN questions ON questions.id = questionId
      WHERE draftQuestions.importId = ${importId} AND relation IS NOT 'gone' GROUP BY path, folderId)
    WHERE path IS NOT NULL AND folderId IS NOT NULL AND 2 * found > total`);
  const folders = new Map((await listFolders(tx, place.bankId)).map((folder) => [folder.id, folder]));
  const pathTo = (id: number | null): string[] | undefined => {
    if (id === place.folderId) return [];
    const folder = folders.get(id ?? 0);
    const above = folder && pathTo(folder.parentId);
    return above && [...above, folder.name];
  };
  const moves = chapters.flatMap(({ path, folderId }) => {
    const names = pathTo(folderId);
    return names && JSON.stringify(names) !== path ? [[path, names]] : [];
  });
  if (moves.length === 0) return;
  await tx.run(sql`
    WITH moves AS MATERIALIZED (SELECT value ->> 0 AS path, value -> 1 AS names FROM json_each(${JSON.stringify(moves)}))
    UPDATE draftQuestions SET details = json_set(details, '$.folder', json(names))
    FROM moves WHERE importId = ${importId} AND details -> 'folder' = path`);
}
