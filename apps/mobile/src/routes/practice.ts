// The places where questions are answered.
import type { PracticeSource } from '@aqb/domain';

export type PracticeRoutes = {
  PracticeSetup: { source?: PracticeSource } | undefined;
  /** A practice run or a mock exam, and its summary once it has ended. */
  Practice: { runId: number };
  Attempt: { attemptId: number };
  /** A new preset starts from `source`. */
  MockExams: { source?: PracticeSource } | undefined;
  ExamPreset: { presetId?: number; source?: PracticeSource } | undefined;
};
