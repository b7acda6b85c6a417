// The network side of sync.
import { API_PATHS, RECORD_FORMAT, Refusal } from '@aqb/domain';
import type { SyncTransport } from '@aqb/storage';

import { callAsLearner, SLOW_CALL } from './client';
import { downloadMedia, findMissingMedia, uploadMedia } from './media';

/** Stops at its next request once `mayGoOn` fails, so that a round never runs on into another account. */
export function syncTransport(mayGoOn: () => boolean): SyncTransport {
  const guarded =
    <Input, Reply>(call: (input: Input) => Promise<Reply>) =>
    (input: Input) =>
      mayGoOn() ? call(input) : Promise.reject(new Refusal('Sync was stopped.'));
  return {
    pull: guarded((since) =>
      callAsLearner({ timeout: 120_000, url: API_PATHS.syncPull, params: { format: RECORD_FORMAT, since } }),
    ),
    push: guarded((data) =>
      callAsLearner({
        ...SLOW_CALL,
        method: 'POST',
        url: API_PATHS.syncPush,
        params: { format: RECORD_FORMAT },
        data,
      }),
    ),
    wantedMedia: guarded((ids) => callAsLearner({ method: 'POST', url: API_PATHS.syncMedia, data: { ids } })),
    missingMedia: guarded(findMissingMedia),
    upload: guarded((id) => uploadMedia(id, 'sync')),
    download: guarded(downloadMedia),
  };
}
