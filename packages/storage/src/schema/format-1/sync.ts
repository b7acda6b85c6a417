// Tables for records on their way in, and for what sync knows of the server.
export const SYNC_TABLES = `
  -- Records from an archive or a pull wait here, so that they are applied together and parents first.
  CREATE TABLE stagedRecords (
    id INTEGER PRIMARY KEY,
    source TEXT NOT NULL,
    kind TEXT NOT NULL,
    uuid TEXT NOT NULL,
    localId INTEGER,
    record TEXT NOT NULL,
    UNIQUE (source, kind, uuid)
  );

  CREATE TABLE syncState (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID;

  -- The marks that the push under way covers. One with a refusal is not sent again until it changes.
  CREATE TABLE syncSent (
    kind TEXT NOT NULL,
    id INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    updatedAt INTEGER,
    deleted INTEGER NOT NULL,
    refusal TEXT,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;

  -- The stamp of each note as the server has it, which tells an edit on one device from edits on two.
  CREATE TABLE syncNotes (
    noteId INTEGER PRIMARY KEY,
    baseStamp INTEGER NOT NULL
  );

  CREATE TABLE syncMedia (
    direction TEXT NOT NULL,
    mediaId TEXT NOT NULL,
    PRIMARY KEY (direction, mediaId)
  ) WITHOUT ROWID;`;
