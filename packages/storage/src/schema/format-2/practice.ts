// Mock exams and quicker practice.
import { RECORD } from '../columns';
import type { Migration } from '../migration';

export const PRACTICE_CHANGES: Migration = [
  `
  ALTER TABLE practiceRuns ADD COLUMN titleCode TEXT NOT NULL DEFAULT 'questions';
  ALTER TABLE practiceRuns ADD COLUMN furthestIndex INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE practiceRuns ADD COLUMN optionSeed INTEGER;
  -- The ExamTerms of a mock exam, and null for practice.
  ALTER TABLE practiceRuns ADD COLUMN exam TEXT;
  CREATE INDEX questionsOutOfPractice ON questions (id) WHERE paused = 1;
  CREATE INDEX runsByStart ON practiceRuns (workspaceId, createdAt);

  -- Its place in its run's order. Null in format 1.
  ALTER TABLE attempts ADD COLUMN place INTEGER;
  -- What a full score is worth in its mock exam.
  ALTER TABLE attempts ADD COLUMN points REAL;
  -- After a regrade: the version whose key gave the grade, and the answer in terms of that version's options and gaps.
  ALTER TABLE attempts ADD COLUMN regradedVersionId INTEGER REFERENCES questionVersions;
  ALTER TABLE attempts ADD COLUMN regradedAnswer TEXT;

  -- settings holds the source, draw and rules of an ExamPreset.
  CREATE TABLE examPresets (${RECORD},
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    name TEXT NOT NULL,
    settings TEXT NOT NULL
  );

  -- The device's own: the exam that is under way here, and its ExamClock. msLeft is null without a time limit.
  CREATE TABLE examSittings (
    runId INTEGER PRIMARY KEY REFERENCES practiceRuns,
    msLeft INTEGER,
    checkedAt INTEGER NOT NULL
  );
  CREATE TRIGGER sittingGoesWithRun AFTER DELETE ON practiceRuns BEGIN
    DELETE FROM examSittings WHERE runId = old.id;
  END;`,
];
