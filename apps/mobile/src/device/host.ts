// The clock, ids, hashing, files and databases that storage is handed on this device.
import type { Host } from '@aqb/storage';
import { formatISO } from 'date-fns/formatISO';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { deflateAside } from './compression';
import { deviceDatabases } from './database';
import { deviceFiles } from './files';

export const deviceHost: Host = {
  now: () => Date.now(),
  localDay: (time) => formatISO(time, { representation: 'date' }),
  newUuid: randomUUID,
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  deflate: deflateAside,
  files: deviceFiles,
  databases: deviceDatabases,
};
