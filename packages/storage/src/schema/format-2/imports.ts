// Drafts in the form of saved versions, imports that can be read again, and what newer editions are matched by.
import { contentOf, type QuestionType, tidyContent } from '@aqb/domain';

import { encodeContent } from '../../codecs/content';
import { sql } from '../../core/sql';
import type { Transaction } from '../../core/transaction';
import type { Migration } from '../migration';

const TABLES = `
  -- JSON: the picked files, kept while it is in review; the learner's word on their layout; what they held that is not imported.
  ALTER TABLE importJobs ADD COLUMN files TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE importJobs ADD COLUMN corrections TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE importJobs ADD COLUMN leftOut TEXT NOT NULL DEFAULT '[]';
  -- JSON: the drafts that the learner discarded or joined to another, which a new reading must not bring back.
  ALTER TABLE importJobs ADD COLUMN dismissed TEXT NOT NULL DEFAULT '[]';
  -- The import whose held or scanned part this one reads with AI.
  ALTER TABLE importJobs ADD COLUMN parentId INTEGER;
  -- The group of questions of which it is a newer edition.
  ALTER TABLE importJobs ADD COLUMN editionOf INTEGER;
  -- What it did, for undoing it. The ids are JSON arrays.
  ALTER TABLE importJobs ADD COLUMN lastQuestionId INTEGER;
  ALTER TABLE importJobs ADD COLUMN updatedCount INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE importJobs ADD COLUMN removedIds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE importJobs ADD COLUMN madeFolderIds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE importJobs ADD COLUMN madeBankId INTEGER;
  UPDATE importJobs SET lastQuestionId = firstQuestionId + addedCount - 1;

  ALTER TABLE draftQuestions RENAME TO formerDrafts;
  -- problem is an ImportProblem. questionId and versionId are what it was compared with in the target bank.
  CREATE TABLE draftQuestions (
    id INTEGER PRIMARY KEY,
    importId INTEGER NOT NULL REFERENCES importJobs,
    accepted INTEGER NOT NULL,
    edited INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    relation TEXT,
    questionId INTEGER,
    versionId INTEGER,
    line INTEGER,
    details TEXT NOT NULL,
    content TEXT NOT NULL
  );

  -- Versions that imports wrote, where there is more to say than that a question's first version came from its file.
  CREATE TABLE importedVersions (
    questionId INTEGER NOT NULL,
    versionId INTEGER NOT NULL,
    importId INTEGER NOT NULL,
    replacedVersionId INTEGER,
    replacedReference TEXT,
    -- The learner changed it in review.
    edited INTEGER NOT NULL,
    externalId TEXT,
    PRIMARY KEY (questionId, versionId)
  ) WITHOUT ROWID;
  CREATE INDEX updatesByImport ON importedVersions (importId) WHERE replacedVersionId IS NOT NULL;`;

type FormerPayload = [
  type: QuestionType,
  stem: string,
  options: [key: string, text: string][],
  correctKeys: string[],
  blanks: string[][],
  referenceAnswer: string,
  explanation: string,
  tags: string[],
  folder: string[],
  line: number | null,
  sheet: string | null,
];

interface FormerDraft {
  id: number;
  importId: number;
  accepted: number;
  duplicate: number;
  problem: string | null;
  payload: string;
}

function converted({ duplicate, problem, payload, ...same }: FormerDraft) {
  const [type, stem, options, correctKeys, blanks, referenceAnswer, explanation, tags, folder, line, sheet] =
    JSON.parse(payload) as FormerPayload;
  const content = contentOf(type, {
    stem,
    options: options.map(([key, text]) => ({ key, text })),
    correctKeys,
    blanks: blanks.map((accepted) => ({ accepted })),
    referenceAnswer,
    explanation,
  });
  return {
    ...same,
    problem: problem && JSON.stringify({ code: 'reported', text: problem }),
    relation: duplicate ? 'duplicate' : null,
    line,
    details: JSON.stringify({ tags, folder, sheet: sheet ?? undefined }),
    content: encodeContent(problem ? content : tidyContent(content)),
  };
}

async function convertDrafts(tx: Transaction): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: FormerDraft[] = await tx.all(
      sql`SELECT * FROM formerDrafts WHERE id > ${after} AND json_valid(payload) ORDER BY id LIMIT 1000`,
    );
    await tx.insertRows('draftQuestions', rows.map(converted));
    after = rows.at(-1)?.id;
  }
}

export const IMPORT_CHANGES: Migration = [TABLES, convertDrafts, 'DROP TABLE formerDrafts;'];
