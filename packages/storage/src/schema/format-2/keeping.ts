// Restores, Trash, media and sync.
import type { Migration } from '../migration';

const TRASH = `
  -- JSON: what moved up when a folder was deleted without its contents.
  ALTER TABLE trash ADD COLUMN keptContents TEXT;

  -- Records in Trash whose own table has no trashId, such as attempts. A row counts while its record has this stamp.
  CREATE TABLE trashedParts (
    kind TEXT NOT NULL,
    id INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    trashId INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;`;

const MEDIA = `
  -- The bytes of new files, for as long as a power cut could spoil them.
  CREATE TABLE mediaCopies (id TEXT PRIMARY KEY, writtenAt INTEGER NOT NULL, bytes BLOB NOT NULL);`;

const SYNC = `
  -- An empty cursor has what was staged pulled again.
  INSERT OR REPLACE INTO syncState SELECT 'stagedCursor', '""' FROM stagedRecords WHERE source <> 'archive' LIMIT 1;
  DROP TABLE stagedRecords;

  -- Pulled records wait here until all have arrived: one by one, or as a JSON array of one kind.
  CREATE TABLE stagedRecords (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    uuid TEXT NOT NULL,
    record TEXT NOT NULL,
    UNIQUE (kind, uuid)
  );
  CREATE TABLE stagedPages (id INTEGER PRIMARY KEY, kind TEXT NOT NULL, records TEXT NOT NULL);

  UPDATE syncState SET key = 'committing' WHERE key = 'landing';
  -- A refusal is now a code. Those records are sent again.
  DELETE FROM syncSent WHERE refusal IS NOT NULL;
  CREATE INDEX refusedRecords ON syncSent (kind) WHERE refusal IS NOT NULL;`;

export const KEEPING_CHANGES: Migration = [TRASH, MEDIA, SYNC];
