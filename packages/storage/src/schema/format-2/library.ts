// Starter workspaces that become one, a question's reference and pause, quicker search, and notes that move.
export const LIBRARY_CHANGES = `
  ALTER TABLE workspaces ADD COLUMN starter INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE workspaces ADD COLUMN mergedIntoId INTEGER REFERENCES workspaces;
  UPDATE workspaces SET starter = 1 WHERE name = 'My studies';

  ALTER TABLE questions ADD COLUMN paused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE questions ADD COLUMN pausedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE questions ADD COLUMN reference TEXT NOT NULL DEFAULT '';
  ALTER TABLE questions ADD COLUMN referenceAt INTEGER NOT NULL DEFAULT 0;

  -- Derived, and filled once the migration's other steps have run. Its narrow columns come before the text.
  DROP TABLE questionSearch;
  CREATE TABLE questionSearch (
    questionId INTEGER PRIMARY KEY,
    trigrams0 INTEGER NOT NULL,
    trigrams1 INTEGER NOT NULL,
    trigrams2 INTEGER NOT NULL,
    liveBankId INTEGER,
    referenceOrder TEXT,
    images TEXT,
    text TEXT NOT NULL
  );

  ALTER TABLE changes ADD COLUMN subject TEXT NOT NULL DEFAULT '{"banks":[]}';

  ALTER TABLE notes ADD COLUMN placedAt INTEGER NOT NULL DEFAULT 0;`;
