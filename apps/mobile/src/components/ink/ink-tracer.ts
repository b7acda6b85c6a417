// Follows a finger, pen or mouse over a page, and turns its path into a stroke or an erasure.
import { distanceBetween, flatPoints, strokesErased, type Brush, type Point, type Stroke } from '@aqb/domain';
import { Gesture } from 'react-native-gesture-handler';

export type InkTool = Brush | 'eraser';

export interface InkHandlers {
  onDraw?: (stroke: Stroke) => void;
  /** Once for each sweep of the eraser, with the very objects that were passed as `strokes`. */
  onErase?: (strokes: Stroke[]) => void;
  /** Two fingers begin to scroll. The result is told how far they have come, in screen points. */
  onScrollStart?: () => (distance: number) => void;
}

export interface TracedPage extends InkHandlers {
  strokes: readonly Stroke[];
  tool: InkTool | undefined;
  /** Screen points to a page unit. */
  scale: number;
}

/** What the finger has done so far, which is shown but not yet handed over. */
export interface Trace {
  live?: Stroke;
  erased?: ReadonlySet<Stroke>;
}

interface Touch {
  x: number;
  y: number;
  translationY: number;
  numberOfPointers: number;
}

/** In page units. Smaller steps are the hand's tremor. */
const SHORTEST_STEP = 1.5;

export class InkTracer {
  private page: TracedPage | undefined;
  private trace: Trace = {};
  private last: Point | undefined;
  private scroll: ((touch: Touch) => void) | undefined;

  constructor(private readonly show: (trace: Trace) => void) {}

  follow(page: TracedPage): void {
    this.page = page;
  }

  /** It takes the touch at the first movement, before a scroll view can. */
  gesture(enabled: boolean) {
    return Gesture.Pan()
      .withTestId('ink')
      .enabled(enabled)
      .runOnJS(true)
      .minDistance(0)
      .averageTouches(true)
      .onBegin(this.move)
      .onUpdate(this.move)
      .onFinalize(this.finish);
  }

  private readonly move = (touch: Touch) => {
    // A second finger gives the stroke up, and scrolls until both have lifted.
    if (touch.numberOfPointers > 1 && !this.scroll) {
      this.reset();
      const follow = this.page?.onScrollStart?.();
      this.scroll = ({ translationY }) => follow?.(touch.translationY - translationY);
    }
    if (this.scroll) this.scroll(touch);
    else this.reach(touch);
  };

  private readonly finish = () => {
    const { live, erased } = this.trace;
    if (live) this.page?.onDraw?.(live);
    if (erased) this.page?.onErase?.([...erased]);
    this.reset();
  };

  private reach({ x, y }: Touch): void {
    if (!this.page?.tool) return;
    const { tool, scale, strokes } = this.page;
    const point: Point = [x / scale, y / scale];
    const from = this.last;
    if (from && distanceBetween(from, point) < SHORTEST_STEP) return;
    this.last = point;
    if (tool === 'eraser') {
      const touched = strokesErased(strokes, from ?? point, point);
      if (touched.length > 0) this.set({ erased: new Set([...(this.trace.erased ?? []), ...touched]) });
    } else {
      this.set({ live: { ...tool, points: [...(this.trace.live?.points ?? []), ...flatPoints([point])] } });
    }
  }

  private reset(): void {
    this.last = undefined;
    this.scroll = undefined;
    this.set({});
  }

  private set(trace: Trace): void {
    this.trace = trace;
    this.show(trace);
  }
}
