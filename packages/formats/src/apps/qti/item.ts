// One `<item>` of QTI 1.2, as Canvas, Blackboard, Brightspace and Common Cartridge write it.
import { contentOf, type Blank } from '@aqb/domain';

import { childOf, childrenOf, descendantsOf, markupOf, textOf, type XmlElement } from '../../containers';
import type { Attempted } from '../../found';
import { escapeHtml, htmlOfText, plainTextOf } from '../assets';
import { gapMark } from '../gaps';
import { joinParagraphs } from '../labelled';
import * as scored from '../scored-answers';
import { rulesOf, type Rule } from './scoring';

const TYPE_FIELDS = [
  'question_type',
  'bbmd_questiontype',
  'qmd_questiontype',
  'questiontype',
  'cc_profile',
  'qmd_itemtype',
];
const LACKING =
  /calculated|arithmetic|significant|order|hot.?spot|imagemap|upload|jumbled|categor|likert|opinion|text.only/i;

export function metadataOf(element: XmlElement, name: string): string {
  const holders = childrenOf(element).filter((child) => child.name.endsWith('metadata'));
  const field = holders
    .flatMap((holder) => [
      ...descendantsOf(holder, 'qtimetadatafield'),
      ...descendantsOf(holder, 'qti_metadatafield'),
    ])
    .find((each) => textOf(childOf(each, 'fieldlabel')).trim().toLowerCase() === name);
  return textOf(childOf(field, 'fieldentry') ?? childOf(holders[0], name)).trim();
}

/** Writers often call HTML plain text. */
function htmlOfMaterial(element: XmlElement): string {
  const { name, attributes } = element;
  if (name === 'matbreak') return '<br>';
  if (name === 'matimage') {
    const embedded = textOf(element).trim();
    const address = attributes.uri || (embedded && `data:${attributes.imagtype};base64,${embedded}`);
    return address ? `<div><img src="${escapeHtml(address)}"></div>` : '';
  }
  if (name === 'mataudio' || name === 'matvideo')
    return `<${name.slice('mat'.length)}></${name.slice('mat'.length)}>`;
  if (!/^mat(?:text|emtext|_formattedtext)$/.test(name))
    return childrenOf(element).map(htmlOfMaterial).join('');
  const text = markupOf(element);
  const isHtml =
    /html/i.test(attributes.texttype ?? attributes.type ?? '') || /<\/[a-z]+>|<(?:br|img)\b/.test(text);
  return isHtml ? text : ` ${htmlOfText(text)} `;
}

const isResponse = ({ name }: XmlElement) => /^response_(?:lid|str|num|grp|xy)$/.test(name);

export class QtiItem {
  private readonly rules: Rule[];
  private readonly responses: XmlElement[] = [];
  /** The presentation in order: HTML, or the place of a response. */
  private readonly pieces: (string | number)[] = [];
  private readonly feedback: Map<string, XmlElement>;

  constructor(
    private readonly item: XmlElement,
    private readonly markdownOf: (html: string) => string,
  ) {
    this.rules = scored.fewEnough(rulesOf(item));
    this.feedback = new Map(
      childrenOf(item, 'itemfeedback').map((each) => [each.attributes.ident ?? '', each]),
    );
    this.gather(childOf(item, 'presentation'));
    scored.fewEnough(this.responses);
  }

  get html(): string {
    return this.pieces.map((piece) => (typeof piece === 'string' ? `<div>${piece}</div>` : '')).join('');
  }

  read(): Attempted {
    const type = TYPE_FIELDS.map((name) => metadataOf(this.item, name)).find(Boolean) ?? '';
    const question = this.ofType(type);
    const general = joinParagraphs([...this.feedback.keys()].map((ident) => this.takeFeedback(ident)));
    if (question) return scored.withExplanation(question, general);
    const answerKey = descendantsOf(this.item, 'answer_key').map(htmlOfMaterial).join('');
    return scored.openQuestion(
      this.markdownOf(this.html),
      joinParagraphs([this.markdownOf(answerKey), general]),
    );
  }

  private gather(parent: XmlElement | undefined): void {
    for (const child of childrenOf(parent)) {
      if (isResponse(child)) this.pieces.push(this.responses.push(child) - 1);
      else if (child.name === 'material') this.pieces.push(htmlOfMaterial(child));
      else this.gather(child);
    }
  }

  private takeFeedback(ident: string): string {
    const element = this.feedback.get(ident);
    this.feedback.delete(ident);
    return element ? scored.informative(this.markdownOf(htmlOfMaterial(element))) : '';
  }

  private rulesFor({ attributes }: XmlElement): Rule[] {
    if (this.responses.length === 1) return this.rules;
    // Brightspace names the label inside a response instead of the response.
    const own = (response: string) =>
      response === attributes.ident || response === attributes.ident?.replace(/STR$/, 'ANS');
    return this.rules.map((rule) => ({
      ...rule,
      wanted: rule.wanted.filter(({ response }) => own(response)),
    }));
  }

