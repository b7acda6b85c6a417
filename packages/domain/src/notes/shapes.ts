// Turns a stroke into the line, rectangle, ellipse or triangle that it was meant to be.
import {
  boundsOfPoints,
  distanceBetween,
  distanceToPath,
  flatPoints,
  type Point,
  pointBetween,
  pointsOf,
} from '../ink';

export interface Shape {
  kind: 'line' | 'rectangle' | 'ellipse' | 'triangle';
  /** As in a stroke. Corners come twice, which keeps them sharp where ink is smoothed. */
  points: number[];
}

interface Candidate {
  kind: Shape['kind'];
  outline: Point[];
}

/** Across its diagonal, in page units. Anything smaller is taken for a letter, such as l or o. */
const SMALLEST_SHAPE = 130;
const SAMPLES = 48;
const ELLIPSE_SIDES = 40;
const DEGREE = Math.PI / 180;
/** A hand does not mean to tilt by less than about this, so no such angle is tried or kept. */
const LEAST_TILT = 9;
const TILTS = [0, ...Array.from({ length: 25 }, (_, step) => LEAST_TILT + 3 * step)];

// Shares of the stroke's diagonal.
const WIDEST_GAP = 0.22;
const MEAN_ERROR = 0.028;
const WORST_ERROR = 0.075;

const lengthOf = (path: readonly Point[]) =>
  path.reduce((sum, point, index) => sum + distanceBetween(path[index - 1] ?? point, point), 0);

/** Evenly spaced, so that where the hand slowed down counts no more than the rest. */
function resample(path: readonly Point[], first: Point): Point[] {
  const step = lengthOf(path) / SAMPLES;
  const samples = [first];
  let previous = first;
  let walked = 0;
  for (const point of path) {
    const length = distanceBetween(previous, point);
    while (samples.length < SAMPLES && samples.length * step <= walked + length) {
      samples.push(pointBetween(previous, point, (samples.length * step - walked) / length));
    }
    walked += length;
    previous = point;
  }
  return [...samples, previous];
}

const turn = ([x, y]: Point, angle: number): Point => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

function lineBetween(from: Point, to: Point): Candidate {
  const [dx, dy] = [Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1])];
  const [x, y] = pointBetween(from, to, 0.5);
  const slope = Math.tan((LEAST_TILT / 2) * DEGREE);
  const straighten = (end: Point): Point => [dx < dy * slope ? x : end[0], dy < dx * slope ? y : end[1]];
  return { kind: 'line', outline: [from, to].map(straighten) };
}

/** The rectangle around the stroke at one tilt, and the ellipse inside that rectangle. */
function boxedShapes(samples: readonly Point[], tilt: number): Candidate[] {
  const { left, top, right, bottom } = boundsOfPoints(samples.map((point) => turn(point, -tilt)));
  const corners = pointsOf([left, top, right, top, right, bottom, left, bottom, left, top]);
  const oval = Array.from({ length: ELLIPSE_SIDES + 1 }, (_, side): Point => {
    const [x, y] = turn([0.5, 0], (2 * Math.PI * side) / ELLIPSE_SIDES);
    return [left + (0.5 + x) * (right - left), top + (0.5 + y) * (bottom - top)];
  });
  return [
    { kind: 'rectangle', outline: corners.map((point) => turn(point, tilt)) },
    { kind: 'ellipse', outline: oval.map((point) => turn(point, tilt)) },
  ];
}

function largestTriangle(samples: readonly Point[]): Candidate {
  let largest = { area: -1, outline: [] as Point[] };
  for (const [index, a] of samples.entries()) {
    const later = samples.slice(index + 1);
    for (const b of later) {
      for (const c of later) {
        const area = (b[0] - a[0]) * (c[1] - a[1]) - (c[0] - a[0]) * (b[1] - a[1]);
        if (area > largest.area) largest = { area, outline: [a, b, c, a] };
      }
    }
  }
  return { kind: 'triangle', outline: largest.outline };
}

/** How far the stroke strays from an outline on average. Infinity when it is clearly something else. */
function fittingError(samples: readonly Point[], { outline }: Candidate, size: number): number {
  // A scribble or a spiral can stay close to an outline, but it travels much further.
  const travel = lengthOf(samples) / lengthOf(outline);
  if (travel < 0.8 || travel > 1.18) return Infinity;
  const errors = samples.map((point) => distanceToPath(point, outline) / size);
  return Math.max(...errors) > WORST_ERROR
    ? Infinity
    : errors.reduce((sum, each) => sum + each) / errors.length;
}

/** Null for handwriting, which stays as it was drawn. */
export function detectShape(points: readonly number[]): Shape | null {
  const path = pointsOf(points);
  const [first, last] = [path[0], path.at(-1)];
  const { left, top, right, bottom } = boundsOfPoints(path);
  const size = Math.hypot(right - left, bottom - top);
  if (!first || !last || size < SMALLEST_SHAPE) return null;

  const samples = resample(path, first);
  const candidates =
    distanceBetween(first, last) > WIDEST_GAP * size
      ? [lineBetween(first, last)]
      : [...TILTS.flatMap((tilt) => boxedShapes(samples, tilt * DEGREE)), largestTriangle(samples)];
  const [best] = candidates
    .map((candidate) => ({ ...candidate, error: fittingError(samples, candidate, size) }))
    .filter(({ error }) => error <= MEAN_ERROR)
    .sort((one, other) => one.error - other.error);
  if (!best) return null;
  const outline = best.kind === 'ellipse' ? best.outline : best.outline.flatMap((corner) => [corner, corner]);
  return { kind: best.kind, points: flatPoints(outline) };
}
