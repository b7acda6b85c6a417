// Labels for changes to notes.
export const NOTE_LABELS = {
  noteLinked: () => 'Linked a note',
  noteDeleted: () => 'Deleted a note',
  noteMoved: ({ to }: { to: string }) => `Moved a note to ${to}`,
  noteTagged: () => 'Changed a note’s tags',
  noteCopyKept: () => 'Kept the copy as a note',
  noteVersionRestored: () => 'Restored a version',
  questionLinked: () => 'Linked a question',
  questionUnlinked: () => 'Unlinked a question',
};
