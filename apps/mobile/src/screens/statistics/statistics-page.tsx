// Me → Statistics: accuracy and questions per day, over a week, month or year, in one workspace or all.
import {
  accuracyOf,
  answeredIn,
  firstDayOf,
  periodsOf,
  sumOf,
  type DayTally,
  type StatisticsSpan,
} from '@aqb/domain';
import { readDailyResults } from '@aqb/storage';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import {
  Card,
  ChoiceRow,
  Column,
  Empty,
  Failed,
  Loading,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
  Text,
} from '../../components/kit';
import { TallyBar } from '../../components/attempts';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useWorkspaces } from '../../stores/workspaces';
import { space } from '../../theme';
import { ChartCard } from './chart-card';

const SPANS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

const DATE_FORMATS = {
  week: { axis: 'EEE', spoken: 'EEEE' },
  month: { axis: 'd MMM', spoken: 'd MMMM' },
  year: { axis: 'MMMMM', spoken: 'MMMM' },
};

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap="none" style={{ flexGrow: 1 }}>
      <Text variant="heading">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}

function Results({ span, today, days }: { span: StatisticsSpan; today: string; days: DayTally[] }) {
  if (days.length === 0) {
    return (
      <Empty
        icon="chart"
        title="Nothing answered yet"
        message="Practise some questions, or choose a longer time."
      />
    );
  }
  const total = sumOf(days);
  const periods = periodsOf(span, today, days);
  const { axis, spoken } = DATE_FORMATS[span];
  const barsOf = (valueOf: (period: (typeof periods)[number]) => number | null) =>
    periods.map((period) => {
      const date = parseISO(period.day);
      return { label: format(date, axis), spokenLabel: format(date, spoken), value: valueOf(period) };
    });

  return (
    <>
      <Card style={{ gap: space.md }}>
        <Row wrap>
          <Figure label="Answered" value={answeredIn(total).toLocaleString()} />
          <Figure label="Accuracy" value={`${accuracyOf(total)}%`} />
          <Figure label="Days practised" value={String(days.length)} />
        </Row>
        <TallyBar tally={total} />
      </Card>
      <ChartCard
        title="Questions per day"
        note={span === 'year' ? 'The average of each month' : undefined}
        tone="accent"
        bars={barsOf((period) => answeredIn(period) / period.days || null)}
      />
      <ChartCard
        title="Accuracy"
        note="The share of answers that were right"
        tone="right"
        percent
        bars={barsOf(accuracyOf)}
      />
    </>
  );
}

export function StatisticsPage() {
  const workspaces = useWorkspaces((state) => state.workspaces);
  const [span, setSpan] = useState<StatisticsSpan>('week');
  const [chosenId, setChosenId] = useState<number | null>(null);
  const workspaceId = workspaces.find(({ id }) => id === chosenId)?.id ?? null;

  const { data, error, reload } = useLiveQuery(
    async (db) => {
      const today = db.host.localDay(db.host.now());
      return {
        span,
        today,
        days: await readDailyResults(db, { workspaceId, from: firstDayOf(span, today), to: today }),
      };
    },
    [span, workspaceId],
  );

  return (
    <Screen title="Statistics">
      <ScrollBody>
        <SegmentedControl label="Time" options={SPANS} value={span} onChange={setSpan} />
        <RowGroup>
          <ChoiceRow
            title="Workspace"
            icon="workspace"
            choices={[
              { value: null, label: 'All workspaces' },
              ...workspaces.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={workspaceId}
            onChange={setChosenId}
          />
        </RowGroup>
        {error ? <Failed error={error} onRetry={reload} /> : data ? <Results {...data} /> : <Loading />}
      </ScrollBody>
    </Screen>
  );
}
