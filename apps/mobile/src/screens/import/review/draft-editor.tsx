// Corrects one draft, beside what its file says.
import {
  describeProblem,
  LIMITS,
  type LooseQuestion,
  type QuestionContent,
  questionProblems,
  tagProblemIn,
  tidyContent,
} from '@aqb/domain';
import {
  discardImportDraft,
  type ImportDraft,
  joinDraftToPrevious,
  keptFilesOf,
  reviseDraft,
  splitDraft,
  type StoredImport,
  type Transaction,
} from '@aqb/storage';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  ActionMenu,
  Banner,
  Button,
  ButtonRow,
  Column,
  Row,
  Screen,
  ScrollBody,
  Text,
  TextField,
} from '../../../components/kit';
import { QuestionForm } from '../../../components/questions';
import { MarkdownToolbar } from '../../../components/rich-text';
import { TagField, type TagFieldHandle } from '../../../components/tags/tag-field';
import { storedFile } from '../../../device/local-files';
import { useAction } from '../../../hooks/use-action';
import { useAfterImages } from '../../../hooks/use-after-images';
import type { DetailRoute } from '../../../hooks/use-app-navigation';
import type { useDraft } from '../../../hooks/use-draft';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import { askToConfirm } from '../../../stores/dialogs';
import { showToast } from '../../../stores/toasts';
import { CropSheet } from './crop-sheet';
import { DraftSource } from './draft-source';
import { DraftStanding } from './draft-standing';
import type { LayoutRequest } from './layout-sheet';
import type { SourceState } from './use-import-source';
import { placeInFile, targetPath } from './wording';

/** Room for the list, the source and the form side by side. */
const THREE_COLUMNS_WIDTH = 1100;

export interface DraftSurroundings {
  job: StoredImport;
  route: DetailRoute<number>;
  opened: SourceState;
  onCorrectLayout: (request: LayoutRequest) => void;
  /** Reads this draft from its file again, in place of the learner's edits. */
  onRestore: (draft: ImportDraft) => void;
}

interface DraftEditorProps extends DraftSurroundings {
  draft: ImportDraft;
  nextId: number | undefined;
  saved: QuestionContent | null;
  correction: ReturnType<typeof useDraft<LooseQuestion>>;
}

/** Opens the PDF that a draft came from, if it came from one. */
function pdfBehind(job: StoredImport, draft: ImportDraft, { source }: SourceState) {
  const file = source?.material.files[draft.file ?? 0];
  if (file) return file.format === 'pdf' ? async () => file.source : undefined;
  const [kept] = job.source === 'manual' ? [] : keptFilesOf(job);
  return kept && /\.pdf$/i.test(kept.name) ? () => storedFile(kept.name, kept.path) : undefined;
}

export function DraftEditor({
  job,
  draft,
  nextId,
  saved,
  correction,
  route,
  opened,
  onCorrectLayout,
  onRestore,
}: DraftEditorProps) {
  const { run, busy } = useAction();
  const sideBySide = useWindowDimensions().width >= THREE_COLUMNS_WIDTH && (opened.isKept || !!draft.excerpt);
  const [tried, setTried] = useState(false);
  const [cropping, setCropping] = useState(false);
  const tagField = useRef<TagFieldHandle>(null);
  const question = correction.value ?? draft.question;
  const problems = questionProblems(tidyContent(question));
  const openPdf = pdfBehind(job, draft, opened);

  /** Changes the drafts, then opens the one whose id the change gives, or the list. */
  const change = (work: (tx: Transaction) => Promise<number | undefined>) =>
    void run(async (database) => {
      const id = await database.write(work);
      correction.discard();
      if (id === undefined) route.close();
      else route.open(id);
    });

  const save = useAfterImages((thenOpen: number | undefined) => {
    setTried(true);
    const tags = tagField.current?.finish() ?? question.tags;
    const problem = problems[0]?.message ?? tagProblemIn(tags);
    if (problem) return showToast(`Not saved yet. ${problem}`);
    // A draft that was only looked at still follows its file.
    const isUntouched = !correction.value && !draft.problem && tags.length === question.tags.length;
    change(async (tx) => {
      if (!isUntouched) await reviseDraft(tx, job.id, draft.id, { ...question, tags });
      return thenOpen;
    });
  });
  useShortcuts({ Enter: busy ? undefined : () => save(nextId) });

  function split() {
    const { file = 0, line = 0, lastLine = line, edited } = draft;
    if (opened.source?.lines[file] && lastLine > line && !edited && !correction.value)
      onCorrectLayout({ draft, splitting: true });
    else change((tx) => splitDraft(tx, job.id, draft.id, question));
  }

  async function discard() {
    if (await askToConfirm({ title: 'Discard this draft?', confirmLabel: 'Discard', destructive: true }))
      change((tx) => discardImportDraft(tx, job.id, draft.id).then(() => nextId));
  }

  const source = (
    <DraftSource
      job={job}
      draft={draft}
      opened={opened}
      short={!sideBySide}
      onCorrect={() => onCorrectLayout({ draft })}
      onCrop={openPdf && (() => setCropping(true))}
    />
  );

  return (
    <Screen
      title="Edit draft"
      subtitle={placeInFile(draft)}
      actions={
        <ActionMenu
          label="Draft actions"
          actions={[
            { label: 'Split in two', icon: 'split', onPress: split },
            {
              label: 'Join to the draft before',
              icon: 'merge',
              onPress: () => change((tx) => joinDraftToPrevious(tx, job.id, draft.id, question)),
            },
            draft.edited && opened.source
              ? { label: 'Undo my edits', icon: 'undo', onPress: () => onRestore(draft) }
              : !!correction.value && { label: 'Undo my edits', icon: 'undo', onPress: correction.discard },
            { label: 'Discard this draft', icon: 'trash', destructive: true, onPress: () => void discard() },
          ]}
        />
      }
      footer={
        <>
          <MarkdownToolbar />
          <ButtonRow>
            <Button
              grow
              variant={nextId ? 'tinted' : 'solid'}
              label="Save draft"
              busy={busy}
              onPress={() => void save(undefined)}
            />
            {!!nextId && (
              <Button grow label="Save and next" disabled={busy} onPress={() => void save(nextId)} />
            )}
          </ButtonRow>
        </>
      }
    >
      <ScrollBody fullWidth={sideBySide}>
        {draft.problem && <Banner tone="partial" message={describeProblem(draft.problem, draft.question)} />}
        <Row gap="md" align="flex-start">
          {sideBySide && <Column style={{ width: '40%' }}>{source}</Column>}
          <Column grow gap="md">
            <DraftStanding importId={job.id} draft={draft} shown={question} saved={saved} />
            {!sideBySide && source}
            <QuestionForm
              value={question}
              onChange={(content) => correction.set({ ...question, ...content })}
              problems={tried ? problems : []}
            />
            <TagField
              ref={tagField}
              value={question.tags}
              onChange={(tags) => correction.set({ ...question, tags })}
            />
            <TextField
              label="Reference"
              placeholder="Optional. Its own number or id."
              maxLength={LIMITS.reference}
              value={question.reference ?? ''}
              onChangeText={(reference) => correction.set({ ...question, reference })}
            />
            {!saved && <Text variant="secondary">Goes into {targetPath(job, question.folder)}.</Text>}
          </Column>
        </Row>
      </ScrollBody>
      {cropping && openPdf && (
        <CropSheet
          openFile={openPdf}
          origin={draft}
          question={question}
          onChange={correction.set}
          onClose={() => setCropping(false)}
        />
      )}
    </Screen>
  );
}
