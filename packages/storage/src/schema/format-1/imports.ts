// Tables for imports and their drafts, which stay on the device that made them.
export const IMPORT_TABLES = `
  CREATE TABLE importJobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    fileName TEXT NOT NULL,
    source TEXT NOT NULL,
    status TEXT NOT NULL,
    error TEXT,
    -- For an AI import: its ImportRequest and whose account runs it, its progress, and whether a stand-in wrote it.
    request TEXT,
    accountId TEXT,
    progress REAL,
    sample INTEGER NOT NULL DEFAULT 0,
    -- Until its drafts are added, a job for a new bank has only that bank's name.
    newBankName TEXT,
    targetBankId INTEGER REFERENCES banks,
    targetFolderId INTEGER REFERENCES folders,
    -- The questions that it added have consecutive ids, so finding them needs no index.
    firstQuestionId INTEGER,
    addedCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE draftQuestions (
    id INTEGER PRIMARY KEY,
    importId INTEGER NOT NULL REFERENCES importJobs,
    accepted INTEGER NOT NULL,
    duplicate INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    payload TEXT NOT NULL
  );`;
