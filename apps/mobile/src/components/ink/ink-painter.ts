// Keeps one band of a page as a bitmap, so that a new stroke costs the same however many are under it.
import {
  boundsOfPoints,
  boundsOfStroke,
  boundsOverlap,
  PAGE_WIDTH,
  pointBetween,
  pointsOf,
  type Bounds,
  type Point,
  type Stroke,
} from '@aqb/domain';
import {
  BlendMode,
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import { PALETTES, type Palette } from '../../theme';
import { inkShade } from './ink-colors';

/** In screen points, from the top of the page. */
export interface BandFrame {
  top: number;
  width: number;
  height: number;
  /** In page units. Ink keeps its light theme's shades there. */
  whiteAreas: readonly Bounds[];
}

/** Strokes waiting to be painted. With `area`, they replace what is there and touch nothing outside it. */
interface Job {
  strokes: Stroke[];
  done: number;
  area?: Bounds;
}

const HIGHLIGHTER_OPACITY = 0.35;
/** A full page is painted over several turns, so that opening it never freezes the app. */
const TURN_MS = 30;
/** Smoothing tints the pixels just outside a stroke. In page units. */
const FRINGE = 4;

function paintStroke(canvas: SkCanvas, { tool, color, width, points }: Stroke, colors: Palette): void {
  const path = pointsOf(points);
  const [first] = path;
  if (!first) return;
  const builder = Skia.PathBuilder.Make().moveTo(...first);
  path.forEach((point, index) =>
    builder.quadTo(...point, ...pointBetween(point, path[index + 1] ?? point, 0.5)),
  );
  const curve = builder.detach();

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(inkShade(colors, color, tool)));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (tool === 'highlighter') {
    paint.setAlphaf(HIGHLIGHTER_OPACITY);
    // It goes in a layer under the pen, whichever came first.
    paint.setBlendMode(BlendMode.DstOver);
  }
  canvas.drawPath(curve, paint);
  // A browser's garbage collector does not see Skia's memory.
  for (const used of [builder, curve, paint]) used.dispose();
}

const rectOf = ({ left: x, top: y, right, bottom }: Bounds) => ({
  x,
  y,
  width: right - x,
  height: bottom - y,
});

function areaOfDifference(before: readonly Stroke[], after: readonly Stroke[]): Bounds | undefined {
  const [old, current] = [new Set(before), new Set(after)];
  const differing = [
    ...before.filter((each) => !current.has(each)),
    ...after.filter((each) => !old.has(each)),
  ];
  const corners = differing.map(boundsOfStroke).flatMap(({ left, top, right, bottom }): Point[] => [
    [left, top],
    [right, bottom],
  ]);
  return differing.length > 0 ? boundsOfPoints(corners, FRINGE) : undefined;
}

export class InkPainter {
  private readonly density = PixelRatio.get();
  private readonly scale: number;
  private readonly bounds: Bounds;
  private readonly surface: SkSurface;
  private readonly canvas: SkCanvas;
  private readonly jobs: Job[] = [];
  private strokes: Stroke[] = [];
  private live: Stroke | undefined;
  private bitmap: SkImage | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** `show` is given each new picture of the band, and disposes of it. */
  constructor(
    private readonly frame: BandFrame,
    private readonly colors: Palette,
    private readonly show: (picture: SkPicture) => void,
  ) {
    const { top, width, height } = frame;
    this.scale = width / PAGE_WIDTH;
    this.bounds = { left: 0, right: PAGE_WIDTH, top: top / this.scale, bottom: (top + height) / this.scale };
    const surface = Skia.Surface.Make(Math.ceil(width * this.density), Math.ceil(height * this.density));
    if (!surface) throw new Error('There is not enough memory to draw.');
    this.surface = surface;
    this.canvas = surface.getCanvas();
    this.canvas.clear(Skia.Color('transparent'));
    this.canvas.scale(this.density, this.density);
    this.enterPage(this.canvas);
  }

  /** `live` is the stroke that is still being drawn. */
  update(pageStrokes: readonly Stroke[], live: Stroke | undefined): void {
    const before = this.strokes;
    const strokes = pageStrokes.filter((stroke) => boundsOverlap(boundsOfStroke(stroke), this.bounds));
    if (before.some((stroke, index) => stroke !== strokes[index])) {
      const area = areaOfDifference(before, strokes) ?? this.bounds;
      this.jobs.push({
        area,
        done: 0,
        strokes: strokes.filter((each) => boundsOverlap(boundsOfStroke(each), area)),
      });
    } else if (strokes.length > before.length) {
      this.jobs.push({ done: 0, strokes: strokes.slice(before.length) });
    }
    const wasLive = this.live;
    this.strokes = strokes;
    this.live = live && boundsOverlap(boundsOfStroke(live), this.bounds) ? live : undefined;
    if (this.jobs.length > 0) this.work();
    else if (this.live !== wasLive) this.present();
  }

  dispose(): void {
    clearTimeout(this.timer);
    this.bitmap?.dispose();
    this.surface.dispose();
  }

  private enterPage(canvas: SkCanvas): void {
    canvas.translate(0, -this.frame.top);
    canvas.scale(this.scale, this.scale);
  }

  private paint(canvas: SkCanvas, stroke: Stroke): void {
    canvas.save();
    for (const area of this.frame.whiteAreas) {
      if (!boundsOverlap(area, boundsOfStroke(stroke))) continue;
      canvas.save();
      canvas.clipRect(rectOf(area), ClipOp.Intersect, false);
      paintStroke(canvas, stroke, PALETTES.light);
      canvas.restore();
      canvas.clipRect(rectOf(area), ClipOp.Difference, false);
    }
    paintStroke(canvas, stroke, this.colors);
    canvas.restore();
  }

  private work(): void {
    clearTimeout(this.timer);
    const deadline = performance.now() + TURN_MS;
    while (this.jobs[0] && this.advance(this.jobs[0], deadline)) this.jobs.shift();
    if (this.jobs.length > 0) this.timer = setTimeout(() => this.work());
    this.bitmap?.dispose();
    this.bitmap = this.surface.makeImageSnapshot();
    this.present();
  }

  /** Whether the job is finished. */
  private advance(job: Job, deadline: number): boolean {
    const { canvas } = this;
    canvas.save();
    if (job.area) {
      canvas.clipRect(rectOf(job.area), ClipOp.Intersect, false);
      if (job.done === 0) canvas.clear(Skia.Color('transparent'));
    }
    for (const stroke of job.strokes.slice(job.done)) {
      this.paint(canvas, stroke);
      job.done++;
      if (performance.now() > deadline) break;
    }
    canvas.restore();
    return job.done === job.strokes.length;
  }

  private present(): void {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.save();
    canvas.scale(1 / this.density, 1 / this.density);
    if (this.bitmap) canvas.drawImage(this.bitmap, 0, 0);
    canvas.restore();
    this.enterPage(canvas);
    if (this.live) this.paint(canvas, this.live);
    this.show(recorder.finishRecordingAsPicture());
    recorder.dispose();
  }
}
