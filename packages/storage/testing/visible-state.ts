// What a learner can see on a device, without local ids, so that two devices can be compared.
import { declarationOf, ownerOf, RECORD_KINDS, type RecordKind } from '@aqb/domain';

import type { Database } from '../src';
import { idsWhere } from '../src/core/ids';
import { ownedBy } from '../src/core/scope';
import { raw, type Sql, sql } from '../src/core/sql';
import { readRecords } from '../src/records/read';
import { withoutStamps } from './sample';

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

/** Neither deleted, nor inside something that is and that takes it along. */
function isVisible(kind: RecordKind): Sql {
  const owner = ownerOf(kind);
  if (!owner) return sql`NOT deleted`;
  return declarationOf(kind).outlivesOwner
    ? sql`NOT deleted AND ${ownedBy(kind, 'workspaces', sql`NOT deleted`) ?? true}`
    : sql`NOT deleted AND ${raw(owner.field)} IN (SELECT id FROM ${raw(owner.target)} WHERE ${isVisible(owner.target)})`;
}

/** Summaries that a test can read, with derived values, and under `records` every declared field of every kind. */
export const visibleState = (database: Database) =>
  database.read(async (db) => {
    const state: Record<string, unknown[]> = {};
    for (const [name, query] of Object.entries(QUERIES))
      state[name] = await db.all(raw(`${query} ORDER BY uuid`));
    const records: Record<string, unknown> = {};
    for (const kind of RECORD_KINDS) {
      const visible = await readRecords(db, kind, await idsWhere(db, kind, isVisible(kind)));
      // Two devices may make the same link, each at its own time.
      const undated = [...visible.values()].map(({ createdAt, ...record }) => record);
      records[kind] = withoutStamps(undated.sort((a, b) => a.id.localeCompare(b.id)));
    }
    return { ...state, records };
  });
