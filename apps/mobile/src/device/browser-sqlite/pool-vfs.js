// expo-sqlite's file layer for browsers, made to report a full disk. metro.config.js puts it in the original's place.
// The original lets the browser's exception fly through SQLite, which leaves the open database in a broken state.
import { AccessHandlePoolVFS } from 'wa-sqlite/AccessHandlePoolVFS';
import { SQLITE_FULL, SQLITE_IOERR } from 'wa-sqlite/sqlite-constants';

for (const name of ['jWrite', 'jTruncate', 'jSync']) {
  const original = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...args) {
    try {
      return original.apply(this, args);
    } catch (error) {
      return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
