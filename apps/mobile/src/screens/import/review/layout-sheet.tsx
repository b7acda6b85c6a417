// Where the learner says what a line or a column is, after which the whole file is read again.
import { counted } from '@aqb/domain';
import type { Corrections } from '@aqb/formats';
import type { DraftCounts, ImportDraft, StoredImport } from '@aqb/storage';
import { useState } from 'react';

import { Banner, Button, ChoiceRow, IconButton, Loading, RowGroup, Sheet } from '../../../components/kit';
import { describeError } from '../../../stores/toasts';
import { correctionsOf, type ImportSource } from '../../../workflows/import-sources';
import { RunningJob } from '../running-job';
import { SheetColumns, useSheets } from '../sheet-columns';
import { SourceLines } from './source-lines';
import type { SourceState } from './use-import-source';

export interface LayoutRequest {
  /** The draft to start at. */
  draft?: ImportDraft;
  /** A tap on a line starts a question there, and no more is asked. */
  splitting?: boolean;
}

interface LayoutSheetProps {
  job: StoredImport;
  counts: DraftCounts | undefined;
  opened: SourceState;
  request: LayoutRequest;
  /** While the file is being read again. */
  progress: number | undefined;
  onCorrect: (corrections: Corrections) => Promise<boolean | void>;
  onCancel: () => void;
  onClose: () => void;
}

const TITLE = 'Correct the reading';

export function LayoutSheet({ opened: { source, error }, ...props }: LayoutSheetProps) {
  if (source) return <OpenedLayout source={source} {...props} />;
  return (
    <Sheet title={TITLE} onClose={props.onClose}>
      {error ? <Banner tone="wrong" message={describeError(error)} /> : <Loading label="Opening the file" />}
    </Sheet>
  );
}

function OpenedLayout({
  job,
  counts,
  source,
  request,
  progress,
  onCorrect,
  onCancel,
  onClose,
}: Omit<LayoutSheetProps, 'opened'> & { source: ImportSource }) {
  const { draft, splitting } = request;
  const { formats, material } = source;
  const stored = correctionsOf(job);
  /** Columns are changed several at a time, and a line at once. */
  const [columns, setColumns] = useState(stored);
  const sheets = useSheets(source, columns);
  const papers = material.files.flatMap(({ name, content }, value) =>
    content.kind !== 'questions' && formats.answeredFile(material, stored, value) === undefined
      ? { value, label: name }
      : [],
  );
  const [file, setFile] = useState(draft ? (draft.file ?? 0) : (papers[0]?.value ?? 0));
  const ownSheets = sheets.filter((sheet) => sheet.file === file);
  const [shownSheet, setShownSheet] = useState(
    ownSheets.findIndex(({ table }) => table.sheet === draft?.sheet),
  );
  const lines = source.lines[file];
  const said = stored[file]?.lines ?? [];

  const correctLines = (next: typeof said) =>
    onCorrect({ ...stored, [file]: { ...stored[file], lines: next } });
  const closeIf = (done: boolean | void) => done && onClose();
  const withColumns = (): Corrections =>
    Object.fromEntries(
      papers.map(({ value }) => [value, { ...stored[value], tables: columns[value]?.tables }]),
    );

  const footer =
    progress !== undefined ? (
      <RunningJob fileName={job.fileName} doing="Reading" progress={progress} onCancel={onCancel} />
    ) : lines ? (
      <Button
        label={splitting ? 'Cancel' : 'Done'}
        variant={splitting ? 'tinted' : 'solid'}
        onPress={onClose}
      />
    ) : (
      <Button
        label="Read again"
        onPress={() => void onCorrect({ ...stored, ...withColumns() }).then(closeIf)}
      />
    );

  return (
    <Sheet
      title={splitting ? 'Split this draft' : TITLE}
      subtitle={
        counts &&
        `${counted(counts.all - counts.problems, 'question')}, ${counts.problems.toLocaleString()} held`
      }
      leading={
        said.length > 0 && (
          <IconButton
            icon="undo"
            label="Undo the last correction"
            disabled={progress !== undefined}
            onPress={() => void correctLines(said.slice(0, -1))}
          />
        )
      }
      footer={footer}
      onClose={onClose}
    >
      {!draft && papers.length > 1 && (
        <RowGroup>
          <ChoiceRow title="File" icon="file" choices={papers} value={file} onChange={setFile} />
        </RowGroup>
      )}
      {draft?.edited && (
        <Banner
          tone="neutral"
          message="This draft stays as you edited it. “Undo my edits” in its menu reads it again too."
        />
      )}
      {lines ? (
        <SourceLines
          key={file}
          lines={lines}
          draft={draft}
          splitting={splitting}
          disabled={progress !== undefined}
          onCorrect={(correction) =>
            void correctLines([...said, correction]).then((done) => splitting && closeIf(done))
          }
        />
      ) : (
        <SheetColumns
          sheets={ownSheets}
          shown={shownSheet}
          onShow={setShownSheet}
          corrections={columns}
          onChange={setColumns}
        />
      )}
    </Sheet>
  );
}
