// Where things go on a paper note, and how they move.
import {
  boundsOfPoints,
  boundsOfStroke,
  distanceBetween,
  PAGE_WIDTH,
  pointsOf,
  type Bounds,
  type Point,
} from '../ink';
import type { Frame, FramedElement, PaperElements } from './paper';

const SMALLEST = { width: 120, height: 50 };
const DEFAULT_TAPE_WIDTH = 300;
export const TAPE_HEIGHT = 70;
export const VOICE_CLIP_SIZE = { width: 330, height: 125 };
const MARGIN = 50;
/** How far a finger may slide in a tap. */
const TAP_SLIP = 10;
/** About a screen of a phone. */
const FARTHEST_NEW = 2_000;

const SHORTEST_PAGE = 2_000;
const LONGEST_PAGE = 200_000;
const GROWTH = 1_000;

const within = (value: number, least: number, most: number) => Math.max(least, Math.min(most, value));

/** There is always room to go on below `lowest`, or below the lowest element. */
export function pageHeight(elements: PaperElements, lowest = 0): number {
  for (const element of elements.values()) {
    lowest = Math.max(
      lowest,
      element.type === 'stroke' ? boundsOfStroke(element).bottom : element.y + element.height,
    );
  }
  return within((Math.ceil(lowest / GROWTH) + 1) * GROWTH, SHORTEST_PAGE, LONGEST_PAGE);
}

export const moved = <Moved extends Frame>(frame: Moved, dx: number, dy: number): Moved => ({
  ...frame,
  x: Math.round(within(frame.x + dx, 0, PAGE_WIDTH - frame.width)),
  y: Math.round(within(frame.y + dy, 0, LONGEST_PAGE - frame.height)),
});

/** By its bottom right corner. An image keeps its proportions. */
export function resized(element: FramedElement, dx: number, dy: number): FramedElement {
  const width = within(element.width + dx, SMALLEST.width, PAGE_WIDTH - element.x);
  const height =
    element.type === 'image'
      ? (element.height * width) / element.width
      : Math.max(SMALLEST.height, element.height + dy);
  return { ...element, width, height };
}

/**
 * The first place from `top` down where a new element meets no other, or `top` if that is far off.
 * `shownHeights` are by id, for text that has outgrown its frame.
 */
export function frameForNew(
  elements: PaperElements,
  top: number,
  size: Pick<Frame, 'width' | 'height'>,
  shownHeights?: ReadonlyMap<string, number>,
): Frame {
  const taken = [...elements]
    .map(([uuid, each]) =>
      each.type === 'stroke'
        ? boundsOfStroke(each)
        : { left: each.x, top: each.y, bottom: each.y + (shownHeights?.get(uuid) ?? each.height) },
    )
    .sort((one, other) => one.top - other.top);
  const first = Math.round(Math.max(0, top)) + MARGIN;
  let y = first;
  for (const other of taken) {
    const inTheWay = other.left < MARGIN + size.width && other.top < y + size.height && other.bottom > y;
    if (inTheWay) y = Math.round(other.bottom) + MARGIN;
  }
  return { ...size, x: MARGIN, y: y - first < FARTHEST_NEW ? y : first };
}

/** A strip over all that a drag passed. A tap lays a short one. */
export function tapeAlong(points: readonly number[]): Frame {
  const { left, top, right, bottom } = boundsOfPoints(pointsOf(points), TAPE_HEIGHT / 2);
  const width = right - left < SMALLEST.width ? DEFAULT_TAPE_WIDTH : Math.min(right - left, PAGE_WIDTH);
  return moved({ x: (left + right - width) / 2, y: top, width, height: bottom - top }, 0, 0);
}

/** How far past each edge a frame takes taps, so as to be `least` across without reaching over half way to another. */
export function tapMargins(frame: Frame, least: number, others: readonly Frame[] = []): Bounds {
  const [across, down] = [Math.max(0, least - frame.width) / 2, Math.max(0, least - frame.height) / 2];
  const margins = { left: across, right: across, top: down, bottom: down };
  for (const other of others) {
    if (other === frame || other.x >= frame.x + frame.width || other.x + other.width <= frame.x) continue;
    const [upper, lower] = other.y < frame.y ? [other, frame] : [frame, other];
    const side = upper === other ? 'top' : 'bottom';
    margins[side] = within((lower.y - upper.y - upper.height) / 2, 0, margins[side]);
  }
  return margins;
}

export const boundsOfFrame = ({ x, y, width, height }: Frame): Bounds => ({
  left: x,
  top: y,
  right: x + width,
  bottom: y + height,
});

export const holdsPoint = ({ left, top, right, bottom }: Bounds, [x, y]: Point): boolean =>
  left <= x && x <= right && top <= y && y <= bottom;

/** Where a stroke was made, if it is so small that it was a tap. */
export function tapOf(points: readonly number[]): Point | undefined {
  const [first, ...rest] = pointsOf(points);
  return first && rest.every((point) => distanceBetween(first, point) <= TAP_SLIP) ? first : undefined;
}
