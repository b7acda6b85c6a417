// The step before an AI import starts: what to do with the file, where its questions go, and what it will cost.
import { counted, type ImportMode, importPrice, LIMITS } from '@aqb/domain';
import type { Place } from '@aqb/storage';
import { useState } from 'react';

import {
  AiWarning,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TextField,
} from '../../components/kit';
import { PaidStatus } from '../../components/ai/paid-status';
import { usePaidAction } from '../../hooks/use-paid-action';
import { refreshAccount } from '../../workflows/account';
import { useAccount } from '../../stores/account';
import { type Material, startAiImport } from '../../workflows/ai-imports';
import { openStore } from '../../stores/store-sheet';
import { useWorkspace } from '../../stores/workspaces';
import { bankNameFor, TargetPicker, useTargetChoice } from './target-picker';

const MODES: { mode: ImportMode; title: string; subtitle: string }[] = [
  { mode: 'detect', title: 'Detect existing questions', subtitle: 'For a past paper or a worksheet' },
  { mode: 'generate', title: 'Generate questions', subtitle: 'For notes, slides or a chapter' },
];

interface AiSetupProps {
  material: Material;
  place: Place | null;
  onClose: () => void;
}

export function AiSetup({ material, place, onClose }: AiSetupProps) {
  const workspaceId = useWorkspace().id;
  const balance = useAccount(({ account }) => account?.balance ?? 0);
  const choice = useTargetChoice(place, bankNameFor(material.name));
  const [mode, setMode] = useState<ImportMode>('detect');
  const [typedCount, setTypedCount] = useState('10');
  const count = Number(typedCount.normalize('NFKC'));
  const countFits = Number.isInteger(count) && count >= 1 && count <= LIMITS.generatedQuestions;
  const ready = mode === 'detect' || countFits;
  const requestedCount = mode === 'generate' && countFits ? count : 0;
  const estimate = importPrice(mode, material.pages, requestedCount);

  const importing = usePaidAction(async (database) => {
    const target = choice.confirm();
    if (!target) return;
    // The server would refuse it too, but only after the upload.
    if (estimate > balance) await refreshAccount();
    if (estimate > (useAccount.getState().account?.balance ?? 0))
      return openStore(`This import needs ${counted(estimate, 'credit')}.`);
    await startAiImport(database, { workspaceId, material, mode, requestedCount, target });
    onClose();
  });

  const footer = (
    <>
      <Text variant="secondary" centered>
        Estimate: {counted(estimate, 'credit')}, of your {balance.toLocaleString()}. It never costs more.
      </Text>
      <PaidStatus action={importing} />
      <Button
        label="Start import"
        icon="sparkles"
        busy={importing.busy}
        disabled={!ready || !!importing.unavailable}
        onPress={importing.start}
      />
    </>
  );

  return (
    <Screen title={material.name} subtitle={counted(material.pages, 'page')} onBack={onClose} footer={footer}>
      <ScrollBody>
        <RowGroup heading="What to do">
          {MODES.map((each) => (
            <ListRow
              key={each.mode}
              title={each.title}
              subtitle={each.subtitle}
              checked={each.mode === mode}
              onPress={() => setMode(each.mode)}
            />
          ))}
        </RowGroup>
        {mode === 'generate' && (
          <TextField
            label="How many questions"
            inputMode="numeric"
            value={typedCount}
            error={countFits ? null : `Ask for 1 to ${LIMITS.generatedQuestions}.`}
            onChangeText={setTypedCount}
          />
        )}
        <TargetPicker choice={choice} />
        <AiWarning />
      </ScrollBody>
    </Screen>
  );
}
