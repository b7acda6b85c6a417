// Review → History: every attempt, or every run, along a timeline, narrowed by verdict, bank and date.
import { verdictSchema, type HistoryFilter, type Verdict } from '@aqb/domain';
import {
  countHistory,
  countRuns,
  listHistory,
  listHistoryDays,
  listRuns,
  type AttemptEntry,
  type RunEntry,
} from '@aqb/storage';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';

import { Chip, ChoiceChip, Empty, PagedList, TimelineRow, VERDICT_LOOKS } from '../../components/kit';
import { AttemptCard, RunCard } from '../../components/attempts';
import { useAppNavigation, type DetailRoute } from '../../hooks/use-app-navigation';
import { useLiveQuery, usePagedQuery } from '../../hooks/use-live-query';
import { useToday } from '../../hooks/use-today';
import { dateChoices, daysOf, type DateRange } from './date-choices';
import { SegmentFrame, useBankFilter, type SegmentProps } from './segment';

const VERDICT_CHOICES = [
  { value: undefined, label: 'Any verdict' },
  ...verdictSchema.options.map((value) => ({ value, label: VERDICT_LOOKS[value].label })),
];

interface TimelineProps {
  filter: HistoryFilter;
  narrowed: boolean;
}

function emptyList(nouns: 'attempts' | 'runs', narrowed: boolean) {
  return narrowed ? (
    <Empty icon="filter" tone="neutral" title={`No ${nouns} match`} message="Loosen the filters above." />
  ) : (
    <Empty
      icon="history"
      title={`No ${nouns} yet`}
      message="Practise a bank, and each answer is kept here."
    />
  );
}

function Attempts({ filter, narrowed, detail }: TimelineProps & { detail: DetailRoute<number> }) {
  const attempts = usePagedQuery<AttemptEntry>(
    (db, { after, limit }) => listHistory(db, filter, after, limit),
    [filter],
  );
  // Its rows say "Today", so they are drawn again when that is another day.
  const today = useToday();
  return (
    <PagedList
      source={attempts}
      keepAs={`attempts:${JSON.stringify(filter)}`}
      gap={0}
      keyOf={({ id }) => id}
      empty={emptyList('attempts', narrowed)}
      renderItem={(attempt, index) => {
        // Days are the stored dates, which stay as they were when the learner changes time zone.
        const previousDay = attempts.items?.[index - 1]?.day;
        return (
          <TimelineRow
            key={today}
            time={parseISO(attempt.day)}
            previousTime={previousDay ? parseISO(previousDay) : undefined}
          >
            <AttemptCard
              attempt={attempt}
              open={attempt.id === detail.openId}
              onPress={() => detail.open(attempt.id)}
            />
          </TimelineRow>
        );
      }}
    />
  );
}

function Runs({ filter, narrowed }: TimelineProps) {
  const navigation = useAppNavigation();
  const runs = usePagedQuery<RunEntry>(
    (db, { after, limit }) => listRuns(db, filter, after, limit),
    [filter],
  );
  const today = useToday();
  return (
    <PagedList
      source={runs}
      keepAs={`runs:${JSON.stringify(filter)}`}
      gap={0}
      keyOf={({ id }) => id}
      empty={emptyList('runs', narrowed)}
      renderItem={(run, index) => (
        <TimelineRow key={today} time={run.createdAt} previousTime={runs.items?.[index - 1]?.createdAt}>
          <RunCard run={run} onPress={() => navigation.navigate('Practice', { runId: run.id })} />
        </TimelineRow>
      )}
    />
  );
}

export function HistoryList({ workspaceId, detail, switcher }: SegmentProps) {
  const today = useToday();
  const [showsRuns, setShowsRuns] = useState(false);
  const [verdict, setVerdict] = useState<Verdict>();
  const [dates, setDates] = useState<DateRange>('');
  const { bankId, chip: bankChip } = useBankFilter(workspaceId);
  const answered = { verdict: showsRuns ? undefined : verdict, ...daysOf(dates, today) };
  const filter: HistoryFilter = { workspaceId, bankId, ...answered };

  const total = useLiveQuery((db) => (showsRuns ? countRuns : countHistory)(db, filter), [filter, showsRuns]);
  const days = useLiveQuery((db) => listHistoryDays(db, { workspaceId }), [workspaceId]).data;
  const calendar = useMemo(() => days && dateChoices(today, days), [today, days]);
  const timeline = {
    filter,
    narrowed: answered.verdict !== undefined || bankId !== undefined || dates !== '',
  };

  const filters = (
    <>
      <Chip label="Runs" icon="list" selected={showsRuns} onPress={() => setShowsRuns(!showsRuns)} />
      {!showsRuns && (
        <ChoiceChip title="Verdict" choices={VERDICT_CHOICES} value={verdict} onChange={setVerdict} />
      )}
      {bankChip}
      {calendar && <ChoiceChip title="Date" choices={calendar} value={dates} onChange={setDates} />}
    </>
  );
  return (
    <SegmentFrame
      switcher={switcher}
      total={total.loading ? undefined : total.data}
      noun={showsRuns ? 'run' : 'attempt'}
      filters={filters}
      source={{ workspaceId, bankId, answered }}
    >
      {showsRuns ? <Runs {...timeline} /> : <Attempts {...timeline} detail={detail} />}
    </SegmentFrame>
  );
}
