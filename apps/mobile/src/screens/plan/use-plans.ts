// The workspace's plans, each with what it asks for today.
import { adaptMemory, hasPlans, isMemoryOutdated, listPlans, readPlanDay } from '@aqb/storage';
import { useEffect } from 'react';

import { letInterfaceRun } from '../../device/pacing';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useToday } from '../../hooks/use-today';
import { useSettings } from '../../stores/settings';
import { useWorkspace } from '../../stores/workspaces';
import { runAction } from '../../workflows/actions';
import { setReminder } from '../../workflows/reminder';

export function usePlans() {
  const today = useToday();
  const { id: workspaceId } = useWorkspace();
  const plans = useLiveQuery(
    async (db) => {
      const days = [];
      for (const plan of await listPlans(db, workspaceId))
        days.push({ plan, day: await readPlanDay(db, plan, today) });
      return days;
    },
    [workspaceId, today],
  );

  const { data: need } = useLiveQuery(
    async (db) => ((await hasPlans(db)) ? (await isMemoryOutdated(db, today)) && 'adapting' : 'noReminder'),
    [today],
  );
  useEffect(() => {
    if (need === 'adapting') void runAction((database) => adaptMemory(database, letInterfaceRun));
    // Its switch is in a plan, so it would otherwise ring for ever.
    if (need === 'noReminder' && useSettings.getState().reminderTime !== null) void setReminder(null);
  }, [need]);

  return { ...plans, adapting: need === 'adapting' };
}
