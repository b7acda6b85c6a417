// What sync needs from the network, for one signed-in account.
import {
  type MediaId,
  OUTDATED_MESSAGES,
  type PullReply,
  type PushReply,
  type PushRequest,
  RECORD_FORMAT,
  Refusal,
  type WantedMediaReply,
} from '@aqb/domain';

/** Pull and push name `RECORD_FORMAT` in their query. */
export interface SyncTransport {
  pull(since: string | undefined): Promise<PullReply>;
  push(request: PushRequest): Promise<PushReply>;
  /** Those of the files that the server does not have. */
  missingMedia(ids: MediaId[]): Promise<MediaId[]>;
  wantedMedia(ids: MediaId[]): Promise<WantedMediaReply>;
  upload(id: MediaId): Promise<void>;
  download(id: MediaId): Promise<Uint8Array>;
}

/** An older server would strip what it does not know. A newer one says so itself when this app is too old. */
export function requireFormat({ format = 1 }: { format?: number }): void {
  if (format < RECORD_FORMAT) throw new Refusal(OUTDATED_MESSAGES.server);
}
