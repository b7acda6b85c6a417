// Import material: choose a file or paste text, and see past imports.
import { useState } from 'react';
import { z } from 'zod';

import { Banner, ListRow, RowGroup, Screen, ScrollBody } from '../../components/kit';
import { useDraft } from '../../hooks/use-draft';
import type { ScreenProps } from '../../routes';
import type { Material } from '../../workflows/ai-imports';
import { describeError, showError } from '../../stores/toasts';
import { AiSetup } from './ai-setup';
import { AiSources } from './ai-sources';
import { FileSetup, RunningJob } from './file-setup';
import { ImportList } from './import-list';
import { PasteSheet } from './paste-sheet';
import { PASTED_TEXT, saveTemplate, useFileImport } from './use-file-import';

const pastedSchema = z.string();

export function ImportMaterial({ route, navigation }: ScreenProps<'Import'>) {
  const { bankId, folderId = null } = route.params ?? {};
  const reading = useFileImport();
  const pasted = useDraft('import:pasted', pastedSchema);
  const [pasting, setPasting] = useState(false);
  const [material, setMaterial] = useState<Material>();
  const busy = reading.progress !== undefined;

  function review(importId: number) {
    if (reading.name === PASTED_TEXT) pasted.discard();
    navigation.navigate('ImportReview', { importId });
    reading.close();
  }

  const place = bankId === undefined ? null : { bankId, folderId };
  if (material) return <AiSetup material={material} place={place} onClose={() => setMaterial(undefined)} />;
  if (reading.file) {
    return <FileSetup reading={reading} place={place} onStaged={review} />;
  }
  return (
    <Screen title="Import material">
      <ScrollBody>
        {!!reading.error && (
          <Banner tone="wrong" title="Nothing was imported" message={describeError(reading.error)} />
        )}
        {busy && <RunningJob reading={reading} />}
        <ImportList added={false} />
        <RowGroup
          heading="Questions that you have"
          footnote="Read on this device: free, offline and with no account."
        >
          <ListRow
            icon="import"
            title="Choose a file"
            subtitle="CSV, Excel, text, Markdown or Anki text"
            disabled={busy}
            onPress={() => void reading.chooseFile()}
          />
          <ListRow
            icon="text"
            title="Paste text"
            subtitle={pasted.value ? 'Carry on with your text' : 'A typed list, or rows from a spreadsheet'}
            disabled={busy}
            onPress={() => setPasting(true)}
          />
          <ListRow
            icon="download"
            title="Get the template"
            subtitle="A spreadsheet to fill in"
            chevron={false}
            onPress={() => void saveTemplate().catch(showError)}
          />
        </RowGroup>
        <AiSources onPicked={setMaterial} />
        <ImportList added />
      </ScrollBody>
      {pasting && pasted.loaded && (
        <PasteSheet
          text={pasted.value ?? ''}
          onChange={pasted.set}
          onClose={() => setPasting(false)}
          onDone={() => {
            setPasting(false);
            void reading.openText(pasted.value ?? '');
          }}
        />
      )}
    </Screen>
  );
}
