// AI edit: a change request, then a preview of every question that would change. Both belong to their bank.
import { counted, editPrice, LIMITS, summarizeRichText } from '@aqb/domain';
import { discardDraft, editedBank, type EditPreview, listEditPreviews, saveEditPreview } from '@aqb/storage';
import { z } from 'zod';

import { AiNotice } from '../../../components/ai/ai-notice';
import { PaidStatus } from '../../../components/ai/paid-status';
import { Banner, Button, Column, Empty, Failed, Loading, Sheet, TextField } from '../../../components/kit';
import { ChangePreview } from '../../../components/questions/change-preview';
import { useDraft } from '../../../hooks/use-draft';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { usePaidAction, usePaidRequest, withRequest } from '../../../hooks/use-paid-action';
import { askToConfirm } from '../../../stores/dialogs';
import { runAction } from '../../../workflows/actions';
import { startPaidWork } from '../../../workflows/ai';
import type { Chosen } from '../browser/use-selection';

interface AiEditSheetProps {
  chosen: Chosen;
  onClose: () => void;
}

interface Bank {
  id: number;
  name: string;
}

const promptSchema = z.string();

export function AiEditSheet({ chosen, onClose }: AiEditSheetProps) {
  const { data, error, reload } = useLiveQuery(
    async (db) => {
      const bank = await editedBank(db, chosen.selection);
      return bank ? { bank, previews: await listEditPreviews(db, bank.id) } : null;
    },
    [chosen.selection],
  );
  if (!data) {
    return (
      <Sheet title="AI edit" onClose={onClose}>
        {error ? <Failed error={error} onRetry={reload} /> : data === undefined && <Loading />}
        {data === null && (
          <Empty
            icon="sparkles"
            title="One bank at a time"
            message="Select questions from a single bank, or open the bank."
          />
        )}
      </Sheet>
    );
  }
  const [preview] = data.previews;
  return preview ? (
    <Preview key={preview.key} bank={data.bank} preview={preview} onClose={onClose} />
  ) : (
    <RequestForm bank={data.bank} chosen={chosen} onClose={onClose} />
  );
}

/** More would push the paid edits off the screen. */
const MOST_NAMED = 5;

function Preview({ bank, preview, onClose }: { bank: Bank; preview: EditPreview; onClose: () => void }) {
  const { key, prompt, edits, declined, unedited, failure = '', sample } = preview;
  const finish = () => {
    onClose();
    void runAction((database) => database.write((tx) => discardDraft(tx, key)));
  };
  const discard = async () => {
    const message = `It cost ${counted(editPrice(edits.length), 'credit')}, which are not returned.`;
    const question = { title: 'Discard this preview?', message, confirmLabel: 'Discard', destructive: true };
    if (edits.length === 0 || (await askToConfirm(question))) finish();
  };
  const remember = (ids: number[]) =>
    void runAction((database) => database.write((tx) => saveEditPreview(tx, { ...preview, declined: ids })));

  const named = unedited.slice(0, MOST_NAMED).map((stem) => `“${summarizeRichText(stem, 30)}”`);
  const others = unedited.length - named.length;
  const names = named.join(', ') + (others > 0 ? ` and ${others.toLocaleString()} more` : '');
  const notice = (
    <Column>
      {edits.length === 0 && <Banner tone="neutral" message="Nothing was changed, so it cost nothing." />}
      {unedited.length > 0 && (
        <Banner
          tone="partial"
          title={`${counted(unedited.length, 'question')} not edited, and refunded`}
          message={`${failure} ${names}`.trim()}
        />
      )}
      <AiNotice sample={sample} />
    </Column>
  );
  return (
    <Sheet fill title={`Preview for ${bank.name}`} subtitle={`“${prompt}”`} onClose={onClose}>
      <ChangePreview
        edits={edits}
        describe={(count) => ({ code: 'questionsAiEdited', count })}
        notice={notice}
        declinedBefore={declined}
        onDeclinedChange={remember}
        onAccepted={finish}
        onDiscard={() => void discard()}
      />
    </Sheet>
  );
}

function RequestForm({ bank, chosen, onClose }: AiEditSheetProps & { bank: Bank }) {
  const draft = useDraft('ai-edit-request', promptSchema);
  const request = usePaidRequest('edit', bank.id);
  const sent = request?.status === 'waiting' || request?.status === 'lost' ? request.details : undefined;
  const prompt = sent?.prompt ?? draft.value ?? request?.details.prompt ?? '';
  const count = sent?.chosen.length ?? chosen.count;
  const action = usePaidAction((database) =>
    startPaidWork(database, (ai, accountId) => ai.edit(accountId, bank.id, chosen.selection, prompt)).then(
      draft.discard,
    ),
  );
  const edit = withRequest(action, request, () => draft.set(prompt));
  const tooMany = count > LIMITS.editedQuestions;
  const ready = !edit.unavailable && !tooMany && count > 0 && prompt.trim() !== '';

  return (
    <Sheet
      title="AI edit"
      subtitle={`${counted(count, 'question')} in ${bank.name}`}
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
        hint="Nothing changes until you accept the preview. A question that stays as it is costs nothing."
        multiline
        maxLength={LIMITS.editPrompt}
        editable={draft.loaded && !edit.busy}
        value={prompt}
        onChangeText={draft.set}
      />
      <PaidStatus
        action={edit}
        doing="The AI is editing. You can close this, and come back for the preview."
      />
    </Sheet>
  );
}
