// What a learner can see on a device, without local ids, so that two devices can be compared.
import type { Database } from '../src';
import { raw } from '../src/core/sql';

const LIVE_BANKS = `(SELECT banks.id FROM banks JOIN workspaces ON workspaces.id = workspaceId WHERE NOT banks.deleted AND NOT workspaces.deleted)`;
const IN_LIVE_WORKSPACE = `workspaceId IN (SELECT id FROM workspaces WHERE NOT deleted)`;

const uuidOf = (table: string, id: string) => `(SELECT uuid FROM ${table} AS named WHERE named.id = ${id})`;
const tagsOf = (links: string, owner: string) => `(
  SELECT group_concat(name ORDER BY name) FROM ${links} AS link JOIN tags ON tags.id = tagId
  WHERE ${owner} = it.id AND NOT link.deleted)`;

const QUERIES = {
  banks: `SELECT uuid, name, ${uuidOf('workspaces', 'it.workspaceId')} AS workspace FROM banks AS it WHERE id IN ${LIVE_BANKS}`,
  folders: `SELECT uuid, name, ${uuidOf('folders', 'it.parentId')} AS parent FROM folders AS it
    WHERE NOT deleted AND bankId IN ${LIVE_BANKS}`,
  tags: `SELECT uuid, name, color FROM tags WHERE NOT deleted AND ${IN_LIVE_WORKSPACE}`,
  questions: `SELECT uuid, (SELECT content ->> 'stem' FROM questionVersions WHERE id = versionId) AS stem,
      (SELECT text FROM questionSearch WHERE questionId = it.id AND liveBankId = bankId) AS searchText,
      ${uuidOf('banks', 'it.bankId')} AS bank, (SELECT name FROM folders WHERE id = folderId) AS folder,
      ${tagsOf('questionTags', 'questionId')} AS tags, position, favorite, rightCount, wrongCount, inWrongSet
    FROM questions AS it WHERE NOT deleted AND bankId IN ${LIVE_BANKS}`,
  attempts: `SELECT uuid, verdict, day, (SELECT content FROM questionVersions WHERE id = versionId) AS asked FROM attempts
    WHERE NOT deleted AND bankId IN (SELECT id FROM banks WHERE ${IN_LIVE_WORKSPACE})`,
  notes: `SELECT uuid, title, body ->> 'markdown' AS markdown, conflictOfId IS NOT NULL AS conflicted,
      ${tagsOf('noteTags', 'noteId')} AS tags,
      (SELECT group_concat(element ORDER BY uuid) FROM noteElements WHERE noteId = it.id AND NOT deleted) AS page
    FROM notes AS it WHERE NOT deleted AND ${IN_LIVE_WORKSPACE}`,
};

export const visibleState = (database: Database) =>
  database.read(async (db) => {
    const state: Record<string, unknown[]> = {};
    for (const [name, query] of Object.entries(QUERIES))
      state[name] = await db.all(raw(`${query} ORDER BY uuid`));
    return state;
  });
