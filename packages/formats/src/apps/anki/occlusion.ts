// Image occlusion, Anki's own and that of the older add-on, as one picture for the question and one for the answer.
import { descendantsOf } from '../../containers';
import type { Overlay } from '../../host';
import { parseHtml } from '../../html/parse';
import { plainTextOf, type FileAssets } from '../assets';
import { clozePartsOf, deletionsIn, revealed } from './cloze';

const SHAPE_PREFIX = 'image-occlusion:';
/** The add-on keeps each card's masks as SVG files: for the question, for the answer, and the original. */
const MASK_FIELD = /^(?:(?:question|answer) mask|original(?: mask)?)$/i;
const MASK_FILE = /-(?:ao|oa|aa)-(?:\d+-)?([QAO])\.svg["'>\s]/;
const COLORS = { asked: '#FF6B61', other: '#FFD866', answered: 'rgba(255, 107, 97, 0.25)', text: '#000000' };
/** Anki stores an angle in ten-thousandths of a turn. */
const FULL_TURN = 10_000;

export interface Occlusion {
  /** The fields that hold the picture and its masks. */
  fields: number[];
  /** An `<img>` for each side, unless the picture is missing or cannot be drawn. */
  front?: string;
  back?: string;
}

function overlayOf(kind: string, properties: Map<string, string>, color: string): Overlay {
  const number = (name: string) => Number(properties.get(name)) || 0;
  const place = { x: number('left'), y: number('top'), turns: number('angle') / FULL_TURN, color };
  if (kind === 'text') {
    const height = (number('fs') || 0.04) * (number('scale') || 1);
    return { ...place, shape: 'text', text: plainTextOf(properties.get('text') ?? ''), height };
  }
  if (kind === 'ellipse')
    return { ...place, shape: 'ellipse', width: 2 * number('rx'), height: 2 * number('ry') };
  if (kind !== 'polygon')
    return { ...place, shape: 'rectangle', width: number('width'), height: number('height') };
  const corners = (properties.get('points') ?? '')
    .trim()
    .split(' ')
    .map((pair) => pair.split(',').map(Number));
  const least = (axis: number) => corners.reduce((low, corner) => Math.min(low, corner[axis] ?? 0), Infinity);
  const [left, top] = [least(0), least(1)];
  return { ...place, shape: 'polygon', points: corners.map(([x = 0, y = 0]) => [x - left, y - top]) };
}

/** From deletions such as `{{c1::image-occlusion:rect:left=.1:top=.2:width=.3:height=.1:oi=1}}`. */
function overlaysOf(html: string, number: number, askedColor: string): Overlay[] {
  const overlays = deletionsIn(clozePartsOf(html)).flatMap(({ numbers, parts }) => {
    const [, kind = '', ...pairs] = revealed(parts).match(/(?:\\.|[^:])+/g) ?? [];
    const properties = new Map(
      pairs.map((pair) => [
        pair.split('=', 1)[0] ?? '',
        pair.slice(pair.indexOf('=') + 1).replace(/\\(.)/g, '$1'),
      ]),
    );
    if (kind === 'text') return overlayOf(kind, properties, COLORS.text);
    if (numbers.includes(number)) return overlayOf(kind, properties, askedColor);
    return properties.get('oi') === '1' ? overlayOf(kind, properties, COLORS.other) : [];
  });
  // Where masks overlap, the one that is asked about lies on top.
  return overlays.sort(
    (left, right) => Number(left.color !== COLORS.other) - Number(right.color !== COLORS.other),
  );
}

const hasShapes = (html: string): boolean => html.includes(SHAPE_PREFIX);

/** Q, A or O, by the name of the file or of its field. */
function maskKind(html: string, field = ''): string | undefined {
  if (!html.includes('.svg')) return undefined;
  return MASK_FILE.exec(html)?.[1] ?? (MASK_FIELD.test(field) ? field.charAt(0).toUpperCase() : undefined);
}

export function occlusionOf(
  names: string[],
  values: string[],
  number: number,
  assets: FileAssets,
): Occlusion | undefined {
  const shapesAt = values.findIndex(hasShapes);
  const masks = values.map((html, at) => maskKind(html, names[at]));
  if (shapesAt < 0 && !masks.includes('Q')) return undefined;

  const pictureIn = (at: number) =>
    assets.find(descendantsOf(parseHtml(values[at] ?? ''), 'img')[0]?.attributes.src ?? '');
  const pictureAt = values.findIndex((html, at) => !masks[at] && /<img/i.test(html));
  const picture = pictureIn(pictureAt);
  const fields = [pictureAt, shapesAt, ...masks.flatMap((mask, at) => (mask ? at : []))].filter(
    (at) => at >= 0,
  );
  if (!picture) return { fields };

  function side(maskName: string, askedColor: string) {
    if (!picture) return undefined;
    if (shapesAt >= 0)
      return assets.drawn([picture], { overlays: overlaysOf(values[shapesAt] ?? '', number, askedColor) });
    const mask = pictureIn(masks.indexOf(maskName));
    return mask && assets.drawn([picture, mask]);
  }
  return {
    fields,
    front: side('Q', COLORS.asked),
    back: side('A', COLORS.answered) ?? assets.drawn([picture]),
  };
}
