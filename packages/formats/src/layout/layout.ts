// How a document sets out its questions, as plain data that is worked out from the whole file.

/** What a line is. `text` continues whatever lies above it. */
export type LineRole =
  'question' | 'option' | 'answer' | 'explanation' | 'heading' | 'passage' | 'text' | 'ignored';

/**
 * The learner's word on one line, or with `alike` on every line that begins as it does. Calling a line a `question`
 * splits a draft there, and calling a draft's first line `text` joins it to the one before.
 */
export interface LineCorrection {
  line: number;
  role: LineRole;
  alike: boolean;
}

export interface Layout {
  /** The role of the lines that begin in each way. */
  roles: Record<string, LineRole>;
}

/** A line of the file and what it was taken for, for review to show. */
export interface SourceLine {
  line: number;
  page?: number;
  text: string;
  role: LineRole;
}
