// Tables for rich and paper notes.
import { LINK, RECORD, TRASHABLE } from '../columns';

export const NOTE_TABLES = `
  -- body is versioned JSON. conflictOfId marks the conflicted copy of a note that was edited on two devices.
  CREATE TABLE notes (${TRASHABLE},
    workspaceId INTEGER NOT NULL REFERENCES workspaces,
    kind TEXT NOT NULL,
    conflictOfId INTEGER REFERENCES notes,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX notesByEdit ON notes (workspaceId, updatedAt) WHERE deleted = 0;

  -- Earlier texts of a rich note. createdAt is when the text was written, updatedAt when it was replaced.
  CREATE TABLE noteVersions (${RECORD},
    noteId INTEGER NOT NULL REFERENCES notes,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX versionsByNote ON noteVersions (noteId);

  -- One row for each stroke, box, image, tape or clip, so that a stroke does not rewrite the page.
  -- A deleted row's element is the JSON null.
  CREATE TABLE noteElements (${RECORD},
    noteId INTEGER NOT NULL REFERENCES notes,
    type TEXT NOT NULL,
    element TEXT NOT NULL
  );
  CREATE INDEX elementsByNote ON noteElements (noteId, type);

  CREATE TABLE noteTags (${LINK},
    noteId INTEGER NOT NULL REFERENCES notes,
    tagId INTEGER NOT NULL REFERENCES tags,
    UNIQUE (noteId, tagId)
  );
  CREATE INDEX notesByTag ON noteTags (tagId) WHERE deleted = 0;

  -- snapshot keeps the question's text and images as they were when it was linked.
  CREATE TABLE noteLinks (${LINK},
    noteId INTEGER NOT NULL REFERENCES notes,
    questionId INTEGER NOT NULL REFERENCES questions,
    snapshot TEXT NOT NULL,
    UNIQUE (noteId, questionId)
  );
  CREATE INDEX notesByQuestion ON noteLinks (questionId);

  -- Derived.
  CREATE TABLE noteSearch (
    noteId INTEGER PRIMARY KEY,
    summary TEXT NOT NULL,
    text TEXT NOT NULL
  );`;
