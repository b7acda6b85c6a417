// Practice setup: which questions, in what order, and how many.
import { counted, titleCodeOf, type PracticeSource } from '@aqb/domain';
import { measureSource, startRun, type RunPlan } from '@aqb/storage';
import { useState } from 'react';

import {
  Button,
  Column,
  DoubleTapGuard,
  Empty,
  Failed,
  GroupHeading,
  ListRow,
  Loading,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../../components/kit';
import { UnfinishedRuns } from '../../../components/attempts';
import { useAction } from '../../../hooks/use-action';
import { useGoToTab } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import type { ScreenProps } from '../../../routes';
import { useRunPreferences } from '../../../stores/run-preferences';
import { useWorkspace } from '../../../stores/workspaces';
import { CountField, countFrom } from './count-field';
import { SourceFields } from './source-fields';
import { readSourceChoices, titleOf } from './source-choices';

const TITLE = 'Practice setup';
const ORDERS = [
  { value: 'sequential', label: 'Sequential' },
  { value: 'shuffled', label: 'Shuffled' },
] as const;

function NoBank() {
  const goToTab = useGoToTab();
  return (
    <Empty
      icon="library"
      title="Nothing to practise yet"
      message="Practice needs a question bank, and this workspace has none."
    >
      <Button label="Go to Library" onPress={() => goToTab('Library')} />
    </Empty>
  );
}

export function PracticeSetupScreen({ navigation, route }: ScreenProps<'PracticeSetup'>) {
  const { id: workspaceId, bankCount } = useWorkspace();
  const given = route.params?.source;
  const source: PracticeSource = given?.workspaceId === workspaceId ? given : { workspaceId };
  const preferences = useRunPreferences();
  // The preferences arrive a moment after a reload, so they are not copied into the state.
  const [typedCount = String(preferences.count ?? ''), setTypedCount] = useState<string>();
  // Wrong, Favorites and the like gain and lose questions anywhere, so the last run's end says little about them.
  const [fromStart = titleCodeOf(source) !== 'questions', setFromStart] = useState<boolean>();
  const action = useAction();
  const choices = useLiveQuery((db) => readSourceChoices(db, source), [workspaceId, source.bankId]);
  const size = useLiveQuery((db) => measureSource(db, source), [source]);

  const { total = 0, remaining = 0 } = size.data ?? {};
  const canContinue = !preferences.shuffled && remaining > 0 && remaining < total;
  const order: RunPlan['order'] = preferences.shuffled
    ? 'shuffled'
    : canContinue && !fromStart
      ? 'continued'
      : 'sequential';
  const available = order === 'continued' ? remaining : total;
  const count = countFrom(typedCount);
  const ready = available > 0 && count !== undefined && !size.loading;

  const { shuffleOptions, quick } = preferences;
  function typeCount(typed: string) {
    setTypedCount(typed);
    const valid = countFrom(typed);
    if (valid !== undefined) useRunPreferences.setState({ count: valid });
  }

  const open = (runId: number) => navigation.replace('Practice', { runId });
  const start = () =>
    action.run(async (database) => {
      if (!ready || !choices.data) return;
      const plan = { title: titleOf(source, choices.data), source, order, count, shuffleOptions };
      open(await database.write((tx) => startRun(tx, plan)));
    });
  useShortcuts({ Enter: start });

  const error = choices.error ?? size.error;
  if (bankCount === 0 || error || !choices.data || !size.data) {
    const retry = () => [choices, size].forEach((query) => query.reload());
    const waiting = error ? <Failed error={error} onRetry={retry} /> : <Loading />;
    return <Screen title={TITLE}>{bankCount === 0 ? <NoBank /> : waiting}</Screen>;
  }

  const length = Math.min(count ?? available, available);
  return (
    <Screen
      title={TITLE}
      actions={
        <Button
          label="Mock exams"
          variant="plain"
          onPress={() => navigation.navigate('MockExams', { source })}
        />
      }
      footer={
        <DoubleTapGuard>
          <Text variant="secondary" centered aria-live="polite">
            {total === 0
              ? 'No questions match. Choose another source.'
              : `${length.toLocaleString()} of ${counted(total, 'question')}`}
          </Text>
          <Button label="Start" icon="play" disabled={!ready} busy={action.busy} onPress={start} />
        </DoubleTapGuard>
      }
    >
      <ScrollBody>
        <UnfinishedRuns most={3} onResume={open} />
        <SourceFields
          source={source}
          choices={choices.data}
          onChange={(next) => navigation.setParams({ source: next })}
        />
        <Column>
          <GroupHeading>Order</GroupHeading>
          <SegmentedControl
            label="Order"
            options={ORDERS}
            value={preferences.shuffled ? 'shuffled' : 'sequential'}
            onChange={(value) => useRunPreferences.setState({ shuffled: value === 'shuffled' })}
          />
          {canContinue && (
            <RowGroup>
              <ListRow
                title="Continue where you stopped"
                subtitle={`At question ${(total - remaining + 1).toLocaleString()} of ${total.toLocaleString()}`}
                checked={!fromStart}
                onPress={() => setFromStart(false)}
              />
              <ListRow
                title="Start from the first question"
                checked={fromStart}
                onPress={() => setFromStart(true)}
              />
            </RowGroup>
          )}
        </Column>
        <CountField value={typedCount} onChange={typeCount} onSubmit={start} />
        <RowGroup heading="Answering">
          <SwitchRow
            title="Quick"
            subtitle="A tap on a single-choice option submits it, and a right answer moves on."
            value={quick}
            onChange={(on) => useRunPreferences.setState({ quick: on })}
          />
          <SwitchRow
            title="Shuffle options"
            value={shuffleOptions}
            onChange={(on) => useRunPreferences.setState({ shuffleOptions: on })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
