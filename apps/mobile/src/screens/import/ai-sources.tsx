// The ways to pick material for an AI import. A file is counted, or refused, before anything is sent.
import { IMPORT_FILE_TYPES, mediaExtension, uploadExtension } from '@aqb/domain';
import { mediaPath } from '@aqb/storage';

import { Button, ListRow, RowGroup } from '../../components/kit';
import { pickDocument } from '../../device/documents';
import { deviceFiles } from '../../device/files';
import { useAction } from '../../hooks/use-action';
import { useImageAttachment } from '../../hooks/use-image-attachment';
import { useUnavailableReason } from '../../stores/account';
import { type Material, materialOf } from '../../workflows/ai-imports';
import { clearToast } from '../../stores/toasts';
import { loadFormats } from '../../workflows/formats';

async function pickMaterial(): Promise<Material | null> {
  const picked = await pickDocument();
  if (!picked) return null;
  (await loadFormats()).refuseIfTooLarge(picked.size);
  return materialOf({ name: picked.name, bytes: await picked.read() });
}

interface AiSourcesProps {
  onPicked: (material: Material) => void;
}

/** For a file that the device could not read. Draws nothing if AI import cannot either. */
export function AiOffer({ file, onPicked }: AiSourcesProps & { file: Omit<Material, 'pages'> }) {
  const { run, busy } = useAction();
  if (!IMPORT_FILE_TYPES.has(uploadExtension(file.name))) return null;
  const offer = () => void run(async () => onPicked(await materialOf(file)));
  return <Button variant="tinted" icon="sparkles" label="Read it with AI" busy={busy} onPress={offer} />;
}

export function AiSources({ onPicked }: AiSourcesProps) {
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
          : 'Finds the questions in scans and photos, or writes new ones from study material. Costs credits.'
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
