// The step before an AI import starts: what to do with the file, and where its questions go.
import { counted } from '@aqb/domain';
import type { Place } from '@aqb/storage';

import { AiWarning, ListRow, RowGroup, Screen, ScrollBody } from '../../components/kit';
import type { Material } from '../../workflows/ai-imports';
import { AiOrderFields, AiStart, useAiOrder } from './ai-order';
import { bankNameFor, TargetPicker, useTargetChoice } from './target-picker';

const READ_FREE = /\.(?:pdf|docx|xlsx|ods|txt|md|markdown|csv|tsv)$/i;

interface AiSetupProps {
  material: Material;
  place: Place | null;
  onClose: () => void;
  /** Left out when the device has already tried the file. */
  onReadFree?: () => void;
}

export function AiSetup({ material, place, onClose, onReadFree }: AiSetupProps) {
  const choice = useTargetChoice(place, bankNameFor(material.name));
  const form = useAiOrder(material);
  const footer = <AiStart form={form} confirmTarget={choice.confirm} onStarted={onClose} />;
  return (
    <Screen title={material.name} subtitle={counted(material.pages, 'page')} onBack={onClose} footer={footer}>
      <ScrollBody>
        {onReadFree && READ_FREE.test(material.name) && (
          <RowGroup>
            <ListRow
              icon="import"
              title="Read it free first"
              subtitle="Finds its questions on this device. AI can then read just what is left."
              onPress={onReadFree}
            />
          </RowGroup>
        )}
        <AiOrderFields form={form} />
        <TargetPicker choice={choice} />
        <AiWarning />
      </ScrollBody>
    </Screen>
  );
}
