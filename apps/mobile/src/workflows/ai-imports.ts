// Material for an AI import. It is counted, or refused, before anything is sent.
import { loadFormats } from './formats';

export interface Material {
  name: string;
  bytes: Uint8Array;
  pages: number;
}

export async function materialOf(file: Omit<Material, 'pages'>): Promise<Material> {
  const { countPages } = await loadFormats();
  return { ...file, pages: await countPages(file) };
}
