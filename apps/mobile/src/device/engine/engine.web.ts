// Reads PDFs and draws pictures in the app's own page, with code that is loaded on first use.
import type { HostServices } from '@aqb/formats';
import { Asset } from 'expo-asset';

import engineZip from '../../../assets/generated/pdf-engine.zip';

async function loadZip(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(engineZip).uri);
  return new Uint8Array(await response.arrayBuffer());
}

const loadEngine = async () => (await import('./browser-engine')).browserEngine(loadZip);

export const deviceEngine: Required<HostServices> = {
  openPdf: async (bytes) => (await loadEngine()).openPdf(bytes),
  drawPicture: async (recipe) => (await loadEngine()).drawPicture(recipe),
};

export const EngineView = () => null;
