// The pictures of one file. Each gets a safe name at once, and is unpacked or drawn only when it is asked for.
import type { HostServices, PictureRecipe } from '../host';
import type { MediaFiles } from '../reader';
import { extensionOf } from '../text';

type Load = () => Promise<Uint8Array | undefined>;

export interface PictureSource {
  /** What the file calls it. Only its extension reaches the name that is given out. */
  name: string;
  read: Load;
}

export type PictureEdits = Omit<PictureRecipe, 'layers' | 'type'>;

const STORED_AS: Record<string, string | undefined> = {
  jpg: 'jpg',
  jpeg: 'jpg',
  jfif: 'jpg',
  png: 'png',
  gif: 'gif',
  webp: 'webp',
};
const REDRAWN = ['svg', 'bmp', 'avif', 'ico'];

export class PictureList implements MediaFiles {
  private readonly loaders = new Map<string, Load>();
  private readonly namesByKey = new Map<string, string>();

  constructor(private readonly host: HostServices) {}

  get names(): string[] {
    return [...this.loaders.keys()];
  }

  read = async (name: string): Promise<Uint8Array | undefined> => this.loaders.get(name)?.();

  /** The same key gives the same name. */
  addDrawn(key: string, extension: string, load: Load): string {
    const name = this.namesByKey.get(key) ?? `picture${this.loaders.size + 1}.${extension}`;
    this.namesByKey.set(key, name);
    this.loaders.set(name, load);
    return name;
  }

  /** One picture of one or more layers. It has no name if its kind cannot be shown or drawn here. */
  add(layers: [PictureSource, ...PictureSource[]], edits: PictureEdits = {}): string | undefined {
    const extensions = layers.map(({ name }) => extensionOf(name));
    if (!extensions.every((extension) => Object.hasOwn(STORED_AS, extension) || REDRAWN.includes(extension)))
      return undefined;
    const key = JSON.stringify([layers.map(({ name }) => name), edits]);
    const storedAs = STORED_AS[extensions[0] ?? ''];
    const isEdited = layers.length > 1 || Object.values(edits).some(Boolean);
    if (storedAs && !isEdited) return this.addDrawn(key, storedAs, layers[0].read);

    const { drawPicture } = this.host;
    if (!drawPicture) return undefined;
    const type = storedAs === 'jpg' ? 'jpg' : 'png';
    return this.addDrawn(key, type, async () => {
      const files = await Promise.all(layers.map(({ read }) => read()));
      if (!files.every((file) => file !== undefined)) return undefined;
      return (await drawPicture({ ...edits, layers: files, type }))?.bytes;
    });
  }
}
