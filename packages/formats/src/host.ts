// What a reader needs from the phone, the browser or the server, such as a PDF engine or SQLite.

/** Each service is optional: a reader that lacks its own refuses the file and says so. */
export type HostServices = Record<never, never>;
