// An image's size in pixels: undefined while it loads, and null when it cannot be loaded.
import { useEffect, useState } from 'react';
import { Image, type ImageSize } from 'react-native';

export function useImageSize(uri: string): ImageSize | null | undefined {
  const [measured, setMeasured] = useState<{ uri: string; size: ImageSize | null }>();
  useEffect(() => {
    let wanted = true;
    const settle = (size: ImageSize | null) => wanted && setMeasured({ uri, size });
    Image.getSize(
      uri,
      (width, height) => settle({ width, height }),
      () => settle(null),
    );
    return () => void (wanted = false);
  }, [uri]);
  return measured?.uri === uri ? measured.size : undefined;
}
