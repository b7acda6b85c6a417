import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PAGE_WIDTH } from '../ink';
import { applyPaperEdits, inStackingOrder, reversedEdits } from './paper';
import { withUndoStep } from './paper-history';
import { frameForNew, moved, pageHeight, resized, tapeAlong, tapMargins } from './paper-layout';

describe('a paper page', () => {
  const image = { type: 'image', order: 1, x: 50, y: 50, width: 400, height: 300 };

  it('keeps what is moved or resized on the page, and an image in proportion', () => {
    const drag = fc.integer({ min: -3_000, max: 3_000 });
    const property = fc.property(drag, drag, drag, (dx, dy, stretch) => {
      const { x, y, width, height } = resized(moved(image, dx, dy), stretch, dy);
      expect(Math.min(x, y, PAGE_WIDTH - x - width)).toBeGreaterThanOrEqual(0);
      expect(width / height).toBeCloseTo(4 / 3);
    });
    fc.assert(property, { seed: 4 });
  });

  it('puts a new element below those in view, and grows past the lowest', () => {
    const elements = new Map([['a', image]]);
    expect(frameForNew(elements, 0, { width: 300, height: 100 })).toMatchObject({ x: 50, y: 400 });
    expect(pageHeight(elements)).toBe(2_000);
    expect(pageHeight(new Map([['a', moved(image, 0, 4_000)]]))).toBe(6_000);
  });

  it('puts a new element clear of handwriting and of text that has outgrown its frame', () => {
    const size = { width: 300, height: 100 };
    const elements = new Map([['a', { ...image, type: 'text' }]]);
    expect(frameForNew(elements, 0, size, new Map([['a', 500]])).y).toBe(600);
    elements.set('b', { type: 'stroke', width: 10, points: [100, 420, 200, 700] });
    expect(frameForNew(elements, 0, size).y).toBe(755);
  });

  it('lays tape over a drag, or a short strip at a tap', () => {
    expect(tapeAlong([200, 100, 600, 110])).toEqual({ x: 165, y: 65, width: 470, height: 80 });
    expect(tapeAlong([990, 10])).toEqual({ x: 700, y: 0, width: 300, height: 70 });
  });

  it('gives a thin strip a full target, short of the strip on the next line', () => {
    const strip = { x: 100, y: 100, width: 120, height: 50 };
    const [beside, below] = [
      { ...strip, x: 300 },
      { ...strip, y: 170 },
    ];
    expect(tapMargins(strip, 150, [strip, beside])).toEqual({ left: 15, right: 15, top: 50, bottom: 50 });
    expect(tapMargins(strip, 150, [strip, below])).toMatchObject({ top: 50, bottom: 10 });
    expect(tapMargins(below, 150, [strip, below])).toMatchObject({ top: 10, bottom: 50 });
  });

  it('stacks alike whichever element arrived first, also after an undo', () => {
    const page = new Map([
      ['b', image],
      ['a', image],
      ['c', { ...image, order: 0 }],
    ]);
    const removal = [{ uuid: 'c', before: page.get('c'), after: null }];
    const undone = applyPaperEdits(applyPaperEdits(page, removal), reversedEdits(removal));
    expect(inStackingOrder(undone).map(([uuid]) => uuid)).toEqual(['c', 'a', 'b']);
  });
});

describe('undo in a text box', () => {
  /** What each press of Undo shows, after a new box has held these texts in turn. Null is no box. */
  function undoing(...texts) {
    const states = [null, '', ...texts].map((text) => (text === null ? null : { type: 'text', text }));
    const edits = states.slice(1).map((after, index) => ({ uuid: 'box', before: states[index], after }));
    const steps = edits.reduce((done, edit) => withUndoStep(done, [edit], true), []);
    return steps.map(([{ before }]) => before && before.text).reverse();
  }

  it('takes a run of typing, or of deleting, as one step', () => {
    expect(undoing('a', 'ab', 'acb')).toEqual([null]);
    expect(undoing('abc', 'ab', 'a', 'ax')).toEqual(['abc', null]);
    expect(undoing(null)).toEqual([]);
  });

  it('brings back text that was typed over, or emptied out', () => {
    expect(undoing('Loop of Henle', 'x', 'xy')).toEqual(['Loop of Henle', null]);
    expect(undoing('Loop of Henle', '', null)).toEqual(['Loop of Henle', null]);
  });
});
