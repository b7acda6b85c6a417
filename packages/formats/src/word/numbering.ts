// Counts through a Word file's automatic lists, to give each paragraph the label that Word shows.
import { childOf, childrenOf, descendantsOf, type XmlElement } from '../containers';
import { fromSymbolFont, symbolFontOf } from '../symbol-fonts';
import { formatCounter } from './counters';
import { type ParagraphLook, valueOf } from './styles';

const DEPTHS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
/** Bullets that can say which option is right. Any other becomes the plain one. */
const TELLING_BULLET = /^[✓✔☑☒☐✗✘+*-]$/;

interface Level {
  format: string;
  /** Such as `%1.%2)`. */
  pattern: string;
  start: number;
  /** It has yet to go back to `start`, which it does once. */
  restarts: boolean;
  /** It goes on counting under a new parent. */
  continues: boolean;
  styleId?: string;
}

interface List {
  levels: (Level | undefined)[];
  /** Shared by the lists of one definition, which count on from each other. */
  counts: (number | undefined)[];
}

const atDepth = (elements: XmlElement[], depth: number) =>
  elements.find(({ attributes }) => Number(attributes.ilvl) === depth);

function levelOf(defined: XmlElement | undefined, override: XmlElement | undefined): Level | undefined {
  const level = childOf(override, 'lvl') ?? defined;
  if (!level) return undefined;
  const { val = 'decimal', format = val } = descendantsOf(level, 'numFmt')[0]?.attributes ?? {};
  const font = symbolFontOf(childOf(level, 'rPr', 'rFonts')?.attributes.ascii ?? '');
  const pattern = (valueOf(level, 'lvlText') ?? '').slice(0, 100);
  const restart = valueOf(override, 'startOverride');
  return {
    format,
    pattern: font && format === 'bullet' ? fromSymbolFont(pattern, font) : pattern,
    start: Math.trunc(Number(restart ?? valueOf(level, 'start'))) || 0,
    restarts: restart !== undefined,
    continues: valueOf(level, 'lvlRestart') === '0',
    styleId: valueOf(level, 'pStyle'),
  };
}

export class Numbering {
  private readonly lists = new Map<string | undefined, List>();

  constructor(root: XmlElement | undefined) {
    const definitions = childrenOf(root, 'abstractNum').map((element) => ({
      element,
      levels: childrenOf(element, 'lvl').slice(0, DEPTHS.length),
      counts: [],
    }));
    const byId = new Map(definitions.map((each) => [each.element.attributes.abstractNumId, each]));
    const byStyle = new Map(definitions.map((each) => [valueOf(each.element, 'styleLink'), each]));
    for (const list of childrenOf(root, 'num')) {
      const named = byId.get(valueOf(list, 'abstractNumId'));
      const definition = byStyle.get(valueOf(named?.element, 'numStyleLink') ?? '') ?? named;
      if (!definition) continue;
      const overrides = childrenOf(list, 'lvlOverride');
      const levels = DEPTHS.map((depth) =>
        levelOf(atDepth(definition.levels, depth), atDepth(overrides, depth)),
      );
      this.lists.set(list.attributes.numId ?? '', { levels, counts: definition.counts });
    }
  }

  /** Call it once for each paragraph, in order. */
  next(look: ParagraphLook): { label: string; depth: number } | undefined {
    const list = this.lists.get(look.list);
    if (!list) return undefined;
    const { levels, counts } = list;
    const depth =
      look.depth ??
      Math.max(
        0,
        levels.findIndex((level) => level?.styleId && level.styleId === look.styleId),
      );
    const level = levels[depth];
    if (!level) return undefined;

    const count = counts[depth];
    counts[depth] = count === undefined || level.restarts ? level.start : count + 1;
    level.restarts = false;
    for (const deeper of DEPTHS.slice(depth + 1)) if (!levels[deeper]?.continues) counts[deeper] = undefined;

    if (level.format === 'bullet')
      return { label: TELLING_BULLET.test(level.pattern) ? level.pattern : '•', depth };
    const label = level.pattern.replace(/%(\d)/g, (_, number: string) => {
      const shown = levels[Number(number) - 1];
      return shown ? formatCounter(counts[Number(number) - 1] ?? shown.start, shown.format) : '';
    });
    return label.trim() ? { label: label.trim(), depth } : undefined;
  }
}
