// Tables that are the device's own: Trash, undo, drafts, media files and what sync has yet to send.
export const BOOKKEEPING_TABLES = `
  -- What was deleted together shares one entry, and comes back together.
  -- keptFor is the time that it has served, as of countedAt.
  CREATE TABLE trash (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    deletedAt INTEGER NOT NULL,
    keptFor INTEGER NOT NULL DEFAULT 0,
    countedAt INTEGER
  );

  CREATE TABLE changes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    label TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    undone INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE changeSteps (
    id INTEGER PRIMARY KEY,
    changeId INTEGER NOT NULL REFERENCES changes,
    step TEXT NOT NULL
  );
  CREATE INDEX stepsByChange ON changeSteps (changeId);

  CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    updatedAt INTEGER NOT NULL,
    value TEXT NOT NULL
  );

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    bytes INTEGER NOT NULL,
    storedAt INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- When something last happened on this device, such as an export.
  CREATE TABLE milestones (
    name TEXT PRIMARY KEY,
    at INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- revision rises with each change, so that a push clears the mark only for what it sent.
  CREATE TABLE unsynced (
    kind TEXT NOT NULL,
    id INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;`;
