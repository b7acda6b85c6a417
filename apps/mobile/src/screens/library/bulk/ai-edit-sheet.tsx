// AI edit: a change request, then a preview of every question that would change.
import { counted, editPrice, LIMITS } from '@aqb/domain';
import { discardDraft, readDraft } from '@aqb/storage';
import { z } from 'zod';

import { Banner, Button, Column, Failed, Loading, Sheet, TextField } from '../../../components/kit';
import { AiNotice } from '../../../components/ai/ai-notice';
import { PaidStatus } from '../../../components/ai/paid-status';
import { ChangePreview } from '../../../components/questions/change-preview';
import { useDraft } from '../../../hooks/use-draft';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { usePaidAction } from '../../../hooks/use-paid-action';
import { runAction } from '../../../workflows/actions';
import { editPreviewKey, editPreviewSchema, previewAiEdit } from '../../../workflows/ai';
import { useWorkspace } from '../../../stores/workspaces';
import type { Chosen } from '../browser/use-selection';

interface AiEditSheetProps {
  chosen: Chosen;
  onClose: () => void;
}

const promptSchema = z.string();

export function AiEditSheet({ chosen, onClose }: AiEditSheetProps) {
  const key = editPreviewKey(useWorkspace().id);
  const { data: stored, error, reload } = useLiveQuery((db) => readDraft(db, key), [key]);
  if (stored === undefined) {
    return (
      <Sheet title="AI edit" onClose={onClose}>
        {error ? <Failed error={error} onRetry={reload} /> : <Loading />}
      </Sheet>
    );
  }
  const preview = editPreviewSchema.safeParse(stored).data;
  if (!preview) return <RequestForm chosen={chosen} onClose={onClose} />;

  const finish = () => {
    onClose();
    void runAction((database) => database.write((tx) => discardDraft(tx, key)));
  };
  const notice = (
    <Column>
      {preview.failed > 0 && (
        <Banner
          tone="neutral"
          message={`The AI gave nothing usable for ${counted(preview.failed, 'question')}, at no cost.`}
        />
      )}
      <AiNotice sample={preview.sample} />
    </Column>
  );
  return (
    <Sheet fill title="Preview" subtitle={`“${preview.prompt}”`} onClose={onClose}>
      <ChangePreview
        edits={preview.edits}
        describe={(count) => ({ code: 'questionsAiEdited', count })}
        notice={notice}
        onAccepted={finish}
        onDiscard={finish}
      />
    </Sheet>
  );
}

function RequestForm({ chosen: { selection, count }, onClose }: AiEditSheetProps) {
  const workspaceId = useWorkspace().id;
  const draft = useDraft('ai-edit-request', promptSchema);
  const prompt = draft.value ?? '';
  const edit = usePaidAction((database) =>
    previewAiEdit(database, workspaceId, selection, prompt).then(draft.discard),
  );
  const tooMany = count > LIMITS.editedQuestions;
  const ready = !edit.unavailable && !tooMany && count > 0 && prompt.trim() !== '';

  return (
    <Sheet
      title="AI edit"
      subtitle={counted(count, 'question')}
      onClose={onClose}
      footer={
        <Button
          icon="sparkles"
          label={tooMany ? 'Preview' : `Preview for ${counted(editPrice(count), 'credit')}`}
          disabled={!ready}
          busy={edit.busy}
          onPress={edit.start}
        />
      }
    >
      {tooMany && (
        <Banner
          tone="partial"
          message={`AI edit takes at most ${LIMITS.editedQuestions} questions at a time. Select some, or open a smaller folder.`}
        />
      )}
      <TextField
        label="What should change?"
        placeholder="Make the explanations shorter"
        hint="Nothing changes until you accept the preview."
        multiline
        maxLength={LIMITS.editPrompt}
        editable={draft.loaded && !edit.busy}
        value={prompt}
        onChangeText={draft.set}
      />
      <PaidStatus action={edit} />
    </Sheet>
  );
}
