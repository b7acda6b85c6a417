// One bank's questions, or those of all the workspace's banks.
import { readBank } from '@aqb/storage';
import { useEffect } from 'react';

import { Failed, Loading, Screen } from '../../components/kit';
import type { DetailRoute } from '../../hooks/use-app-navigation';
import { useInView } from '../../hooks/use-in-view';
import { useLiveQuery } from '../../hooks/use-live-query';
import { ALL_BANKS } from '../../routes';
import { useWorkspace } from '../../stores/workspaces';
import { QuestionBrowser } from './browser/question-browser';

interface BankDetailProps {
  bankId: number;
  route: DetailRoute<number>;
}

export function BankDetail({ bankId, route }: BankDetailProps) {
  const { id: workspaceId } = useWorkspace();
  const inView = useInView();
  const { data: bank, error, reload } = useLiveQuery((db) => readBank(db, bankId), [bankId]);

  // It was deleted, merged or moved, or the learner has switched workspace.
  const gone = bankId !== ALL_BANKS && bank !== undefined && bank?.workspaceId !== workspaceId;
  const { close } = route;
  useEffect(() => {
    if (gone && inView) close();
  }, [gone, inView, close]);

  if (bankId === ALL_BANKS) return <QuestionBrowser key={workspaceId} route={route} />;
  if (bank && !gone) return <QuestionBrowser bank={bank} route={route} />;
  return <Screen title="Bank">{error ? <Failed error={error} onRetry={reload} /> : <Loading />}</Screen>;
}
