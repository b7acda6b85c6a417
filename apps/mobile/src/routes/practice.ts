// The places where questions are answered.
import type { PracticeSource } from '@aqb/domain';

export type PracticeRoutes = {
  PracticeSetup: { source?: PracticeSource } | undefined;
  Practice: { runId: number };
  Attempt: { attemptId: number };
};
