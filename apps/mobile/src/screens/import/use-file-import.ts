// The steps of an import that is read on the device: open, adjust the columns, read into drafts.
import { Refusal } from '@aqb/domain';
import type * as Formats from '@aqb/formats';
import { createImport, stageDrafts, type ImportTarget } from '@aqb/storage';
import { useMemo, useState } from 'react';

import { pickDocument, shareFile } from '../../device/documents';
import { useSlowTask, type Checkpoint } from '../../hooks/use-slow-task';
import { getDatabase } from '../../stores/database';
import { useWorkspace } from '../../stores/workspaces';

export const PASTED_TEXT = 'Pasted text';

/** The readers are large, so they load on first use. */
export const loadFormats = () => import('@aqb/formats');

export async function saveTemplate(): Promise<void> {
  const content = (await loadFormats()).csvTemplate();
  await shareFile({ name: 'question-template.csv', mimeType: 'text/csv', content });
}

export function useFileImport() {
  const workspaceId = useWorkspace().id;
  const { run, cancel, progress } = useSlowTask();
  const [name, setName] = useState('');
  const [opened, setOpened] = useState<{ file: Formats.QuestionFile; formats: typeof Formats }>();
  const [error, setError] = useState<unknown>();

  async function attempt<Value>(work: (checkpoint: Checkpoint) => Promise<Value>) {
    setError(undefined);
    return run(work).catch((failure: unknown) => void setError(failure));
  }

  const open = (
    fileName: string,
    load: (formats: typeof Formats, checkpoint: Checkpoint) => Promise<Formats.QuestionFile>,
  ) =>
    attempt(async (checkpoint) => {
      setName(fileName);
      const formats = await loadFormats();
      setOpened({ formats, file: await load(formats, checkpoint) });
    });

  async function chooseFile() {
    const picked = await pickDocument().catch(setError);
    if (!picked) return;
    await open(picked.name, async (formats, checkpoint) => {
      formats.refuseIfTooLarge(picked.size);
      return formats.openQuestionFile({ name: picked.name, bytes: await picked.read() }, checkpoint);
    });
  }

  const sheets = useMemo(
    () =>
      opened?.file.kind === 'tables'
        ? opened.file.tables.map((table) => ({
            table,
            optionColumns: opened.formats.columnsWith(table, 'option'),
            missing: opened.formats.whatIsMissing(table),
            styleChoices: opened.formats.answerStyleChoices(table),
          }))
        : [],
    [opened],
  );

  function changeTable(index: number, table: Formats.Table) {
    const tables = sheets.map((sheet, at) => (at === index ? table : sheet.table));
    if (opened) setOpened({ ...opened, file: { kind: 'tables', tables } });
  }

  /** Resolves to the new job's id. The job and its drafts are saved together, so a cancel or a kill leaves nothing. */
  const readIntoDrafts = (target: ImportTarget) =>
    attempt(async (checkpoint) => {
      if (!opened) return undefined;
      const drafts = await opened.formats.readQuestionFile(opened.file, (done) => checkpoint(done / 2));
      if (drafts.length === 0)
        throw new Refusal('There are no rows under the header. Fill some in, then choose the file again.');
      return getDatabase().write(async (tx) => {
        const id = await createImport(tx, { workspaceId, fileName: name, source: 'manual', target });
        await stageDrafts(tx, id, drafts, (done) => checkpoint(0.5 + done / 2));
        return id;
      });
    });

  function close() {
    setOpened(undefined);
    setError(undefined);
  }

  return {
    name,
    file: opened?.file,
    sheets,
    progress,
    error,
    chooseFile,
    openText: (text: string) =>
      open(PASTED_TEXT, (formats, checkpoint) => formats.openPastedText(text, checkpoint)),
    changeTable,
    readIntoDrafts,
    cancel,
    close,
  };
}

export type FileImport = ReturnType<typeof useFileImport>;
