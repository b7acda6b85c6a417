// Study plans, and the memory that is worked out from attempts.
import { LINK, RECORD } from '../columns';
import type { Migration } from '../migration';

const TABLES = `
  CREATE TABLE studyPlans (${RECORD},
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    startDay TEXT NOT NULL,
    examDay TEXT,
    datedAt INTEGER NOT NULL,
    dailyAmount INTEGER NOT NULL
  );
  CREATE TABLE planBanks (${LINK},
    planId INTEGER NOT NULL REFERENCES studyPlans,
    bankId INTEGER NOT NULL REFERENCES banks,
    UNIQUE (planId, bankId)
  );

  -- Derived from graded attempts, and null without one. Days count from 1970.
  ALTER TABLE questions ADD COLUMN firstDay INTEGER;
  ALTER TABLE questions ADD COLUMN rightAtFirst INTEGER;
  ALTER TABLE questions ADD COLUMN lastDay INTEGER;
  ALTER TABLE questions ADD COLUMN stability REAL;
  ALTER TABLE questions ADD COLUMN difficulty REAL;

  -- One derived row. evidence tells which answers the traits were fitted to. Questions from outdatedFrom on
  -- still have their memory from the traits before.
  CREATE TABLE memoryModel (traits TEXT NOT NULL, evidence TEXT NOT NULL, outdatedFrom INTEGER);
  INSERT INTO memoryModel (traits, evidence) VALUES ('{}', '');`;

export const PLANNING_CHANGES: Migration = [TABLES, { rebuild: 'progress' }];
