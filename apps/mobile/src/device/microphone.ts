// What a platform's voice recorder has to offer.
import type { MediaExtension } from '@aqb/domain';

export interface Microphone {
  /** Of a format that plays up to wherever it is cut. */
  extension: MediaExtension;
  seconds(): number;
  /** False once the system has taken the microphone away, as for a call. */
  isLive(): boolean;
  /** The bytes that have been recorded since the last call. */
  takeSound(): Promise<Uint8Array>;
  /** Resolves to the last bytes. */
  stop(): Promise<Uint8Array>;
}
