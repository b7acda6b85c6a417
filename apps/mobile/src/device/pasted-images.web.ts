// Pictures that are pasted or dropped on a view in a browser.
import type { View } from 'react-native';

import type { ImageFile } from './image-picker';

export function listenForImages(view: View | 'page', onImages: (images: ImageFile[]) => void): () => void {
  function take(event: Event, data: DataTransfer | null) {
    const files = [...(data?.files ?? [])].filter(({ type }) => type.startsWith('image/'));
    if (files.length === 0 || event.defaultPrevented) return;
    event.preventDefault();
    onImages(files.map((file) => ({ uri: URL.createObjectURL(file), mimeType: file.type })));
  }
  function onPaste(event: ClipboardEvent) {
    const data = event.clipboardData;
    // Word and Excel put a picture of the copied text beside the text itself.
    const isText = data?.types.includes('text/html') && data.getData('text/plain').trim() !== '';
    if (!isText) take(event, data);
  }

  const element = view === 'page' ? document.body : (view as unknown as HTMLElement);
  const listening = new AbortController();
  const { signal } = listening;
  if (view !== 'page') element.addEventListener('paste', onPaste, { signal });
  element.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  return () => listening.abort();
}
