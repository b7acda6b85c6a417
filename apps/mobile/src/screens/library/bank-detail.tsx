// One bank's questions, or those of all the workspace's banks.
import { readBank } from '@aqb/storage';
import { useEffect, useMemo } from 'react';

import { Failed, Loading, Screen } from '../../components/kit';
import type { DetailRoute } from '../../hooks/use-app-navigation';
import { useInView } from '../../hooks/use-in-view';
import { useLiveQuery } from '../../hooks/use-live-query';
import { ALL_BANKS } from '../../routes';
import { useWorkspace } from '../../stores/workspaces';
import { QuestionBrowser } from './browser/question-browser';
import { QuestionPanes } from './reading/question-panes';

interface BankDetailProps {
  bankId: number;
  route: DetailRoute<number>;
  reading: DetailRoute<number>;
}

export function BankDetail({ bankId, route, reading }: BankDetailProps) {
  const { id: workspaceId } = useWorkspace();
  const inView = useInView();
  const { data: bank, error, reload } = useLiveQuery((db) => readBank(db, bankId), [bankId]);

  // It was deleted, merged or moved, or the learner has switched workspace.
  const gone = bankId !== ALL_BANKS && bank !== undefined && bank?.workspaceId !== workspaceId;
  const { close } = reading.openId === undefined ? route : reading;
  useEffect(() => {
    if (gone && inView) close();
  }, [gone, inView, close]);

  const scope = useMemo(
    () => ({ workspaceId, bankId: bankId === ALL_BANKS ? undefined : bankId }),
    [workspaceId, bankId],
  );
  if (bankId !== ALL_BANKS && (!bank || gone))
    return <Screen title="Bank">{error ? <Failed error={error} onRetry={reload} /> : <Loading />}</Screen>;

  const openAllBanks = bank && reading.openId === undefined ? () => route.open(ALL_BANKS) : undefined;
  return (
    <QuestionPanes
      scope={scope}
      reading={reading}
      renderList={(listRoute) => (
        <QuestionBrowser
          scope={scope}
          bank={bank ?? undefined}
          reading={listRoute}
          onOpenAllBanks={openAllBanks}
        />
      )}
    />
  );
}
