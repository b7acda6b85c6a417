// Sizes that the app, the file readers and the server all enforce.
export const LIMITS = {
  workspaceName: 40,
  bankName: 60,
  bankDescription: 2_000,
  folderName: 200,
  tagName: 24,
  /** A question's own number or id, such as `T1A01`. */
  reference: 80,
  noteTitle: 200,
  minOptions: 2,
  maxOptions: 8,
  blanks: 100,
  /** Characters of Markdown in one field of a question, or in one typed answer. */
  fieldLength: 100_000,
  noteLength: 2_000_000,
  fileBytes: 50 * 1024 * 1024,
  filePages: 200,
  generatedQuestions: 50,
  editedQuestions: 50,
  editPrompt: 1_000,
  trashDays: 30,
  undoDepth: 30,
} as const;
