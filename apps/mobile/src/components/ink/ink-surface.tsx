// Takes a canvas's touches, and draws the bands of it that are near the screen.
import { PAGE_WIDTH, type Bounds, type Stroke } from '@aqb/domain';
import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePalette } from '../../theme';
import { InkBand } from './ink-band';
import { InkTracer, type InkHandlers, type InkTool, type Trace } from './ink-tracer';

/** A page is drawn in bands of this many units, since one surface cannot be as long as a page may grow. */
const BAND_HEIGHT = 1000;

export interface InkProps extends InkHandlers {
  /** Keep each stroke the same object between renders: only those that differ are painted again. */
  strokes: readonly Stroke[];
  /** In page units. */
  height: number;
  /** Without one it is read-only, and touches go to whatever lies under or around it. */
  tool?: InkTool;
  /** The part of a long page that is near the screen, in page units. Only that part is drawn. */
  near?: { top: number; bottom: number };
  /** Where the ink lies on white even in the dark, as on an image, and so keeps its light shades. */
  whiteAreas?: readonly Bounds[];
}

export function InkSurface({
  strokes,
  height,
  tool,
  near,
  whiteAreas = [],
  width,
  ...handlers
}: InkProps & { width: number }) {
  const [{ live, erased }, setTrace] = useState<Trace>({});
  const [tracer] = useState(() => new InkTracer(setTrace));
  const scale = width / PAGE_WIDTH;
  const canDraw = tool !== undefined;

  useLayoutEffect(() => tracer.follow({ ...handlers, strokes, tool, scale }));
  const gesture = useMemo(() => tracer.gesture(canDraw), [tracer, canDraw]);
  const shown = useMemo(
    () => (erased ? strokes.filter((each) => !erased.has(each)) : strokes),
    [strokes, erased],
  );

  // By value, since new areas have the whole page painted again.
  const whiteKey = JSON.stringify(usePalette().scheme === 'dark' ? whiteAreas : []);
  const white = useMemo(() => JSON.parse(whiteKey) as Bounds[], [whiteKey]);

  const bands = Array.from({ length: Math.ceil(height / BAND_HEIGHT) }, (_, index) => index * BAND_HEIGHT)
    .filter((top) => !near || (top < near.bottom && top + BAND_HEIGHT > near.top))
    .map((top) => ({
      top: Math.round(top * scale),
      bottom: Math.round(Math.min(top + BAND_HEIGHT, height) * scale),
    }))
    .filter(({ top, bottom }) => bottom > top);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, canDraw ? styles.touchable : styles.untouchable]}
      >
        {bands.map(({ top, bottom }) => (
          <InkBand
            key={top}
            top={top}
            width={width}
            height={bottom - top}
            strokes={shown}
            live={live}
            whiteAreas={white}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchable: { pointerEvents: 'box-only' },
  untouchable: { pointerEvents: 'none' },
});
