// What the file says where a draft came from: its lines, its row, or the excerpt that was kept with it.
import { shorten } from '@aqb/domain';
import type { ImportDraft, StoredImport } from '@aqb/storage';
import { useMemo } from 'react';

import { Button, ButtonRow, Card, Text } from '../../../components/kit';
import { describeError } from '../../../stores/toasts';
import { correctionsOf, type ImportSource } from '../../../workflows/import-sources';
import { rangeOfLines } from './source-lines';
import type { SourceState } from './use-import-source';

const MOST_LINES = 40;
const LONGEST_TEXT = 4_000;

function textAt(
  { formats, material, lines }: ImportSource,
  job: StoredImport,
  draft: ImportDraft,
): string | undefined {
  const { file = 0, line = 0, lastLine = line } = draft;
  const document = lines[file];
  if (document) {
    const [from, to] = rangeOfLines(document, draft);
    return document
      .slice(from, Math.min(to, from + MOST_LINES))
      .map(({ text }) => text)
      .join('\n');
  }
  const table = formats
    .tablesOf(material, correctionsOf(job), file)
    .find(({ sheet }) => sheet === draft.sheet);
  const names = table?.rows[table.header]?.cells ?? [];
  return table?.rows
    .filter((row) => row.line >= line && row.line <= lastLine)
    .flatMap(({ cells }) =>
      cells.flatMap((cell, column) =>
        cell.trim() ? `${names[column] || `Column ${column + 1}`}: ${cell}` : [],
      ),
    )
    .join('\n');
}

interface DraftSourceProps {
  job: StoredImport;
  draft: ImportDraft;
  opened: SourceState;
  /** Above the form, it leaves room for that. */
  short: boolean;
  onCorrect: () => void;
  onCrop?: () => void;
}

export function DraftSource({
  job,
  draft,
  opened: { isKept, source, error },
  short,
  onCorrect,
  onCrop,
}: DraftSourceProps) {
  const text = useMemo(() => (source && textAt(source, job, draft)) || draft.excerpt, [source, job, draft]);
  const status = error ? describeError(error) : isKept && !source ? 'Opening the file…' : undefined;
  const file = source?.material.files[draft.file ?? 0];
  if (!text && !status && !onCrop) return null;
  return (
    <Card>
      <Text variant="label" color="secondary" numberOfLines={1}>
        In {(source?.material.files.length ?? 0) > 1 && file?.name ? file.name : 'the file'}
      </Text>
      {!!(text || status) && (
        <Text
          selectable
          variant="secondary"
          color={text ? 'text' : 'secondary'}
          numberOfLines={short ? 10 : undefined}
        >
          {text ? shorten(text, LONGEST_TEXT) : status}
        </Text>
      )}
      {(onCrop || (file && file.content.kind !== 'questions')) && (
        <ButtonRow>
          {file && file.content.kind !== 'questions' && (
            <Button
              grow
              variant="tinted"
              label={file.content.kind === 'rows' ? 'Correct columns' : 'Correct lines'}
              onPress={onCorrect}
            />
          )}
          {onCrop && <Button grow variant="tinted" label="Crop a figure" onPress={onCrop} />}
        </ButtonRow>
      )}
    </Card>
  );
}
