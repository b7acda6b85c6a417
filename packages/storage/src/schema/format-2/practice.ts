// Mock exams and quicker practice.
import type { Migration } from '../migration';

export const PRACTICE_CHANGES: Migration = [
  `
  ALTER TABLE practiceRuns ADD COLUMN titleCode TEXT NOT NULL DEFAULT 'questions';

  -- Its place in its run's order, which may hold a question twice. Null in format 1, where none did.
  ALTER TABLE attempts ADD COLUMN place INTEGER;
  -- After a regrade: the version whose key gave the grade, and the answer in terms of that version's options and gaps.
  ALTER TABLE attempts ADD COLUMN regradedVersionId INTEGER REFERENCES questionVersions;
  ALTER TABLE attempts ADD COLUMN regradedAnswer TEXT;`,
];
