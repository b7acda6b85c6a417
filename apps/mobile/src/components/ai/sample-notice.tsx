// Says that output is canned, on a server that has no model.
import { Banner } from '../banner';

export function SampleNotice() {
  return (
    <Banner
      tone="partial"
      title="Sample output"
      message="This server has no AI model, so a stand-in wrote this."
    />
  );
}
