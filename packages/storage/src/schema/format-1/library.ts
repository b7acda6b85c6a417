// Tables for workspaces, banks, folders, tags and questions.
import { LINK, RECORD, TRASHABLE } from '../columns';

export const LIBRARY_TABLES = `
  CREATE TABLE workspaces (${TRASHABLE},
    name TEXT NOT NULL
  );

  -- Deleting a bank or a workspace hides what it holds without touching those rows.
  CREATE TABLE banks (${TRASHABLE},
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    name TEXT NOT NULL,
    description TEXT NOT NULL DEFAULT ''
  );

  -- A deleted folder holds nothing that is not deleted too.
  CREATE TABLE folders (${TRASHABLE},
    bankId INTEGER NOT NULL REFERENCES banks,
    parentId INTEGER REFERENCES folders,
    name TEXT NOT NULL,
    sortIndex INTEGER NOT NULL
  );
  CREATE INDEX foldersByBank ON folders (bankId);
  CREATE INDEX foldersByParent ON folders (parentId);

  CREATE TABLE tags (${RECORD},
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    mergedIntoId INTEGER REFERENCES tags
  );

  -- Kept narrow, so that bulk work and filters touch few pages. updatedAt stamps the content alone.
  CREATE TABLE questions (${TRASHABLE},
    versionId INTEGER REFERENCES questionVersions,
    bankId INTEGER NOT NULL REFERENCES banks,
    folderId INTEGER REFERENCES folders,
    position INTEGER NOT NULL,
    placedAt INTEGER NOT NULL,
    favorite INTEGER NOT NULL DEFAULT 0,
    favoriteAt INTEGER NOT NULL,
    mergedIntoId INTEGER REFERENCES questions,
    source TEXT NOT NULL,
    importId INTEGER,
    -- Derived from the version and from attempts.
    type TEXT,
    rightCount INTEGER NOT NULL DEFAULT 0,
    wrongCount INTEGER NOT NULL DEFAULT 0,
    lastResult TEXT NOT NULL DEFAULT 'none',
    inWrongSet INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX questionsInOrder ON questions (bankId, position) WHERE deleted = 0;
  CREATE INDEX questionsByFolder ON questions (folderId, bankId) WHERE deleted = 0 AND folderId IS NOT NULL;
  CREATE INDEX questionsPractised ON questions (bankId, folderId) WHERE deleted = 0 AND lastResult <> 'none';
  CREATE INDEX questionsByMerge ON questions (mergedIntoId) WHERE mergedIntoId IS NOT NULL;
  CREATE INDEX questionsByTrash ON questions (trashId) WHERE trashId IS NOT NULL;

  -- Never changed once written.
  CREATE TABLE questionVersions (${RECORD},
    questionId INTEGER NOT NULL REFERENCES questions,
    content TEXT NOT NULL
  );
  CREATE INDEX versionsByQuestion ON questionVersions (questionId);

  -- A link to a deleted question stays, so that the question comes back from Trash with its tags.
  CREATE TABLE questionTags (${LINK},
    questionId INTEGER NOT NULL REFERENCES questions,
    tagId INTEGER NOT NULL REFERENCES tags,
    UNIQUE (questionId, tagId)
  );
  CREATE INDEX questionsByTag ON questionTags (tagId, questionId) WHERE deleted = 0;

  -- Derived. liveBankId is null while the question is deleted, so a search needs no other table.
  CREATE TABLE questionSearch (
    questionId INTEGER PRIMARY KEY,
    liveBankId INTEGER,
    images TEXT,
    text TEXT NOT NULL
  );
  CREATE TRIGGER searchFollowsQuestion AFTER UPDATE OF bankId, deleted ON questions
  WHEN new.bankId <> old.bankId OR new.deleted <> old.deleted BEGIN
    UPDATE questionSearch SET liveBankId = iif(new.deleted, NULL, new.bankId) WHERE questionId = new.id;
  END;`;
