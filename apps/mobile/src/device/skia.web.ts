// Readies Skia before the first drawing, by fetching its WebAssembly from our own server.
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export async function prepareSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
