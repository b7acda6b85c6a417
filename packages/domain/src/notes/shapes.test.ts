import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceToPath, pointsOf, strokesErased } from '../ink';
import { detectShape } from './shapes';

const TURN = 2 * Math.PI;
const between = (min, max) =>
  fc.integer({ min: Math.round(min * 1000), max: Math.round(max * 1000) }).map((value) => value / 1000);
const check = (property) => fc.assert(property, { seed: 10, numRuns: 60 });

/** A hand: it tilts the figure, drifts slowly, trembles, and changes speed. */
const hands = fc.record({
  tilt: between(0, 6.28),
  drift: between(0, 0.015),
  phase: between(0, 6.28),
  tremor: fc.array(between(-1.5, 1.5), { minLength: 17, maxLength: 17 }),
  count: fc.integer({ min: 60, max: 160 }),
});

/** Follows `figure` from 0 to 1. */
function draw(figure, size, { tilt, drift, phase, tremor, count }) {
  return Array.from({ length: count + 1 }, (_, index) => {
    const time = index / count + 0.04 * Math.sin((TURN * index) / count);
    const [x, y] = figure(time);
    return [
      x * Math.cos(tilt) - y * Math.sin(tilt) + drift * Math.sin(9 * time + phase),
      x * Math.sin(tilt) + y * Math.cos(tilt) + drift * Math.cos(7 * time + phase),
    ].map((value, axis) => 500 + size * value + tremor[(2 * index + axis) % 17]);
  }).flat();
}

const through =
  (...corners) =>
  (time) => {
    const place = (time % 1) * corners.length;
    const [from, to] = [0, 1].map((next) => corners[(Math.floor(place) + next) % corners.length]);
    return from.map((value, axis) => value + (to[axis] - value) * (place % 1));
  };

const CLOSED = {
  rectangle: (aspect) => through([0, 0], [1, 0], [1, aspect], [0, aspect]),
  triangle: (aspect) => through([0, 0], [1, 0], [aspect - 0.3, 0.8]),
  ellipse: (aspect) => (time) => [Math.cos(TURN * time) / 2, (aspect * Math.sin(TURN * time)) / 2],
};

const HANDWRITING = {
  'joined-up loops': (t) => [t + 0.08 * Math.cos(5 * TURN * t), 0.1 * Math.sin(5 * TURN * t)],
  'a long, low word': (t) => [t, 0.035 * Math.sin(9 * TURN * t)],
  'a crossing-out': (t) => [Math.abs(((6 * t) % 2) - 1), 0.15 * t],
  'a spiral': (t) => [(0.1 + 0.4 * t) * Math.cos(3 * TURN * t), (0.1 + 0.4 * t) * Math.sin(3 * TURN * t)],
  'an 8': (t) => [0.3 * Math.sin(2 * TURN * t), 0.5 * Math.cos(TURN * t)],
  'a C': (t) => [0.5 * Math.cos(0.7 * TURN * t), 0.5 * Math.sin(0.7 * TURN * t)],
  'an S': (t) => [0.25 * Math.sin(TURN * t), t],
  'a tick': (t) => [t, Math.abs(t - 0.3)],
  'a star': through(
    ...[0, 2, 4, 1, 3].map((n) => [Math.cos((TURN * n) / 5) / 2, Math.sin((TURN * n) / 5) / 2]),
  ),
  'a heart': (t) => [
    0.5 * Math.sin(TURN * t) ** 3,
    (13 * Math.cos(TURN * t) - 5 * Math.cos(2 * TURN * t) - 2 * Math.cos(3 * TURN * t)) / 32,
  ],
};

describe('shape detection', () => {
  it('straightens a line', () => {
    check(
      fc.property(hands, between(160, 800), (hand, size) => {
        expect(detectShape(draw((time) => [time, 0], size, hand))?.kind).toBe('line');
      }),
    );
    expect(detectShape([100, 100, 300, 104, 500, 110]).points).toEqual([
      100, 105, 100, 105, 500, 105, 500, 105,
    ]);
  });

  it.each(Object.keys(CLOSED))('finds a %s that is left ajar or overshot, where it was drawn', (kind) => {
    const drawings = [hands, between(180, 700), between(0.45, 1), between(0, 1), between(0.96, 1.05)];
    check(
      fc.property(...drawings, (hand, size, aspect, start, laps) => {
        const stroke = draw((time) => CLOSED[kind](aspect)(start + laps * time), size, hand);
        const shape = detectShape(stroke);
        expect(shape?.kind).toBe(kind);
        const strays = pointsOf(stroke).map((point) => distanceToPath(point, pointsOf(shape.points)));
        expect(Math.max(...strays)).toBeLessThan(0.12 * size);
      }),
    );
  });

  it.each(Object.keys(HANDWRITING))('leaves %s alone', (name) => {
    check(
      fc.property(hands, between(150, 700), (hand, size) => {
        expect(detectShape(draw(HANDWRITING[name], size, hand))).toBeNull();
      }),
    );
  });

  it('leaves a dot and the letters l and o alone', () => {
    check(
      fc.property(hands, between(20, 80), (hand, size) => {
        expect(detectShape(draw(CLOSED.ellipse(0.8), size, hand))).toBeNull();
        expect(detectShape(draw((time) => [0, time], size, hand))).toBeNull();
      }),
    );
    expect([detectShape([]), detectShape([5, 5])]).toEqual([null, null]);
  });
});

describe('the eraser', () => {
  it('takes what it crosses between two far points, and nothing that it only passes', () => {
    const [crossed, dot, around] = [
      [500, 0, 500, 900],
      [700, 405],
      [0, 0, 990, 0, 990, 900],
    ].map((points) => ({ tool: 'pen', color: 'black', width: 4, points }));
    expect(strokesErased([crossed, dot, around], [100, 400], [900, 400])).toEqual([crossed, dot]);
  });
});
