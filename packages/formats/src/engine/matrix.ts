// PDF's transformation matrices, `[a, b, c, d, e, f]`.
import type { Box } from '../blocks';
import { boundsOf } from '../pdf/boxes';

export type Matrix = readonly [number, number, number, number, number, number];
/** Two opposite corners. */
export type Rectangle = readonly [number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** `inner` is applied first. */
export const multiply = (outer: Matrix, inner: Matrix): Matrix => [
  outer[0] * inner[0] + outer[2] * inner[1],
  outer[1] * inner[0] + outer[3] * inner[1],
  outer[0] * inner[2] + outer[2] * inner[3],
  outer[1] * inner[2] + outer[3] * inner[3],
  outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
  outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
];

/** A point on the page, as a box of no size. */
export function pointAt(matrix: Matrix, x: number, y: number): Box {
  const left = matrix[0] * x + matrix[2] * y + matrix[4];
  const top = matrix[1] * x + matrix[3] * y + matrix[5];
  return { left, top, right: left, bottom: top };
}

export const boxAt = (matrix: Matrix, [x0, y0, x1, y1]: Rectangle): Box =>
  boundsOf([
    pointAt(matrix, x0, y0),
    pointAt(matrix, x0, y1),
    pointAt(matrix, x1, y0),
    pointAt(matrix, x1, y1),
  ]);
