// One band of a page's ink on screen.
import type { Stroke } from '@aqb/domain';
import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { PictureView } from '../../device/picture-view';
import { usePalette } from '../../theme';
import { InkPainter, type BandFrame } from './ink-painter';

interface InkBandProps extends BandFrame {
  strokes: readonly Stroke[];
  live: Stroke | undefined;
}

export function InkBand({ top, width, height, whiteAreas, strokes, live }: InkBandProps) {
  const colors = usePalette();
  const painter = useRef<InkPainter>(undefined);
  const unreleased = useRef<SkPicture[]>([]);
  const [picture, setPicture] = useState<SkPicture>();

  useLayoutEffect(() => {
    const started = new InkPainter({ top, width, height, whiteAreas }, colors, (next) => {
      unreleased.current.push(next);
      setPicture(next);
    });
    painter.current = started;
    return () => started.dispose();
  }, [top, width, height, whiteAreas, colors]);
  useLayoutEffect(
    () => painter.current?.update(strokes, live),
    [strokes, live, top, width, height, whiteAreas, colors],
  );

  // The view lets go of a picture only once it has been handed a later one.
  useEffect(() => {
    if (picture) release(unreleased.current.splice(0, unreleased.current.indexOf(picture)));
  }, [picture]);
  useEffect(() => () => release(unreleased.current.splice(0)), []);

  if (!picture) return null;
  return <PictureView picture={picture} style={{ position: 'absolute', top, width, height }} />;
}

const release = (pictures: SkPicture[]) => pictures.forEach((picture) => picture.dispose());
