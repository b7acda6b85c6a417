// A phone has no other thread for JavaScript, so the zip writer compresses by itself.
import type { Host } from '@aqb/storage';

export const deflateAside: Host['deflate'] = undefined;
