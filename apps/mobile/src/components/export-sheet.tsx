// Shares questions, prints them, or saves them for another app.
import { counted, type QuestionSelection } from '@aqb/domain';
import type { KeyPlace } from '@aqb/formats';
import { selectedIds } from '@aqb/storage';
import { useState } from 'react';

import { useLiveQuery } from '../hooks/use-live-query';
import { useSlowTask } from '../hooks/use-slow-task';
import { describeError } from '../stores/toasts';
import { exportQuestionFile, type FileFormat } from '../workflows/exporting';
import { MOST_PRINTED, printQuestions } from './export/printing';
import {
  Banner,
  Button,
  Column,
  FailedPart,
  GroupHeading,
  ListRow,
  ProgressBar,
  RowGroup,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from './kit';

type Way = FileFormat | 'print';

const WAYS = {
  share: { title: 'Share', subtitle: 'With pictures, without your attempts or notes', icon: 'share' },
  print: { title: 'Print or PDF', subtitle: 'A paper with room to write', icon: 'print' },
  csv: { title: 'CSV', subtitle: 'For a spreadsheet, without pictures', icon: 'table' },
  md: { title: 'Markdown', subtitle: 'For a text editor, without pictures', icon: 'file' },
  moodle: { title: 'Moodle XML', subtitle: 'For Moodle, with pictures', icon: 'fileCode' },
  gift: { title: 'GIFT', subtitle: 'Moodle’s text format, with one blank at most', icon: 'text' },
} as const;

const KEY_PLACES = [
  { value: 'end', label: 'At the end' },
  { value: 'after', label: 'After each' },
  { value: 'none', label: 'Left out' },
] as const;

interface ExportSheetProps {
  /** What the questions are, such as the bank's name. The file or paper is named after it. */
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
  const [way, setWay] = useState<Way>('share');
  const [keyPlace, setKeyPlace] = useState<KeyPlace>('end');
  const [shuffle, setShuffle] = useState(false);
  const [error, setError] = useState<unknown>();
  const { run, cancel, progress } = useSlowTask();
  const isTooLong = way === 'print' && (ids?.length ?? 0) > MOST_PRINTED;
  const verb = way === 'share' ? 'Share' : way === 'print' ? 'Print' : 'Export';

  function start(wanted: number[]) {
    setError(undefined);
    const questions = {
      name,
      ids: wanted,
      underBanks: 'filter' in selection && selection.filter.bankId === undefined,
    };
    run(async (checkpoint) => {
      if (way === 'print') await printQuestions({ ...questions, keyPlace, shuffle }, checkpoint);
      else await exportQuestionFile({ ...questions, format: way }, checkpoint);
      onClose();
    }).catch(setError);
  }

  const rowOf = (one: Way) => (
    <ListRow key={one} {...WAYS[one]} checked={one === way} onPress={() => setWay(one)} />
  );

  const footer = (
    <Column gap="sm">
      {!!error && <Banner tone="wrong" message={describeError(error)} />}
      {progress === undefined ? (
        <Button
          icon={way === 'print' ? 'print' : 'share'}
          label={ids ? `${verb} ${counted(ids.length, 'question')}` : verb}
          disabled={!ids?.length || isTooLong}
          onPress={() => ids && start(ids)}
        />
      ) : (
        <>
          <ProgressBar label="Preparing" value={progress} />
          <Button variant="tinted" label="Cancel" onPress={cancel} />
        </>
      )}
    </Column>
  );

  return (
    <Sheet title="Share or print" subtitle={name} onClose={onClose} footer={footer}>
      <FailedPart title="The questions could not be loaded" error={loadError} onRetry={reload} />
      <RowGroup>{(['share', 'print'] as const).map(rowOf)}</RowGroup>
      {isTooLong && (
        <Banner
          tone="partial"
          message={`A paper holds up to ${counted(MOST_PRINTED, 'question')}. Print a folder or a selection.`}
        />
      )}
      {way === 'print' && !isTooLong && (
        <>
          <Column>
            <GroupHeading>Answers and explanations</GroupHeading>
            <SegmentedControl
              label="Answers and explanations"
              options={KEY_PLACES}
              value={keyPlace}
              onChange={setKeyPlace}
            />
          </Column>
          <RowGroup>
            <SwitchRow title="Shuffle options" icon="shuffle" value={shuffle} onChange={setShuffle} />
          </RowGroup>
        </>
      )}
      <RowGroup heading="For other apps">{(['csv', 'md', 'moodle', 'gift'] as const).map(rowOf)}</RowGroup>
    </Sheet>
  );
}
