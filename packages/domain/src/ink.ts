// Handwriting, as answers and paper notes store it.
import { z } from 'zod';

/** Ink is laid out on a page this many units wide, whatever the screen. */
export const PAGE_WIDTH = 1000;

export const strokeSchema = z.object({
  tool: z.enum(['pen', 'highlighter']),
  /** A colour's name; the theme gives it a shade. */
  color: z.string(),
  width: z.number().positive(),
  /** x, y, x, y… in page units. */
  points: z.array(z.number()),
});
export type Stroke = z.infer<typeof strokeSchema>;

export type Brush = Omit<Stroke, 'points'>;

export const INK_COLORS = ['black', 'blue', 'red', 'green', 'orange'] as const;

export type Point = readonly [x: number, y: number];

export const pointsOf = (flat: readonly number[]): Point[] =>
  Array.from({ length: flat.length >> 1 }, (_, index) => [flat[2 * index] ?? 0, flat[2 * index + 1] ?? 0]);

/** A tenth of a unit is finer than any screen, and keeps a stroke small. */
export const flatPoints = (points: readonly Point[]): number[] =>
  points.flat().map((value) => Math.round(value * 10) / 10);

export const distanceBetween = ([x1, y1]: Point, [x2, y2]: Point): number => Math.hypot(x2 - x1, y2 - y1);

/** From a point to the nearest part of the line that joins `path`. */
export function distanceToPath([x, y]: Point, path: readonly Point[]): number {
  let nearest = Infinity;
  path.forEach(([x2, y2], index) => {
    const [x1, y1] = path[index - 1] ?? [x2, y2];
    const [dx, dy] = [x2 - x1, y2 - y1];
    const along = Math.max(0, Math.min(1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy) || 0));
    nearest = Math.min(nearest, (x1 + along * dx - x) ** 2 + (y1 + along * dy - y) ** 2);
  });
  return Math.sqrt(nearest);
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boundsOfPoints(points: readonly Point[], margin = 0): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

const knownBounds = new WeakMap<Stroke, Bounds>();

/** All that a stroke paints. Strokes never change, so each is measured once. */
export function boundsOfStroke(stroke: Stroke): Bounds {
  const known = knownBounds.get(stroke);
  if (known) return known;
  const bounds = boundsOfPoints(pointsOf(stroke.points), stroke.width / 2);
  knownBounds.set(stroke, bounds);
  return bounds;
}

export const boundsOverlap = (one: Bounds, other: Bounds): boolean =>
  one.left <= other.right && other.left <= one.right && one.top <= other.bottom && other.top <= one.bottom;

const ERASER_RADIUS = 14;

/** The strokes that an eraser touches on its way from one point to the next, however fast it moved. */
export function strokesErased<Drawn extends Stroke>(
  strokes: readonly Drawn[],
  from: Point,
  to: Point,
): Drawn[] {
  const steps = Math.max(1, Math.ceil(distanceBetween(from, to) / ERASER_RADIUS));
  const sweep = Array.from({ length: steps + 1 }, (_, step) => pointBetween(from, to, step / steps));
  const reach = boundsOfPoints(sweep, ERASER_RADIUS);
  return strokes.filter((stroke) => {
    if (!boundsOverlap(boundsOfStroke(stroke), reach)) return false;
    const path = pointsOf(stroke.points);
    return sweep.some((point) => distanceToPath(point, path) <= ERASER_RADIUS + stroke.width / 2);
  });
}

export const pointBetween = ([x1, y1]: Point, [x2, y2]: Point, share: number): Point => [
  x1 + (x2 - x1) * share,
  y1 + (y2 - y1) * share,
];
