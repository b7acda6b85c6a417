// Images in their own proportions, which open the zooming viewer on a tap.
import type { MediaId } from '@aqb/domain';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useMediaUri } from '../../hooks/use-media-uri';
import { PALETTES, radius, TOUCH_TARGET } from '../../theme';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Tappable } from '../kit/tappable';
import { ImageViewer } from './image-viewer';
import { useImageSize } from './use-image-size';

export const IMAGE_MISSING = 'Image not available';
export const remoteImageLabel = (url: string): string => `Load image from ${url.split('/')[2]}`;

interface PictureProps {
  label?: string;
  maxHeight?: number;
  /** Turn it off inside another control. */
  zoomable?: boolean;
}

/** `uri` is undefined while it is being looked up, and null when there is no such file. */
function Picture({ uri, ...props }: PictureProps & { uri: string | null | undefined }) {
  if (uri === null) return <Badge icon="image" label={IMAGE_MISSING} />;
  return uri ? <SizedPicture uri={uri} {...props} /> : <View style={styles.target} />;
}

function SizedPicture({
  uri,
  label = 'Image',
  maxHeight = 320,
  zoomable = true,
}: PictureProps & { uri: string }) {
  const size = useImageSize(uri);
  const [zoomed, setZoomed] = useState(false);
  if (!size) return <Picture uri={size} />;

  const aspectRatio = size.width / size.height;
  const frame = { width: Math.min(size.width, maxHeight * aspectRatio), maxWidth: '100%' } as const;
  const image = (
    <Image source={{ uri }} alt={label} aria-label={label} style={[styles.image, { aspectRatio }]} />
  );
  if (!zoomable) return <View style={frame}>{image}</View>;
  return (
    <>
      <Tappable aria-label={`Zoom: ${label}`} onPress={() => setZoomed(true)} style={[styles.target, frame]}>
        {image}
      </Tappable>
      {zoomed && <ImageViewer uri={uri} label={label} onClose={() => setZoomed(false)} />}
    </>
  );
}

export function StoredImage({ id, ...props }: PictureProps & { id: MediaId }) {
  return <Picture uri={useMediaUri(id)} {...props} />;
}

/** Loading it tells its host who is looking, so it waits for a tap. */
export function RemoteImage({ url, ...props }: PictureProps & { url: string }) {
  const [requested, setRequested] = useState<string>();
  if (requested === url) return <Picture uri={url} {...props} />;
  return (
    <Button icon="image" variant="tinted" label={remoteImageLabel(url)} onPress={() => setRequested(url)} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  // Transparent diagrams are drawn for white paper.
  image: { width: '100%', borderRadius: radius.small, backgroundColor: PALETTES.light.card },
});
