// Hands a mock exam in when its time is up, and offers its result.
import { useEffect } from 'react';

import { useDatabase } from '../stores/database';
import { showToast } from '../stores/toasts';
import { watchExamClock } from '../workflows/exam-clock';
import { useAppNavigation } from './use-app-navigation';

/** For a screen that stays mounted under all others. */
export function useExamClock(): void {
  const database = useDatabase((state) => state.database);
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!database) return;
    return watchExamClock(database, (runId) => {
      const top = navigation.getState().routes.at(-1);
      const isOnShow = top?.name === 'Practice' && (top.params as { runId: number }).runId === runId;
      const seeResult = { label: 'See result', onPress: () => navigation.push('Practice', { runId }) };
      showToast('Time is up. Your mock exam was handed in.', isOnShow ? undefined : seeResult);
    });
  }, [database, navigation]);
}
