// Loads the open draft, with the one that follows it and the question in the bank that it was compared with.
import { looseQuestionSchema } from '@aqb/domain';
import {
  correctionKey,
  type DraftGroup,
  listImportDrafts,
  readImportDraft,
  readQuestion,
} from '@aqb/storage';

import { Card, Empty, Failed, Loading, Screen, ScrollBody } from '../../../components/kit';
import { QuestionView } from '../../../components/questions';
import { useDraft } from '../../../hooks/use-draft';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { DraftEditor, type DraftSurroundings } from './draft-editor';
import { DraftStanding } from './draft-standing';

interface DraftDetailProps extends DraftSurroundings {
  draftId: number;
  group: DraftGroup;
  /** The file is being read again, which takes this draft's id away. */
  rereading: boolean;
}

export function DraftDetail({ draftId, group, rereading, ...surroundings }: DraftDetailProps) {
  const importId = surroundings.job.id;
  const { data, error, reload } = useLiveQuery(
    async (db) => {
      const draft = await readImportDraft(db, importId, draftId);
      const [next] = await listImportDrafts(db, importId, group, { after: { id: draftId }, limit: 1 });
      const saved = draft?.questionId ? await readQuestion(db, draft.questionId) : null;
      return { draft, nextId: next?.id, saved: saved?.content ?? null };
    },
    [importId, draftId, group],
  );
  const correction = useDraft(correctionKey(importId, draftId), looseQuestionSchema);
  const draft = data?.draft;

  if (draft?.relation === 'gone') {
    return (
      <Screen title="In your bank">
        <ScrollBody>
          <DraftStanding importId={importId} draft={draft} shown={draft.question} saved={null} />
          <Card>
            <QuestionView content={draft.question} />
          </Card>
        </ScrollBody>
      </Screen>
    );
  }
  if (draft && correction.loaded && !rereading)
    return <DraftEditor {...surroundings} {...data} draft={draft} correction={correction} />;
  return (
    <Screen title="Edit draft">
      {error ? (
        <Failed error={error} onRetry={reload} />
      ) : draft === null && !rereading ? (
        <Empty icon="file" title="This draft is gone" message="Choose another from the list." />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
