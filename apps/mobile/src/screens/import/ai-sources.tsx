// The ways to pick material for an AI import. A file is counted, or refused, before anything is sent.
import { mediaExtension } from '@aqb/domain';
import { mediaPath } from '@aqb/storage';

import { ListRow, RowGroup } from '../../components/kit';
import { pickDocument } from '../../device/documents';
import { deviceFiles } from '../../device/files';
import { useAction } from '../../hooks/use-action';
import { useImageAttachment } from '../../hooks/use-image-attachment';
import { useUnavailableReason } from '../../stores/account';
import type { Material } from '../../workflows/ai-imports';
import { clearToast } from '../../stores/toasts';
import { loadFormats } from './use-file-import';

async function pickMaterial(): Promise<Material | null> {
  const picked = await pickDocument();
  if (!picked) return null;
  const { refuseIfTooLarge, countPages } = await loadFormats();
  refuseIfTooLarge(picked.size);
  const file = { name: picked.name, bytes: await picked.read() };
  return { ...file, pages: await countPages(file) };
}

export function AiSources({ onPicked }: { onPicked: (material: Material) => void }) {
  const unavailable = useUnavailableReason();
  const { run, busy } = useAction();
  const take = (pick: () => Promise<Material | null>) => {
    // The last file's refusal would seem to be about this one.
    clearToast();
    void run(pick).then((material) => material && onPicked(material));
  };
  const image = useImageAttachment((id) =>
    take(async () => ({
      name: `Photo.${mediaExtension(id)}`,
      bytes: await deviceFiles.read(mediaPath(id)),
      pages: 1,
    })),
  );
  const disabled = unavailable !== null || busy || image.busy;

  return (
    <RowGroup
      heading="With AI"
      footnote={
        unavailable
          ? `AI is unavailable. ${unavailable}`
          : 'Finds the questions in study material, or writes new ones. Costs credits.'
      }
    >
      <ListRow
        icon="sparkles"
        title="Choose a document"
        subtitle="PDF, Word, PowerPoint, Excel, text or an image"
        disabled={disabled}
        onPress={() => take(pickMaterial)}
      />
      <ListRow
        icon="image"
        title="Choose a photo"
        disabled={disabled}
        onPress={() => image.attach('library')}
      />
      <ListRow
        icon="camera"
        title="Take a photo"
        disabled={disabled}
        onPress={() => image.attach('camera')}
      />
    </RowGroup>
  );
}
