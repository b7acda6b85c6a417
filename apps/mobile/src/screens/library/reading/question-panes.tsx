// A list of questions with the one that is open to read: beside it when wide, and over it on a phone.
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { ListDetail } from '../../../components/kit';
import type { DetailRoute } from '../../../hooks/use-app-navigation';
import { noteRead, type Scope, useSort } from '../../../stores/library';
import { useFilter } from '../browser/use-filter';
import { QuestionReader } from './question-reader';
import { useListSteps } from './use-list-steps';

interface QuestionPanesProps {
  scope: Scope;
  reading: DetailRoute<number>;
  /** Draws the list, which opens a question through the route that it is given. */
  renderList: (reading: DetailRoute<number>) => ReactNode;
  placeholder?: ReactNode;
}

export function QuestionPanes({ scope, reading, renderList, placeholder }: QuestionPanesProps) {
  const { filter } = useFilter(scope);
  const sort = useSort(scope);
  const listing = useMemo(() => ({ filter, sort }), [filter, sort]);
  const { openId } = reading;

  // A tap on a row starts from the order that the list shows by then.
  const [taps, setTaps] = useState(0);
  const steps = useListSteps(listing, openId, taps);
  const open = (id: number) => {
    setTaps(taps + 1);
    reading.open(id);
  };

  const index = steps?.index ?? -1;
  useEffect(() => {
    if (openId !== undefined && index >= 0) noteRead(scope, openId, index);
  }, [scope, openId, index]);

  return (
    <ListDetail
      route={reading}
      list={renderList({ ...reading, open })}
      renderDetail={(id) => (
        <QuestionReader questionId={id} scope={scope} listing={listing} steps={steps} route={reading} />
      )}
      placeholder={placeholder}
    />
  );
}
