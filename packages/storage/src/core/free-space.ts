// Whether the device has room for a job's files.
import { Refusal } from '@aqb/domain';

import { NO_SPACE_MESSAGE } from './failures';
import type { Host } from './host';

/** Left free, so that a job never takes the room that the learner's next answer needs. */
const SPARE_BYTES = 20 * 1024 * 1024;

export const hasRoomFor = async (host: Host, bytes: number): Promise<boolean> =>
  bytes + SPARE_BYTES <= (await host.files.freeBytes());

export async function requireRoomFor(host: Host, bytes: number): Promise<void> {
  if (!(await hasRoomFor(host, bytes))) throw new Refusal(NO_SPACE_MESSAGE);
}
