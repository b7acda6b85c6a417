// The database and its copies, as files in the app's document folder.
import { databasesAsFiles } from '@aqb/storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { deviceFiles, documentFolderUri } from './files';
import { connectionTo } from './sqlite-connection';

export const deviceDatabases = databasesAsFiles({
  files: deviceFiles,
  // A cached connection would go on reading a file that has since been moved or replaced.
  connect: async (path) =>
    connectionTo(await openDatabaseAsync(path, { useNewConnection: true }, documentFolderUri())),
  absolutePath: (path) => decodeURIComponent(documentFolderUri()).replace(/^file:\/\//, '') + path,
});
