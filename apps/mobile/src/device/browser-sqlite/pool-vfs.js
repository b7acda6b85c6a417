// expo-sqlite's file layer for browsers, made to report a full disk and to allow a live copy.
// metro.config.js puts this file in the original's place, and scripts/build-web.js checks that it did.
import { AccessHandlePoolVFS } from 'wa-sqlite/AccessHandlePoolVFS';
import { SQLITE_FULL, SQLITE_IOERR, SQLITE_OPEN_MAIN_DB } from 'wa-sqlite/sqlite-constants';

import { serve } from '../browser-files/remote-calls';
import { LIVE_COPY_CHANNEL, liveCopyOf } from './live-copy';

/** `around` gets a function that runs the original, then the file layer and the call's own arguments. */
function wrap(name, around) {
  const original = AccessHandlePoolVFS.prototype[name];
  if (!original) throw new Error(`pool-vfs.js found no ${name} to wrap.`);
  AccessHandlePoolVFS.prototype[name] = function (...args) {
    return around(() => original.apply(this, args), this, ...args);
  };
}

// The original lets the browser's exception fly through SQLite, which leaves the open database in a broken state.
for (const name of ['jWrite', 'jTruncate', 'jSync']) {
  wrap(name, (proceed) => {
    try {
      return proceed();
    } catch (error) {
      return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  });
}

let main;

const { noteWrite, steps } = liveCopyOf({
  read: (into, at) => main.vfs.jRead(main.fileId, into, at),
  size() {
    const size = new DataView(new ArrayBuffer(8));
    main.vfs.jFileSize(main.fileId, size);
    return Number(size.getBigInt64(0, true));
  },
});

wrap('jOpen', (proceed, vfs, _name, fileId, flags) => {
  if (flags & SQLITE_OPEN_MAIN_DB) main = { vfs, fileId };
  return proceed();
});
wrap('jWrite', (proceed, _vfs, fileId, bytes, at) => {
  if (fileId === main.fileId) noteWrite(at, bytes.byteLength);
  return proceed();
});
serve(new BroadcastChannel(LIVE_COPY_CHANNEL), steps);

export { AccessHandlePoolVFS };
