// The step between opening a file and reviewing it: where its questions go, and what its columns hold.
import { counted } from '@aqb/domain';
import type { Place } from '@aqb/storage';
import { useState } from 'react';

import { Banner, Button, Chip, Screen, ScrollBody } from '../../components/kit';
import { ChipWrap } from '../../components/tags/chip-wrap';
import { describeError } from '../../stores/toasts';
import { ColumnPreview } from './column-preview';
import { JobRow } from './job-row';
import { bankNameFor, TargetPicker, useTargetChoice } from './target-picker';
import type { FileImport } from './use-file-import';

export function RunningJob({ reading }: { reading: FileImport }) {
  return (
    <JobRow
      fileName={reading.name}
      status={{ label: 'Reading', tone: 'accent' }}
      progress={reading.progress}
      accessory={<Button variant="plain" label="Cancel" onPress={reading.cancel} />}
    />
  );
}

interface FileSetupProps {
  reading: FileImport;
  place: Place | null;
  onStaged: (importId: number) => void;
}

export function FileSetup({ reading, place, onStaged }: FileSetupProps) {
  const { name, sheets, progress, error } = reading;
  const choice = useTargetChoice(place, bankNameFor(name));
  const unsettled = sheets.findIndex(
    ({ table, styleChoices }) => styleChoices.length > 0 && !table.answerStyle,
  );
  const [shown, setShown] = useState(Math.max(0, unsettled));
  const [asked, setAsked] = useState(false);
  const sheet = sheets[shown];
  const rowCount = sheets.reduce((sum, { table }) => sum + table.rows.length - table.header - 1, 0);
  const unreadable = sheets.every(({ missing }) => missing) ? sheet?.missing : undefined;
  const blocker = unsettled >= 0 ? 'Choose what the answers mean first.' : unreadable;

  async function review() {
    const target = choice.confirm();
    setAsked(true);
    if (unsettled >= 0) setShown(unsettled);
    const importId = target && !blocker ? await reading.readIntoDrafts(target) : undefined;
    if (importId) onStaged(importId);
  }

  const complaint = error
    ? describeError(error)
    : asked
      ? choice.error
        ? 'Say where the questions go.'
        : blocker
      : undefined;
  return (
    <Screen
      title={name}
      subtitle={sheets.length > 0 ? counted(rowCount, 'row') : 'Typed list'}
      onBack={progress === undefined ? reading.close : reading.cancel}
      footer={
        progress === undefined ? (
          <>
            {complaint && <Banner tone="wrong" message={complaint} />}
            <Button label="Review questions" onPress={() => void review()} />
          </>
        ) : (
          <RunningJob reading={reading} />
        )
      }
    >
      <ScrollBody>
        <TargetPicker choice={choice} />
        {sheets.length > 1 && (
          <ChipWrap>
            {sheets.map(({ table }, index) => (
              <Chip
                key={index}
                icon="table"
                label={table.sheet ?? ''}
                selected={index === shown}
                onPress={() => setShown(index)}
              />
            ))}
          </ChipWrap>
        )}
        {sheet && <ColumnPreview {...sheet} onChange={(table) => reading.changeTable(shown, table)} />}
      </ScrollBody>
    </Screen>
  );
}
