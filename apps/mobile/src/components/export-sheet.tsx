// Saves or shares questions as a CSV or Markdown file.
import { counted, type QuestionSelection } from '@aqb/domain';
import type { ExportFormat } from '@aqb/formats';
import { readForExport, selectedIds } from '@aqb/storage';
import { useState } from 'react';

import { shareFile } from '../device/documents';
import { useLiveQuery } from '../hooks/use-live-query';
import { useSlowTask } from '../hooks/use-slow-task';
import { getDatabase } from '../stores/database';
import { describeError } from '../stores/toasts';
import { Banner } from './kit/banner';
import { Button } from './kit/button';
import { ProgressBar } from './kit/progress-bar';
import { ListRow, RowGroup } from './kit/row-group';
import { Sheet } from './kit/sheet';
import { FailedPart } from './kit/states';

const FORMATS = [
  { format: 'csv', title: 'CSV', subtitle: 'For a spreadsheet', icon: 'table', mimeType: 'text/csv' },
  { format: 'md', title: 'Markdown', subtitle: 'For a text editor', icon: 'file', mimeType: 'text/markdown' },
] as const;

interface ExportSheetProps {
  /** What the questions are, such as the bank's name. The file is named after it. */
  name: string;
  selection: QuestionSelection;
  onClose: () => void;
}

export function ExportSheet({ name, selection, onClose }: ExportSheetProps) {
  const {
    data: ids,
    error: loadError,
    reload,
  } = useLiveQuery((db) => selectedIds(db, selection), [selection]);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [error, setError] = useState<unknown>();
  const { run, progress } = useSlowTask();

  const save = (wanted: number[]) =>
    run(async () => {
      const { exportQuestions } = await import('@aqb/formats');
      const content = await exportQuestions(readForExport(getDatabase(), wanted), format);
      const { mimeType } = FORMATS.find((one) => one.format === format) ?? FORMATS[0];
      await shareFile({ name: `${name.slice(0, 60)}.${format}`, mimeType, content });
      onClose();
    }).catch(setError);

  return (
    <Sheet
      title="Export"
      subtitle={name}
      onClose={onClose}
      footer={
        <Button
          icon="share"
          label={ids ? `Export ${counted(ids.length, 'question')}` : 'Export'}
          disabled={!ids?.length}
          busy={progress !== undefined}
          onPress={() => ids && void save(ids)}
        />
      }
    >
      <RowGroup footnote="Either file imports back with its tags and folders. Images travel only in the zip export, under Me → Storage.">
        {FORMATS.map((one) => (
          <ListRow
            key={one.format}
            title={one.title}
            subtitle={one.subtitle}
            icon={one.icon}
            checked={one.format === format}
            onPress={() => setFormat(one.format)}
          />
        ))}
      </RowGroup>
      {progress !== undefined && <ProgressBar label="Exporting" value={progress} />}
      {!!error && progress === undefined && <Banner tone="wrong" message={describeError(error)} />}
      <FailedPart title="The questions could not be loaded" error={loadError} onRetry={reload} />
    </Sheet>
  );
}
