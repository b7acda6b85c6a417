// Tables for practice runs, attempts and tutor threads.
import { RECORD } from '../columns';

const countAttempt = (row: 'old' | 'new', amount: 1 | -1) => `
  INSERT INTO dailyResults (day, bankId, verdict, attempts)
  SELECT ${row}.day, ${row}.bankId, ${row}.verdict, ${amount} WHERE NOT ${row}.deleted
  ON CONFLICT DO UPDATE SET attempts = attempts + excluded.attempts;`;

export const PRACTICE_TABLES = `
  -- createdAt is when the run started. sourceFilter is a PracticeSource, or null for questions picked one by one.
  CREATE TABLE practiceRuns (${RECORD},
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    title TEXT NOT NULL,
    sourceFilter TEXT,
    shuffled INTEGER NOT NULL,
    currentIndex INTEGER NOT NULL DEFAULT 0,
    endedAt INTEGER
  );

  -- A JSON array, apart from its run so that stepping through 50,000 questions does not rewrite it.
  CREATE TABLE runOrders (${RECORD},
    runId INTEGER NOT NULL UNIQUE REFERENCES practiceRuns,
    questionIds TEXT NOT NULL
  );

  -- answer is an Answer, firstGrade the Grade that an override replaced, and day the learner's local date.
  CREATE TABLE attempts (${RECORD},
    runId INTEGER REFERENCES practiceRuns,
    questionId INTEGER NOT NULL REFERENCES questions,
    versionId INTEGER NOT NULL REFERENCES questionVersions,
    day TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    verdict TEXT NOT NULL,
    score REAL NOT NULL,
    gradedBy TEXT NOT NULL,
    firstGrade TEXT,
    aiFeedback TEXT,
    -- The AI grade came from the stand-in model.
    aiSample INTEGER NOT NULL DEFAULT 0,
    -- Derived: the bank that its question is in now.
    bankId INTEGER NOT NULL,
    answer TEXT NOT NULL
  );
  CREATE INDEX attemptsByQuestion ON attempts (questionId, createdAt);
  CREATE INDEX attemptsByDay ON attempts (day, createdAt);
  CREATE INDEX attemptsByRun ON attempts (runId);
  CREATE TRIGGER attemptsFollowQuestion AFTER UPDATE OF bankId ON questions WHEN new.bankId <> old.bankId BEGIN
    UPDATE attempts SET bankId = new.bankId WHERE questionId = new.id;
  END;

  -- Derived, and changed whenever attempts is. A count may be 0.
  CREATE TABLE dailyResults (
    day TEXT NOT NULL,
    bankId INTEGER NOT NULL,
    verdict TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    PRIMARY KEY (bankId, day, verdict)
  ) WITHOUT ROWID;
  CREATE TRIGGER countNewAttempt AFTER INSERT ON attempts BEGIN ${countAttempt('new', 1)} END;
  CREATE TRIGGER uncountAttempt AFTER DELETE ON attempts BEGIN ${countAttempt('old', -1)} END;
  CREATE TRIGGER recountAttempt AFTER UPDATE OF day, bankId, verdict, deleted ON attempts BEGIN
    ${countAttempt('old', -1)} ${countAttempt('new', 1)}
  END;

  CREATE TABLE tutorMessages (${RECORD},
    attemptId INTEGER NOT NULL REFERENCES attempts,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    -- The reply came from the stand-in model.
    sample INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX messagesByAttempt ON tutorMessages (attemptId);`;
