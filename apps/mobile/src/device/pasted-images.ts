// Pictures that are pasted or dropped on a view. A phone's fields take only text, so there are none here.
import type { View } from 'react-native';

import type { ImageFile } from './image-picker';

/** `page` takes the drops that no view took. Returns a function that stops listening. */
export const listenForImages =
  (_view: View | 'page', _onImages: (images: ImageFile[]) => void): (() => void) =>
  () =>
    undefined;
