// Paid requests that wait for their reply.
import type { Migration } from '../migration';

export const AI_CHANGES: Migration = [
  `-- subjectId is an attempt for a grade or the tutor, a bank for an edit, and an import job for an import.
  CREATE TABLE paidRequests (
    id TEXT NOT NULL UNIQUE,
    accountId TEXT NOT NULL,
    kind TEXT NOT NULL,
    subjectId INTEGER NOT NULL,
    status TEXT NOT NULL,
    error TEXT,
    details TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  INSERT INTO paidRequests
    SELECT request ->> 'requestId', accountId, 'import', id, 'waiting', NULL, request, createdAt FROM importJobs
    WHERE status IN ('queued', 'processing') AND json_valid(request) AND accountId IS NOT NULL;
  ALTER TABLE importJobs DROP COLUMN accountId;
  -- JSON: the pages that an AI import did not read, and why.
  ALTER TABLE importJobs ADD COLUMN unread TEXT;

  -- A preview of an AI edit was kept by workspace, and is now kept by bank.
  UPDATE drafts SET key = 'ai-edit:' || bankId || ':' || substr(key, 9) FROM questions
    WHERE key GLOB 'ai-edit:*' AND questions.id = iif(json_valid(value), value ->> '$.edits[0].id', NULL);`,
];
