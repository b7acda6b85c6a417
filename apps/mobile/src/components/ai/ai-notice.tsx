// Heads a list of what the AI wrote: the warning and, on a server with no model, that it is canned.
import { space } from '../../theme';
import { AiWarning } from '../kit/ai-warning';
import { Banner } from '../kit/banner';
import { Column } from '../kit/layout';

export function AiNotice({ sample }: { sample: boolean }) {
  return (
    <Column style={{ paddingBottom: space.sm }}>
      {sample && (
        <Banner
          tone="partial"
          title="Sample output"
          message="This server has no AI model, so a stand-in did this."
        />
      )}
      <AiWarning />
    </Column>
  );
}
