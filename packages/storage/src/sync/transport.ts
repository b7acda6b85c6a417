// What sync needs from the network, for one signed-in account.
import type { MediaId, PullReply, PushReply, PushRequest } from '@aqb/domain';

export interface SyncTransport {
  pull(since: string | undefined): Promise<PullReply>;
  push(request: PushRequest): Promise<PushReply>;
  /** Those of the files that the server does not have. */
  missingMedia(ids: MediaId[]): Promise<MediaId[]>;
  upload(id: MediaId): Promise<void>;
  download(id: MediaId): Promise<Uint8Array>;
}
