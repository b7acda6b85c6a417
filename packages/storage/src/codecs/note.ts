// Notes as they are stored. Whatever is damaged or of a newer format reads as null, and is never saved over.
import { noteBodySchema, paperElementSchema, snapshotSchema } from '@aqb/domain';

const decoderOf =
  <Value>(schema: { parse(input: unknown): Value }) =>
  (stored: string): Value | null => {
    try {
      return schema.parse(JSON.parse(stored));
    } catch {
      return null;
    }
  };

export const encodeBody = (markdown: string): string => JSON.stringify({ v: 1, markdown });
export const decodeBody = decoderOf(noteBodySchema.transform(({ markdown }) => markdown));
export const decodeSnapshot = decoderOf(snapshotSchema);
export const decodeElement = decoderOf(paperElementSchema);
