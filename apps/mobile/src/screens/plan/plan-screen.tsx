// One plan: today's work, how ready the learner is, and its settings.
import { deletePlan, listBanks, type Plan, type PlanDay, type Readiness, readReadiness } from '@aqb/storage';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  ActionMenu,
  Empty,
  Failed,
  FailedPart,
  ListRow,
  Loading,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components/kit';
import { letInterfaceRun } from '../../device/pacing';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useToday } from '../../hooks/use-today';
import type { ScreenProps } from '../../routes';
import { getDatabase } from '../../stores/database';
import { useWorkspace } from '../../stores/workspaces';
import { runChange } from '../../workflows/actions';
import { PlanForm } from './plan-form';
import { ReadinessView } from './readiness-view';
import { ReminderRows } from './reminder-rows';
import { TodayCard } from './today-card';
import { usePlans } from './use-plans';

/** Too slow for a live query, which would hold the database. It is read again whenever `inputs` differ. */
function PlanReadiness({ plan, inputs }: { plan: Plan; inputs: [day: PlanDay, adapting: boolean] }) {
  const today = useToday();
  const [outcome, setOutcome] = useState<{ readiness?: Readiness; error?: unknown }>({});
  const [tries, setTries] = useState(0);
  const read = useEffectEvent(() => readReadiness(getDatabase(), plan, today, letInterfaceRun));
  const key = JSON.stringify([plan, inputs, today, tries]);
  useEffect(() => {
    let wanted = true;
    read().then(
      (readiness) => wanted && setOutcome({ readiness }),
      (error: unknown) => wanted && setOutcome({ error }),
    );
    return () => void (wanted = false);
  }, [key]);

  if (outcome.readiness) return <ReadinessView {...outcome.readiness} />;
  if (!outcome.error) return <Loading />;
  return (
    <FailedPart
      title="Readiness could not be worked out"
      error={outcome.error}
      onRetry={() => setTries(tries + 1)}
    />
  );
}

export function PlanScreen({ route }: ScreenProps<'Plan'>) {
  const navigation = useAppNavigation();
  const { data: plans, error, reload, adapting } = usePlans();
  const { id: workspaceId } = useWorkspace();
  const { data: banks } = useLiveQuery((db) => listBanks(db, workspaceId, 'name'), [workspaceId]);
  const [editing, setEditing] = useState(false);
  const found = plans?.find(({ plan }) => plan.id === route.params.planId);
  if (!found) {
    return (
      <Screen title="Readiness">
        {plans ? (
          <Empty
            icon="calendar"
            tone="neutral"
            title="No such plan"
            message="It has been deleted, or is in another workspace."
          />
        ) : error ? (
          <Failed error={error} onRetry={reload} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  const { plan, day } = found;
  // A mock exam draws on one bank or on all, and must not bring in a bank from outside the plan.
  const hasAllBanks = plan.bankIds.length > 1 && plan.bankIds.length === banks?.length;
  const source = { workspaceId, bankId: hasAllBanks ? undefined : plan.bankIds[0] };
  const edit = () => setEditing(true);
  const remove = async () => {
    if (await runChange({ code: 'planDeleted' }, (tx) => deletePlan(tx, plan.id))) navigation.goBack();
  };
  return (
    <Screen
      title="Readiness"
      actions={
        <ActionMenu
          label="Plan options"
          actions={[
            { label: 'Edit plan', icon: 'edit', onPress: edit },
            { label: 'Delete plan', icon: 'trash', destructive: true, onPress: remove },
          ]}
        />
      }
    >
      <ScrollBody>
        <TodayCard plan={plan} day={day} />
        <PlanReadiness plan={plan} inputs={[day, adapting]} />
        <RowGroup>
          <ListRow
            icon="exam"
            title="Sit a mock exam"
            onPress={() => navigation.navigate('MockExams', { source })}
          />
        </RowGroup>
        <RowGroup heading="Plan">
          <ListRow
            icon="calendar"
            title="Exam"
            value={plan.examDay ? format(parseISO(plan.examDay), 'd MMMM yyyy') : 'None'}
            onPress={edit}
          />
          <ListRow
            icon="target"
            title="Questions a day"
            value={plan.dailyAmount.toLocaleString()}
            onPress={edit}
          />
        </RowGroup>
        <ReminderRows />
      </ScrollBody>
      {editing && <PlanForm plan={plan} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
