// Import review: the drafts of a file or an AI job, beside the one being corrected.
import { readImport } from '@aqb/storage';

import { Button, Empty, Failed, ListDetail, Loading, Screen } from '../../components/kit';
import { useDetailRoute, useGoToTab } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import type { ScreenProps } from '../../routes';
import { DraftEditor } from './draft-editor';
import { DraftList } from './draft-list';

export function ImportReview({ route }: ScreenProps<'ImportReview'>) {
  const { importId } = route.params;
  const goToTab = useGoToTab();
  const detail = useDetailRoute<number>('draftId');
  const { data: job, error, reload } = useLiveQuery((db) => readImport(db, importId), [importId]);

  if (job?.status !== 'ready') {
    return (
      <Screen title="Import review">
        {error ? (
          <Failed error={error} onRetry={reload} />
        ) : job === undefined ? (
          <Loading />
        ) : (
          <Empty icon="import" title="Nothing to review" message="This import has been added or discarded.">
            <Button variant="tinted" label="Open the Library" onPress={() => goToTab('Library')} />
          </Empty>
        )}
      </Screen>
    );
  }
  return (
    <ListDetail
      route={detail}
      list={<DraftList job={job} openId={detail.openId} onOpen={detail.open} />}
      renderDetail={(draftId) => (
        <DraftEditor key={draftId} importId={importId} draftId={draftId} onClose={detail.close} />
      )}
      placeholder={
        <Empty
          icon="edit"
          title="Check before you add"
          message="Choose a draft to read or correct it, or untick it to leave it out."
        />
      }
    />
  );
}
