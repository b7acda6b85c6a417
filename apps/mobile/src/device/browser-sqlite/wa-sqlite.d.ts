// What we use of the SQLite build inside expo-sqlite, which metro.config.js offers as `wa-sqlite/`.
declare module 'wa-sqlite/wa-sqlite' {
  export default function loadModule(options: { locateFile: () => string }): Promise<object>;
}

declare module 'wa-sqlite/FacadeVFS' {
  export class FacadeVFS {
    constructor(name: string, module: object);
  }
}

declare module 'wa-sqlite/sqlite-api' {
  export const SQLITE_OK: number, SQLITE_ROW: number, SQLITE_FULL: number, SQLITE_IOERR_SHORT_READ: number;
  export function Factory(module: object): {
    vfs_register(vfs: object, makeDefault: boolean): void;
    open_v2(name: string): Promise<number>;
    statements(database: number, text: string): AsyncIterable<number>;
    bind_collection(statement: number, values: unknown[]): void;
    step(statement: number): Promise<number>;
    column_names(statement: number): string[];
    row(statement: number): unknown[];
    changes(database: number): number;
  };
}
