// What an AI import is to do, which pages it reads and what it will cost: the fields, and the button that starts it.
import {
  counted,
  formatPageRanges,
  type ImportMode,
  importPrice,
  LIMITS,
  parsePageRanges,
} from '@aqb/domain';
import type { ImportTarget } from '@aqb/storage';
import { useState } from 'react';

import { PaidStatus } from '../../components/ai/paid-status';
import { Button, ListRow, RowGroup, Text, TextField } from '../../components/kit';
import { usePaidAction } from '../../hooks/use-paid-action';
import { useAccount } from '../../stores/account';
import { openStore } from '../../stores/store-sheet';
import { useWorkspace } from '../../stores/workspaces';
import { refreshAccount } from '../../workflows/account';
import { startPaidWork } from '../../workflows/ai';
import type { Material } from '../../workflows/ai-imports';

const MODES: { mode: ImportMode; title: string; subtitle: string }[] = [
  { mode: 'detect', title: 'Detect existing questions', subtitle: 'For a past paper or a worksheet' },
  { mode: 'generate', title: 'Generate questions', subtitle: 'For notes, slides or a chapter' },
];

/** For a part of a file that has been read before. It fixes the mode. */
export interface AiPreset {
  parentId: number;
  mode: ImportMode;
  pages?: number[];
}

export function useAiOrder(material: Material, preset?: AiPreset) {
  const [mode, setMode] = useState(preset?.mode ?? 'detect');
  const [typedCount, setTypedCount] = useState('10');
  const [typedPages, setTypedPages] = useState(formatPageRanges(preset?.pages ?? []));
  const count = Number(typedCount.normalize('NFKC'));
  const countFits = Number.isInteger(count) && count >= 1 && count <= LIMITS.generatedQuestions;
  const pages = parsePageRanges(typedPages, material.pages);
  const pagesFit = pages !== undefined || typedPages.trim() === '';
  const requestedCount = mode === 'generate' && countFits ? count : 0;
  const maxCredits = importPrice(mode, pages?.length ?? material.pages, requestedCount);
  return {
    material,
    preset,
    order: { mode, requestedCount, pages, maxCredits },
    ready: pagesFit && (mode === 'detect' || countFits),
    setMode,
    count: {
      value: typedCount,
      onChangeText: setTypedCount,
      error: countFits ? null : `Ask for 1 to ${LIMITS.generatedQuestions}.`,
    },
    pages: {
      value: typedPages,
      onChangeText: setTypedPages,
      error: pagesFit ? null : `Name pages from 1 to ${material.pages}, such as 1-2.`,
    },
  };
}
type AiOrderForm = ReturnType<typeof useAiOrder>;

export function AiOrderFields({ form }: { form: AiOrderForm }) {
  const { material, preset, order } = form;
  const hasOwnPages = /\.(?:pdf|pptx)$/i.test(material.name);
  return (
    <>
      {!preset && (
        <RowGroup heading="What to do">
          {MODES.map(({ mode, title, subtitle }) => (
            <ListRow
              key={mode}
              title={title}
              subtitle={subtitle}
              checked={mode === order.mode}
              onPress={() => form.setMode(mode)}
            />
          ))}
        </RowGroup>
      )}
      {order.mode === 'generate' && (
        <TextField label="How many questions" inputMode="numeric" {...form.count} />
      )}
      {material.pages > 1 && (
        <TextField
          label="Pages"
          placeholder={`All ${material.pages}`}
          hint={`A range such as 1-3, 8.${hasOwnPages ? '' : ' A page of this file is about 3,000 characters.'}`}
          autoCorrect={false}
          {...form.pages}
        />
      )}
    </>
  );
}

interface AiStartProps {
  form: AiOrderForm;
  /** Gives nothing when the choice is not complete. */
  confirmTarget: () => ImportTarget | null | undefined;
  onStarted: () => void;
}

export function AiStart({
  form: { material, preset, order, ready },
  confirmTarget,
  onStarted,
}: AiStartProps) {
  const workspaceId = useWorkspace().id;
  const balance = useAccount(({ account }) => account?.balance ?? 0);
  const estimate = counted(order.maxCredits, 'credit');
  const importing = usePaidAction(async (database) => {
    const target = confirmTarget();
    if (!target) return;
    // The server would refuse it too, but only after the upload.
    if (order.maxCredits > balance) await refreshAccount();
    if (order.maxCredits > (useAccount.getState().account?.balance ?? 0))
      return openStore(`This import needs ${estimate}.`);
    const job = { workspaceId, target, parentId: preset?.parentId, file: material, order };
    await startPaidWork(database, (ai, accountId) => ai.imports.start(accountId, job));
    onStarted();
  });
  return (
    <>
      <Text variant="secondary" centered>
        Estimate: {estimate}, of your {balance.toLocaleString()}. It never costs more.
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
}
