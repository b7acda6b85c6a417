// Labels for changes to workspaces, banks, folders, tags and questions.
import { counted } from '../wording';
import { type Counted, doneTo, type Named } from './parameters';

type NamedWithTarget = Named & { to: string };

export const LIBRARY_LABELS = {
  workspaceRenamed: ({ name }: Named) => `Renamed the workspace “${name}”`,
  workspaceDeleted: ({ name }: Named) => `Deleted the workspace “${name}”`,

  bankCreated: ({ name }: Named) => `Created bank “${name}”`,
  bankEdited: ({ name }: Named) => `Edited bank “${name}”`,
  bankMoved: ({ name, to }: NamedWithTarget) => `Moved “${name}” to ${to}`,
  bankDuplicated: ({ name }: Named) => `Duplicated “${name}”`,
  bankMerged: ({ name, to }: NamedWithTarget) => `Merged “${name}” into “${to}”`,
  bankDeleted: ({ name }: Named) => `Deleted bank “${name}”`,

  folderCreated: ({ name }: Named) => `Created folder “${name}”`,
  folderRenamed: ({ name, to }: NamedWithTarget) => `Renamed folder “${name}” to “${to}”`,
  folderReordered: ({ name }: Named) => `Reordered folder “${name}”`,
  folderMoved: ({ name }: Named) => `Moved folder “${name}”`,
  folderDeleted: ({ name }: Named) => `Deleted folder “${name}”`,

  tagRenamed: ({ name, to }: NamedWithTarget) => `Renamed tag “${name}” to “${to}”`,
  tagRecolored: ({ name, to }: NamedWithTarget) => `Made tag “${name}” ${to}`,
  tagMerged: ({ name, to }: NamedWithTarget) => `Merged tag “${name}” into “${to}”`,
  tagDeleted: ({ name }: Named) => `Deleted tag “${name}”`,

  questionAdded: () => 'Added a question',
  questionSaved: () => 'Saved the question',
  questionDuplicated: () => 'Duplicated the question',
  questionDeleted: () => 'Deleted the question',
  questionVersionRestored: ({ number }: { number: number }) => `Restored version ${number}`,

  questionsMoved: doneTo('Moved', 'question'),
  questionsCopied: doneTo('Copied', 'question'),
  questionsReordered: doneTo('Reordered', 'question'),
  questionsDeleted: doneTo('Deleted', 'question'),
  questionsFavorited: doneTo('Favorited', 'question'),
  questionsUnfavorited: doneTo('Unfavorited', 'question'),
  questionsPaused: doneTo('Paused', 'question'),
  questionsResumed: doneTo('Resumed', 'question'),
  questionsTagged: doneTo('Tagged', 'question'),
  questionsUntagged: doneTo('Untagged', 'question'),
  questionsRetagged: doneTo('Retagged', 'question'),
  questionsAiEdited: doneTo('AI edited', 'question'),
  duplicatesMerged: doneTo('Merged', 'duplicate'),
  stemsExtended: doneTo('Added to', 'stem'),
  attemptsRegraded: doneTo('Regraded', 'attempt'),
  textReplaced: ({ find, count }: Counted & { find: string }) =>
    `Replaced “${find}” in ${counted(count, 'question')}`,
};
