// One side of a card template: what of it shows without its scripts, and that part filled in from a note.
import { textOf, type XmlElement } from '../../containers';
import { parseHtml, refuseIfTooLong, VOID } from '../../html/parse';
import { HIDING_STYLE, isHidden } from '../../html/to-markdown';
import { escapeHtml } from '../assets';

type Step =
  | { kind: 'html'; html: string }
  | { kind: 'field'; name: string; filters: string[] }
  /** `end` is the step after its closing tag. */
  | { kind: 'condition'; name: string; wanted: boolean; end: number };

export interface Side {
  steps: Step[];
  /** The fields that it can show. */
  shown: Set<string>;
  /** Those too that only a script, a button or a hint would reveal. */
  named: Set<string>;
}

const TAG = /\{\{([^{}]*)\}\}/g;
const CONDITION_TAG = /\{\{\s*[#^/][^{}]*\}\}/g;
/** The question's folder and tags say these, so they are dropped with their caption. */
const FILING = /(?:\p{L}{1,12}:(?:\s|&nbsp;){0,4})?\{\{(?:[\w-]+:)?(?:Deck|Subdeck|Tags|Type)\}\}/gu;
const KEPT_ATTRIBUTES = ['src', 'href', 'style', 'type', 'start', 'colspan', 'rowspan'];
const CONTROLS = /^(?:script|svg|canvas|audio|video|iframe|input|select|textarea|details)$/;

/** The lone classes and ids that a style sheet hides on every screen. */
export function hiddenSelectors(css: string): Set<string> {
  const hidden = new Set<string>();
  let depth = 0;
  let selectors = '';
  for (const [, text = '', brace] of css.replace(/\/\*[^]*?(?:\*\/|$)/g, '').matchAll(/([^{}]*)([{}]|$)/g)) {
    if (brace === '{' && depth++ === 0) selectors = text;
    if (brace !== '}' || depth === 0 || --depth > 0) continue;
    if (HIDING_STYLE.test(text)) for (const selector of selectors.split(',')) hidden.add(selector.trim());
  }
  return hidden;
}

function visibleHtml(node: XmlElement | string, hidden: Set<string>): string {
  // A tag that the parser does not know is one of the template's own.
  if (typeof node === 'string') return escapeHtml(node.replace(/<\/?[a-z][^<>]*>/gi, ''));
  const { name, attributes, children } = node;
  const selectors = [
    `#${attributes.id}`,
    ...(attributes.class?.split(/\s+/).map((each) => `.${each}`) ?? []),
  ];
  const isFixedLink = (name === 'a' || 'onclick' in attributes) && !textOf(node).includes('{{');
  const isWebLogo = name === 'img' && /^https?:[^{]*$/.test(attributes.src ?? '');
  if (
    isHidden(node) ||
    CONTROLS.test(name) ||
    isFixedLink ||
    isWebLogo ||
    selectors.some((one) => hidden.has(one))
  )
    return textOf(node).match(CONDITION_TAG)?.join('') ?? '';

  const kept = KEPT_ATTRIBUTES.map((key) =>
    attributes[key] ? ` ${key}="${escapeHtml(attributes[key])}"` : '',
  );
  const content = children.map((child) => visibleHtml(child, hidden)).join('');
  // A heading would turn the whole question bold.
  const tag = /^h\d$/.test(name) ? 'p' : name;
  return name === 'body' ? content : `<${tag}${kept.join('')}>${content}${VOID.has(name) ? '' : `</${tag}>`}`;
}

function stepsOf(template: string): Step[] {
  const steps: Step[] = [];
  const open: Extract<Step, { kind: 'condition' }>[] = [];
  template.split(TAG).forEach((piece, at) => {
    if (at % 2 === 0) return steps.push({ kind: 'html', html: piece });
    const tag = piece.replaceAll('&amp;', '&').trim();
    const name = tag.slice(1).trim();
    if (/^[#^]/.test(tag)) {
      const condition = { kind: 'condition' as const, name, wanted: tag[0] === '#', end: steps.length + 1 };
      open.push(condition);
      steps.push(condition);
    } else if (tag[0] === '/') {
      const condition = open.at(-1)?.name === name ? open.pop() : undefined;
      if (condition) condition.end = steps.length;
    } else {
      const filters = tag.split(':').map((part) => part.trim());
      steps.push({ kind: 'field', name: filters.pop() ?? '', filters });
    }
  });
  return steps;
}

const fieldsIn = (steps: Step[]) =>
  new Set(steps.flatMap((step) => (step.kind === 'field' ? step.name : [])));
const needsAction = (step: Step) =>
  step.kind === 'field' && step.filters.some((filter) => filter === 'hint' || filter.startsWith('tts'));

export function sideOf(template: string, hidden: Set<string>, fields: string[]): Side {
  refuseIfTooLong(template);
  const withoutFiling = template.replace(FILING, (tag) =>
    fields.some((field) => tag.endsWith(`{{${field}}}`)) ? tag : '',
  );
  const steps = stepsOf(visibleHtml(parseHtml(withoutFiling), hidden).trim()).map((step): Step =>
    needsAction(step) ? { kind: 'html', html: '' } : step,
  );
  return { steps, shown: fieldsIn(steps), named: fieldsIn(stepsOf(template)) };
}

export interface Filling {
  has(name: string): boolean;
  html(name: string, filters: string[]): string;
}

/** Stops soon after `longest` characters, since a template can repeat a field any number of times. */
export function fill({ steps }: Side, filling: Filling, longest: number): string {
  let html = '';
  for (let at = 0, step = steps[0]; step && html.length <= longest; step = steps[at]) {
    at = step.kind === 'condition' && filling.has(step.name) !== step.wanted ? step.end : at + 1;
    if (step.kind === 'html') html += step.html;
    if (step.kind === 'field') html += filling.html(step.name, step.filters);
  }
  return html;
}