  private options(response: XmlElement, textIn = this.markdownOf): scored.ScoredAnswer[] {
    const rules = this.rulesFor(response);
    return scored.fewEnough(descendantsOf(response, 'response_label')).map((label) => {
      const { ident } = label.attributes;
      const own = rules.filter(({ wanted }) => wanted.some(({ value }) => value === ident));
      const remarks = own.filter(({ wanted }) => wanted.length === 1).flatMap(({ feedback }) => feedback);
      return {
        text: textIn(htmlOfMaterial(label) || htmlOfText(textOf(label))),
        score: own.reduce((best, { score = 0 }) => Math.max(best, score), 0),
        feedback: joinParagraphs(
          [...remarks.filter((name) => !/correct/i.test(name)), ident ?? ''].map((name) =>
            this.takeFeedback(name),
          ),
        ),
      };
    });
  }

  private blank(response: XmlElement, type: string): Blank {
    if (response.name === 'response_lid') {
      const options = this.options(response, plainTextOf);
      // In Canvas every answer that is listed for a blank is right, though only the first is scored.
      return scored.textBlank(
        /blanks/i.test(type) ? options.map((option) => ({ ...option, score: 1 })) : options,
      );
    }
    const rules = this.rulesFor(response);
    const isScored = rules.some(
      ({ score = 0, wanted, low }) => score > 0 && (wanted.length > 0 || low !== undefined),
    );
    const right = isScored
      ? rules.filter(({ score = 0 }) => score > 0)
      : rules.filter(({ score }) => score === undefined);
    const isNumber =
      response.name === 'response_num' || /numeric/i.test(type) || right.some(({ low }) => low !== undefined);
    const answers = right.flatMap(({ wanted, low, high, score = 1 }): scored.ScoredAnswer[] => {
      if (low === undefined || high === undefined) return wanted.map(({ value }) => ({ text: value, score }));
      const range = scored.rangeAnswer(low, high, score);
      const stated = wanted[0]?.value;
      const isMiddle = Math.abs(scored.numberIn(stated) - Number(range.text)) <= (range.tolerance ?? 0) / 100;
      return [stated && isMiddle ? { ...range, text: stated.replace(/\.0+$/, '') } : range];
    });
    const isExact = right.some(({ wanted }) => wanted.some((each) => each.isExact));
    return isNumber ? scored.numberBlank(answers) : scored.textBlank(answers, isExact);
  }

  /** A gap is where the text has the response's name in brackets, or else where the response stands in the text. */
  private fillIn(type: string): Attempted {
    const names = this.responses.map(
      (each) =>
        plainTextOf(childrenOf(each, 'material').map(htmlOfMaterial).join('')) || each.attributes.ident,
    );
    const named = this.html.replace(/\[([^[\]]{1,100})\]/g, (whole, name: string) =>
      names.includes(name) ? gapMark(names.indexOf(name)) : whole,
    );
    const isInline =
      named === this.html &&
      this.pieces
        .slice(this.pieces.indexOf(0))
        .some((piece) => typeof piece === 'string' && plainTextOf(piece));
    const html = isInline
      ? this.pieces.map((piece) => (typeof piece === 'string' ? piece : gapMark(piece))).join('')
      : named;
    return scored.fillInQuestion(
      this.markdownOf(html),
      this.responses.map((response) => this.blank(response, type)),
    );
  }

  /** Nothing for an essay. */
  private ofType(type: string): Attempted | undefined {
    const name = type
      .replace(/_question$/, '')
      .replaceAll('_', ' ')
      .toLowerCase()
      .replace('text only', 'description');
    const [first] = this.responses;
    if (/match/i.test(type)) {
      const pairs = this.responses.map((response): [string, string] => [
        this.markdownOf(childrenOf(response, 'material').map(htmlOfMaterial).join('')),
        this.options(response).find(({ score }) => score > 0)?.text ?? '',
      ]);
      return scored.matchingQuestion(this.markdownOf(this.html), pairs);
    }
    const isEssay = /essay|long answer|short response/i.test(type);
    if (
      LACKING.test(type) ||
      first?.attributes.rcardinality === 'Ordered' ||
      /_(?:grp|xy)$/.test(first?.name ?? '') ||
      (!first && !isEssay)
    )
      return scored.lackingType(
        name || (first ? 'ordering or matching' : 'description'),
        contentOf('open', { stem: this.markdownOf(this.html) }),
      );
    if (!first || isEssay) return undefined;

    if (first.name === 'response_lid' && !/blanks/i.test(type)) {
      if (this.responses.length > 1)
        return scored.lackingType(name || 'several lists', this.fillIn(type).content);
      const own = childrenOf(first, 'material').map(htmlOfMaterial).join('');
      const isGap = this.html.includes(`[${plainTextOf(own)}]`);
      const html = isGap ? this.html.replace(`[${plainTextOf(own)}]`, '___') : this.html + own;
      const allowsSeveral =
        first.attributes.rcardinality === 'Multiple' ||
        /multiple.(?:answer|response)|multi-select/i.test(type);
      return scored.choiceQuestion(this.markdownOf(html), this.options(first), allowsSeveral);
    }
    const fillIn = this.fillIn(type);
    return fillIn.problem && !/blank|fib|short.answer|numeric/i.test(type) ? undefined : fillIn;
  }
}
