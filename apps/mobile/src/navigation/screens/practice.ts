// The screens where questions are answered.
import type { PracticeRoutes } from '../../routes/practice';
import { MockExamsScreen } from '../../screens/practice/exams/mock-exams-screen';
import { ExamPresetScreen } from '../../screens/practice/exams/preset-screen';
import { PracticeScreen } from '../../screens/practice/practice-screen';
import { PracticeSetupScreen } from '../../screens/practice/setup/practice-setup-screen';
import { sourceFromLink } from '../../screens/practice/setup/source-choices';
import { AttemptScreen } from '../../screens/review/attempt-detail';
import type { Destinations } from './destination';

const WITH_SOURCE = {
  parse: { source: sourceFromLink, presetId: Number },
  stringify: { source: JSON.stringify },
};

export const PRACTICE_SCREENS: Destinations<keyof PracticeRoutes> = {
  PracticeSetup: { component: PracticeSetupScreen, path: 'practice', ...WITH_SOURCE },
  Practice: { component: PracticeScreen, path: 'practice/:runId', parse: { runId: Number } },
  Attempt: { component: AttemptScreen, path: 'attempts/:attemptId', parse: { attemptId: Number } },
  MockExams: { component: MockExamsScreen, path: 'mock-exams', ...WITH_SOURCE },
  ExamPreset: { component: ExamPresetScreen, path: 'mock-exams/preset', ...WITH_SOURCE },
};
