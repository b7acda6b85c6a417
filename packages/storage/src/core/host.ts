// What storage needs from the device that it runs on.
export type SqlValue = string | number | null;

/** One open SQLite database. Storage never has two calls on it under way at once. */
export interface SqlConnection {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(statement: string, params: SqlValue[]): Promise<number>;
  all<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The app's own folder. Paths are relative to it, because iOS moves it on every update. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Creates missing folders. The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Does nothing when the file is missing. */
  remove(path: string): Promise<void>;
}

export interface Host {
  /** Milliseconds since 1970. */
  now(): number;
  /** The learner's calendar date at a moment, as `2027-01-31`. */
  localDay(time: number): string;
  newUuid(): string;
  /** Lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
  files: FileStore;
}
