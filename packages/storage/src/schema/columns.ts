// Columns that records share. Times are milliseconds since 1970, and flags are 0 or 1.

/** Ids are the device's own and are never reused, so routes and undo can hold them. */
export const LINK = `
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0`;

/** The UUID is a record's identity in archives and on other devices. */
export const RECORD = `${LINK},
  uuid TEXT NOT NULL UNIQUE`;

/** A purged record stays as a tombstone, so that attempts can name it and a stale copy cannot revive it. */
export const TRASHABLE = `${RECORD},
  deletionAt INTEGER NOT NULL,
  trashId INTEGER REFERENCES trash,
  purged INTEGER NOT NULL DEFAULT 0`;
