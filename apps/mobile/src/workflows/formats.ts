// The file readers and writers are large, so they load on first use.
export const loadFormats = () => import('@aqb/formats');

export type Formats = Awaited<ReturnType<typeof loadFormats>>;
