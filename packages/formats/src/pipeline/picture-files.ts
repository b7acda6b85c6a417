// Picture files that come beside a sheet or text, found by whatever the questions call them.
import type { MediaExtension } from '@aqb/domain';

import type { HostServices } from '../host';

export const isPictureName = (name: string): boolean =>
  /\.(png|jpe?g|jfif|gif|webp|svg|bmp|tiff?|hei[cf]|avif)$/i.test(name);

const SIGNATURES: [MediaExtension, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpg', /^\xff\xd8\xff/],
  ['gif', /^GIF8/],
  ['webp', /^RIFF[^]{4}WEBP/],
];

/** By the bytes, since names often lie. Undefined for a kind of picture that the app cannot show. */
export function pictureExtensionOf(bytes: Uint8Array): MediaExtension | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}

/** Draws an SVG or a BMP anew, as a PNG. */
export const showable = async (bytes: Uint8Array, host: HostServices): Promise<Uint8Array | undefined> =>
  pictureExtensionOf(bytes) ? bytes : (await host.drawPicture?.({ layers: [bytes], type: 'png' }))?.bytes;

export type ReadBytes = () => Promise<Uint8Array | undefined>;

function stepsOf(path: string): string[] {
  const steps: string[] = [];
  for (const step of path.normalize().toLowerCase().split(/[\\/]/)) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  }
  return steps;
}

export class PictureFiles {
  private readonly byPath = new Map<string, ReadBytes>();
  /** Null where two pictures share the name, since the wrong figure is worse than none. */
  private readonly byName = new Map<string, ReadBytes | null>();

  get count(): number {
    return this.byPath.size;
  }

  add(path: string, read: ReadBytes): void {
    const steps = stepsOf(path);
    const fileName = steps.at(-1) ?? '';
    this.byPath.set(steps.join('/'), read);
    for (const name of [fileName, fileName.replace(/\.\w+$/, '')])
      this.byName.set(name, this.byName.has(name) ? null : read);
  }

  /** Looks beside the file that names it, then from the top, then anywhere. */
  find(name: string, namedIn: string): ReadBytes | undefined {
    const steps = stepsOf(name);
    return (
      this.byPath.get(stepsOf(`${namedIn}/../${name}`).join('/')) ??
      this.byPath.get(steps.join('/')) ??
      this.byName.get(steps.at(-1) ?? '') ??
      undefined
    );
  }
}
