// Handwriting to look at or to draw on, for answers and paper notes. It fills its parent's width.
import { PAGE_WIDTH, type Stroke } from '@aqb/domain';
import { useEffect, useLayoutEffect, useMemo, useState, type ComponentType } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { prepareSkia } from '../../device/skia';
import { useInView } from '../../hooks/use-in-view';
import { Failed } from '../states';
import type { InkBandProps } from './ink-band';
import { InkTracer, type InkHandlers, type InkTool, type Trace } from './ink-tracer';

/** A page is drawn in bands of this many units, since one surface cannot be as long as a page may grow. */
export const BAND_HEIGHT = 1000;

interface InkCanvasProps extends InkHandlers {
  /** Read out with the number of strokes. */
  label: string;
  /** Keep each stroke the same object between renders: only those that differ are painted again. */
  strokes: readonly Stroke[];
  /** In page units. */
  height: number;
  /** Without one it is read-only, and touches go to whatever lies under or around it. */
  tool?: InkTool;
  /** The part of a long page that is near the screen, in page units. Only that part is drawn. */
  near?: { top: number; bottom: number };
  style?: StyleProp<ViewStyle>;
}

interface Renderer {
  Band?: ComponentType<InkBandProps>;
  error?: unknown;
}

let loaded: Renderer | undefined;

function useRenderer(): Renderer {
  const [renderer, setRenderer] = useState(loaded);
  useEffect(() => {
    if (renderer) return;
    prepareSkia()
      .then(() => import('./ink-band'))
      .then(({ InkBand }) => setRenderer((loaded = { Band: InkBand })))
      .catch((error: unknown) => setRenderer({ error }));
  }, [renderer]);
  return renderer ?? {};
}

export function InkCanvas({ label, strokes, height, tool, near, style, ...handlers }: InkCanvasProps) {
  const { Band, error } = useRenderer();
  const inView = useInView();
  const [width, setWidth] = useState(0);
  const [{ live, erased }, setTrace] = useState<Trace>({});
  const [tracer] = useState(() => new InkTracer(setTrace));
  const scale = width / PAGE_WIDTH;
  const canDraw = tool !== undefined && Band !== undefined && width > 0;

  useLayoutEffect(() => tracer.follow({ ...handlers, strokes, tool, scale }));
  const gesture = useMemo(() => tracer.gesture(canDraw), [tracer, canDraw]);
  const shown = useMemo(
    () => (erased ? strokes.filter((each) => !erased.has(each)) : strokes),
    [strokes, erased],
  );

  const bands = Array.from({ length: Math.ceil(height / BAND_HEIGHT) }, (_, index) => index * BAND_HEIGHT)
    .filter((top) => !near || (top < near.bottom && top + BAND_HEIGHT > near.top))
    .map((top) => [top, Math.min(top + BAND_HEIGHT, height)].map((edge) => Math.round(edge * scale)));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible={!error}
        role={error ? undefined : 'img'}
        aria-label={`${label}, ${strokes.length === 1 ? '1 stroke' : `${strokes.length} strokes`}`}
        aria-busy={!Band && !error}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))}
        style={[styles.page, { aspectRatio: PAGE_WIDTH / height }, !tool && styles.untouchable, style]}
      >
        {!!error && <Failed title="Handwriting could not be loaded" error={error} />}
        {Band && inView && (
          <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
            {bands.map(
              ([top = 0, bottom = 0]) =>
                bottom > top && (
                  <Band key={top} top={top} width={width} height={bottom - top} strokes={shown} live={live} />
                ),
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
});
