// Tables for imports and their drafts, which stay on the device that made them.
export const IMPORT_TABLES = `
  CREATE TABLE importJobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    fileName TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE draftQuestions (
    id INTEGER PRIMARY KEY,
    importId INTEGER NOT NULL REFERENCES importJobs,
    accepted INTEGER NOT NULL,
    payload TEXT NOT NULL
  );`;
