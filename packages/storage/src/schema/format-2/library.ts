// Starter workspaces that become one, a question's reference and pause, and notes that move.
export const LIBRARY_CHANGES = `
  ALTER TABLE workspaces ADD COLUMN starter INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE workspaces ADD COLUMN mergedIntoId INTEGER REFERENCES workspaces;
  UPDATE workspaces SET starter = 1 WHERE name = 'My studies';

  ALTER TABLE questions ADD COLUMN paused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE questions ADD COLUMN pausedAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE questions ADD COLUMN reference TEXT NOT NULL DEFAULT '';
  ALTER TABLE questions ADD COLUMN referenceAt INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE notes ADD COLUMN placedAt INTEGER NOT NULL DEFAULT 0;`;
