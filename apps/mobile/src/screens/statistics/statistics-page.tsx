// Me → Statistics: accuracy and questions per day, over a week, month or year, by workspace and bank.
import {
  accuracyOf,
  answeredIn,
  firstDayOf,
  periodsOf,
  sumOf,
  type DayTally,
  type StatisticsSpan,
} from '@aqb/domain';
import { listBanks, readDailyResults } from '@aqb/storage';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import {
  Card,
  ChoiceRow,
  Empty,
  Failed,
  Loading,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components/kit';
import { TallyBar } from '../../components/attempts';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useToday } from '../../hooks/use-today';
import { useWorkspaces } from '../../stores/workspaces';
import { space } from '../../theme';
import { ChartCard } from './chart-card';
import { Figure } from './figure';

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

  const { data: banks = [] } = useLiveQuery(
    async (db) => {
      const lists = [];
      for (const { id } of workspaces)
        if (id === (workspaceId ?? id)) lists.push(await listBanks(db, id, 'name'));
      return lists.flat();
    },
    [workspaces, workspaceId],
  );
  const [chosenBankId, setChosenBankId] = useState<number>();
  const bankId = banks.find(({ id }) => id === chosenBankId)?.id;

  const today = useToday();
  const { data, error, reload } = useLiveQuery(
    async (db) => ({
      span,
      today,
      days: await readDailyResults(db, { workspaceId, bankId, from: firstDayOf(span, today) }),
    }),
    [span, today, workspaceId, bankId],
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
          <ChoiceRow
            title="Bank"
            icon="library"
            choices={[
              { value: undefined, label: 'All banks' },
              ...banks.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={bankId}
            onChange={setChosenBankId}
          />
        </RowGroup>
        {error ? <Failed error={error} onRetry={reload} /> : data ? <Results {...data} /> : <Loading />}
      </ScrollBody>
    </Screen>
  );
}
