// Review → History: every attempt along a timeline, narrowed by verdict, bank and date.
import { verdictSchema, type HistoryFilter, type Verdict } from '@aqb/domain';
import { countHistory, listHistory, listHistoryDays, type AttemptEntry } from '@aqb/storage';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { ChoiceChip, Empty, PagedList, TimelineRow, VERDICT_LOOKS } from '../../components/kit';
import { AttemptCard } from '../../components/attempts';
import { useLiveQuery, usePagedQuery } from '../../hooks/use-live-query';
import { dateChoices, daysOf, type DateRange } from './date-choices';
import { SegmentFrame, useBankFilter, type SegmentProps } from './segment';

const VERDICT_CHOICES = [
  { value: undefined, label: 'Any verdict' },
  ...verdictSchema.options.map((value) => ({ value, label: VERDICT_LOOKS[value].label })),
];
const NO_ATTEMPTS = (
  <Empty icon="history" title="No attempts yet" message="Practise a bank, and each answer is kept here." />
);
const NO_MATCHES = (
  <Empty
    icon="filter"
    tone="neutral"
    title="No attempts match"
    message="Choose another verdict, bank or date."
  />
);

export function HistoryList({ workspaceId, detail, switcher }: SegmentProps) {
  const [verdict, setVerdict] = useState<Verdict>();
  const [dates, setDates] = useState<DateRange>('');
  const { bankId, chip: bankChip } = useBankFilter(workspaceId);
  const answered = { verdict, ...daysOf(dates) };
  const filter: HistoryFilter = { workspaceId, bankId, ...answered };

  const attempts = usePagedQuery<AttemptEntry>(
    (db, { after, limit }) => listHistory(db, filter, after, limit),
    [filter],
  );
  const total = useLiveQuery((db) => countHistory(db, filter), [filter]).data;
  const calendar = useLiveQuery(
    async (db) => dateChoices(db.host.localDay(db.host.now()), await listHistoryDays(db, { workspaceId })),
    [workspaceId],
  ).data;
  const narrowed = verdict !== undefined || bankId !== undefined || dates !== '';

  const filters = (
    <>
      <ChoiceChip title="Verdict" choices={VERDICT_CHOICES} value={verdict} onChange={setVerdict} />
      {bankChip}
      {calendar && <ChoiceChip title="Date" choices={calendar} value={dates} onChange={setDates} />}
    </>
  );
  return (
    <SegmentFrame
      switcher={switcher}
      total={total}
      noun="attempt"
      filters={filters}
      source={{ workspaceId, bankId, answered }}
    >
      <PagedList
        source={attempts}
        gap={0}
        keyOf={({ id }) => id}
        empty={narrowed ? NO_MATCHES : NO_ATTEMPTS}
        renderItem={(attempt, index) => {
          // Days are the stored dates, which stay as they were when the learner changes time zone.
          const previousDay = attempts.items?.[index - 1]?.day;
          return (
            <TimelineRow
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
    </SegmentFrame>
  );
}
