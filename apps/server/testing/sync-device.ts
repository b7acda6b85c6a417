// A device on real SQLite that syncs with a real server, over a network that a test can spoil.
import {
  API_PATHS,
  type ApiErrorBody,
  mediaFileName,
  type PullReply,
  type PushReply,
  RECORD_FORMAT,
} from '@aqb/domain';
import { mediaPath, type Database, synchronize, type SyncTransport, syncWithAccount } from '@aqb/storage';
import { openDevice } from '@aqb/storage/testing';

import type { Reply, TestUser } from './client';

/** Wraps each request, to drop, repeat or delay it. */
export type Network = <Result>(request: () => Promise<Result>) => Promise<Result>;

function transportFor(user: TestUser, database: Database, network: Network): SyncTransport {
  const call = <Body>(request: () => Promise<Reply>) =>
    network(async () => {
      const { status, body } = await request();
      if (status >= 400) throw new Error(`${status} ${(body as ApiErrorBody).message}`);
      return body as Body;
    });
  return {
    pull: (since) =>
      call<PullReply>(() =>
        user.get(`${API_PATHS.syncPull}?format=${RECORD_FORMAT}${since ? `&since=${since}` : ''}`),
      ),
    push: (request) =>
      call<PushReply>(() => user.post(`${API_PATHS.syncPush}?format=${RECORD_FORMAT}`, request)),
    wantedMedia: (ids) => call(() => user.post(API_PATHS.syncMedia, { ids })),
    async missingMedia(ids) {
      const reply = await call<{ ids: string[] }>(() =>
        user.post(API_PATHS.missingMedia, { ids: ids.map(mediaFileName) }),
      );
      return ids.filter((id) => reply.ids.includes(mediaFileName(id)));
    },
    upload: (id) =>
      call(async () => user.upload(mediaFileName(id), await database.host.files.read(mediaPath(id)))),
    download: (id) => call(() => user.get(`${API_PATHS.media}/${mediaFileName(id)}`)),
  };
}

export async function openSyncDevice(user: TestUser, folder?: string) {
  const device = await openDevice(folder);
  const { database } = device;
  return {
    ...device,
    async sync({ as = user, network = (request) => request() }: { as?: TestUser; network?: Network } = {}) {
      await database.write((tx) => syncWithAccount(tx, as.userId));
      await synchronize(database, transportFor(as, database, network));
    },
  };
}
