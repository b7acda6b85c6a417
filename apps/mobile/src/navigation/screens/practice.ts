// The screens where questions are answered.
import type { PracticeRoutes } from '../../routes/practice';
import { PracticeScreen } from '../../screens/practice/practice-screen';
import { PracticeSetupScreen } from '../../screens/practice/setup/practice-setup-screen';
import { sourceFromLink } from '../../screens/practice/setup/source-choices';
import { AttemptScreen } from '../../screens/review/attempt-detail';
import type { Destinations } from './destination';

export const PRACTICE_SCREENS: Destinations<keyof PracticeRoutes> = {
  PracticeSetup: {
    component: PracticeSetupScreen,
    path: 'practice',
    parse: { source: sourceFromLink },
    stringify: { source: JSON.stringify },
  },
  Practice: { component: PracticeScreen, path: 'practice/:runId', parse: { runId: Number } },
  Attempt: { component: AttemptScreen, path: 'attempts/:attemptId', parse: { attemptId: Number } },
};
