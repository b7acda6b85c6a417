// Labels for changes to notes.
export const NOTE_LABELS = {
  noteLinked: () => 'Linked a note',
  noteDeleted: () => 'Deleted a note',
  noteCopyKept: () => 'Kept the copy as a note',
  noteVersionRestored: () => 'Restored a version',
  questionLinked: () => 'Linked a question',
  questionUnlinked: () => 'Unlinked a question',
};
