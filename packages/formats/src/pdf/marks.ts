// Reads the rules and fills among a page's text: fractions, roots, underlines, gaps to fill in, and highlights.
import type { Box, Run, TextStyle } from '../blocks';
import { texOfText } from '../formulas/tex';
import { boundsOf, heightOf, isNear, middleX, middleY, overlapX, widthOf } from './boxes';
import { runsOfLine } from './line-runs';
import type { Graphic } from './page-content';
import { type Piece, wordsOf } from './pieces';

const LOST_EQUATION: Run = { kind: 'lost', what: 'equation' };

/** Nothing, if any of it is lost. */
function texOf(pieces: Piece[]): string | undefined {
  const parts = runsOfLine(pieces).map((run) => {
    if (run.kind !== 'text') return run.kind === 'formula' ? run.tex : undefined;
    const tex = texOfText(run.text.replace(/(?<=\p{L}{2}) (?=\p{L})/gu, '\u00a0'));
    return run.script ? `${run.script === 'raised' ? '^' : '_'}{${tex}}` : tex;
  });
  return parts.includes(undefined) ? undefined : parts.join('');
}

/** The pieces that a bar makes into a fraction or a root, and what stands for them. */
function formulaAt(bar: Box, near: Piece[], curves: Graphic[]): { used: Piece[]; piece: Piece } | undefined {
  const y = middleY(bar);
  const along = near.filter((piece) => overlapX(piece, bar) > Math.min(1, widthOf(piece) / 2));
  const above = along.filter((piece) => middleY(piece) < y && y - piece.bottom < 0.75 * piece.size);
  const below = along.filter((piece) => middleY(piece) > y && piece.top - y < 0.75 * piece.size);
  const within = (side: Piece[]) =>
    side.filter(({ left, right }) => left > bar.left - 2 && right < bar.right + 2);
  const [over, under] = [within(above), within(below)];
  if (under.length === 0) return undefined;
  const { size, baseline, order } = under.reduce((main, piece) => (piece.size > main.size ? piece : main));
  const formula = (used: Piece[], tex: string | undefined, line: Pick<Piece, 'size' | 'baseline'>) => ({
    used,
    piece: {
      ...boundsOf([bar, ...used]),
      ...line,
      order,
      content: tex ? { kind: 'formula' as const, tex } : LOST_EQUATION,
    },
  });
  const isCentred = (side: Piece[]) =>
    side.length > 0 && Math.abs(middleX(boundsOf(side)) - middleX(bar)) < 0.35 * size;
  const bottom = texOf(under);

  const sign = near.find((piece) => wordsOf(piece).endsWith('√') && Math.abs(piece.right - bar.left) < 2);
  const isDrawnRoot = curves.some(
    (curve) => Math.abs(curve.right - bar.left) < 1.5 && Math.abs(curve.top - y) < 1.5,
  );
  if (sign || isDrawnRoot) {
    const before = sign ? texOfText(wordsOf(sign).slice(0, -1)) : '';
    return formula(sign ? [sign, ...under] : under, bottom && `${before}\\sqrt{${bottom}}`, {
      size,
      baseline,
    });
  }
  // An underline hugs its text, where a numerator stands clear of the bar.
  const isClear = over.some((piece) => y - piece.baseline > 0.18 * piece.size);
  const fills = widthOf(boundsOf([...over, ...under])) > widthOf(bar) - size;
  if (!isCentred(over) || !isCentred(under) || !isClear || !fills) return undefined;
  const top = texOf(over);
  return formula([...over, ...under], top && bottom && `\\frac{${top}}{${bottom}}`, {
    size,
    baseline: y + 0.3 * size,
  });
}

/** Styles the part of a piece that lies within a box, cutting it between words. */
function styled(piece: Piece, box: Box, style: TextStyle): Piece[] {
  const { content } = piece;
  if (content.kind !== 'text') return [piece];
  const { text } = content;
  const step = widthOf(piece) / text.length;
  const cuts = [
    0,
    ...[...text.matchAll(/ |(?<= )|(?=[\u2e80-\u9fff])/g)].map(({ index }) => index),
    text.length,
  ];
  const cutAt = (x: number) =>
    cuts.reduce((best, cut) =>
      Math.abs(piece.left + cut * step - x) < Math.abs(piece.left + best * step - x) ? cut : best,
    );
  const [from, to] = [cutAt(box.left), cutAt(box.right)];
  const part = (start: number, end: number, own?: TextStyle): Piece[] =>
    start < end
      ? [
          {
            ...piece,
            left: piece.left + start * step,
            right: piece.left + end * step,
            content: { ...content, ...own, text: text.slice(start, end) },
          },
        ]
      : [];
  return from < to ? [...part(0, from), ...part(from, to, style), ...part(to, text.length)] : [piece];
}

function withRule(pieces: Piece[], rule: Box, curves: Graphic[]): Piece[] {
  const near = pieces.filter((piece) => isNear(piece, rule, 1.5 * piece.size));
  if (near.length === 0) return pieces;
  const formula = formulaAt(rule, near, curves);
  if (formula) return [...pieces.filter((piece) => !formula.used.includes(piece)), formula.piece];

  const depth = (piece: Piece) => (middleY(rule) - piece.baseline) / piece.size;
  const onLine = near.filter((piece) => depth(piece) > -0.45 && depth(piece) < 0.35);
  const touched = onLine.filter((piece) => overlapX(piece, rule) > 1);
  const [neighbour] = onLine;
  if (neighbour && touched.length === 0 && widthOf(rule) > 1.2 * neighbour.size && depth(neighbour) > -0.1) {
    return [
      ...pieces,
      { ...neighbour, left: rule.left, right: rule.right, content: { kind: 'text', text: '____' } },
    ];
  }
  // A border runs on far past the text.
  if (touched.length === 0 || widthOf(rule) > widthOf(boundsOf(touched)) + 100) return pieces;
  return pieces.flatMap((piece) =>
    touched.includes(piece)
      ? styled(piece, rule, depth(piece) < -0.15 ? { strike: true } : { underline: true })
      : piece,
  );
}

export function withMarks(text: Piece[], graphics: Graphic[]): Piece[] {
  let pieces = text;
  const curves = graphics.filter(({ kind }) => kind === 'curve');
  // The shortest first, so that a fraction inside another is read before it.
  const rules = graphics
    .filter((rule) => rule.kind === 'rule' && widthOf(rule) > 2.5)
    .sort((a, b) => widthOf(a) - widthOf(b));
  for (const rule of rules) pieces = withRule(pieces, rule, curves);

  for (const shape of graphics) {
    if (shape.kind !== 'fill' && shape.kind !== 'curve') continue;
    const covers = (piece: Piece) =>
      middleY(piece) > shape.top &&
      middleY(piece) < shape.bottom &&
      overlapX(piece, shape) > 1 &&
      heightOf(shape) < 5 * piece.size;
    if (!pieces.some(covers)) continue;
    // Black strokes over text are a sign that was drawn in one piece with its bar.
    const isSign = shape.kind === 'curve' && shape.color === '000000';
    pieces = pieces.flatMap((piece) => {
      if (!covers(piece) || !shape.color) return piece;
      return isSign && piece.content.kind === 'text' && !piece.content.color
        ? [piece, { ...piece, content: LOST_EQUATION }]
        : styled(piece, shape, { highlight: shape.color });
    });
  }
  return pieces;
}
