// Turns one card into a question. Whatever its note holds reaches the question, if need be in the explanation.
import { contentOf, LIMITS, type QuestionContent } from '@aqb/domain';

import { choiceOf, NO_ANSWER } from '../../answers';
import type { Attempted } from '../../found';
import { escapeHtml, plainTextOf, type FileAssets } from '../assets';
import { GAP_MARK } from '../gaps';
import { joinParagraphs } from '../labelled';
import type { CardDesign } from './card-design';
import { choiceInFields } from './choice-fields';
import {
  CLOZE_OPENING,
  clozeContent,
  clozeNumbersIn,
  clozePartsOf,
  concealed,
  revealed,
  type Deletion,
} from './cloze';
import type { NoteType } from './collection';
import { withLatexAsHtml } from './latex';
import { occlusionOf } from './occlusion';
import { fill, type Side } from './template';
import { typedChoice } from './typed-choice';

export const SOUND = /\[sound:([^[\]]{1,500})\]/g;
/** No file holds this much, so only a template that repeats a field gets here, and is then refused. */
const LONGEST_SIDE = LIMITS.fileBytes;
const LONGEST_TYPED_ANSWER = 200;
const EMPTY = /^(?:\s|&nbsp;|<\/?(?:br|div)\s*\/?>)*$/i;
/** A sort number or an id, which says nothing to a learner. */
const BOOKKEEPING = /^(?:[\d\s.-]*|(?=(?:\D*\d){4})[\w-]{16,80})$/;
/** Japanese with its reading: `漢字[かんじ]`. */
const READING = / ?([^ >[\]]{1,40})\[([^[\]]{1,80})\]/g;

function filtered(html: string, filter: string): string {
  if (filter === 'text') return escapeHtml(plainTextOf(html));
  const spelling = { furigana: '$1($2)', kanji: '$1', kana: '$2' }[filter];
  return typeof spelling === 'string' ? html.replaceAll('&nbsp;', ' ').replace(READING, spelling) : html;
}

/** Many templates repeat the front above the answer. */
function withoutLinesOf(front: string, back: string): string {
  const unmatched = new Set(front.split('\n').filter(Boolean));
  const lines = back.split('\n').filter((line) => !unmatched.delete(line));
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export class CardReader {
  private readonly values: string[];
  /** The fields that the question has taken so far. */
  private readonly used = new Set<number>();
  private readonly hidden: Deletion[] = [];
  private readonly clozeFields = new Set<number>();
  private typedField?: number;
  private repeatsFront = false;

  constructor(
    private readonly note: { type: NoteType; values: string[] },
    private readonly design: CardDesign,
    /** Its cloze number. */
    private readonly number: number,
    private readonly assets: FileAssets,
  ) {
    this.values = note.values
      .map((html) => html.replace(SOUND, ''))
      .map((html) => (EMPTY.test(html) ? '' : html));
  }

  /** Nothing for a card that has an empty front in Anki too. */
  read(): Attempted | undefined {
    const special = this.occluded() ?? this.chosen();
    if (special) return special;

    const front = this.front();
    if (front === undefined) return this.heard();
    if (this.hidden.length > 0) {
      const whole = () => this.markdown([...this.clozeFields].map((at) => this.shown(at)).join('<br>'));
      const extra = joinParagraphs([this.back(front), this.rest()]);
      return { content: clozeContent(front, this.hidden, whole, extra) };
    }
    const content = this.typed(front) ?? this.answered(front);
    return { content, problem: content.type === 'open' && !content.referenceAnswer ? NO_ANSWER : undefined };
  }

  private markdown(html: string): string {
    return this.assets.markdownOf(withLatexAsHtml(html, this.note.type.preamble, this.assets.find));
  }

  private shown(at: number): string {
    this.used.add(at);
    return revealed(clozePartsOf(this.values[at] ?? ''));
  }

  private asked(at: number): string {
    const before = this.hidden.length;
    const html = concealed(clozePartsOf(this.values[at] ?? ''), this.number, this.hidden);
    if (this.hidden.length === before) return '';
    this.used.add(at);
    this.clozeFields.add(at);
    return html;
  }

  private filled(side: Side, htmlOf: (at: number, filters: string[]) => string): string {
    const { fields } = this.note.type;
    const has = (name: string) =>
      name === `c${this.number}` || !EMPTY.test(this.note.values[fields.indexOf(name)] ?? '');
    const html = (name: string, filters: string[]) => {
      const at = fields.indexOf(name);
      return this.values[at] ? filters.reduceRight(filtered, htmlOf(at, filters)) : '';
    };
    return this.markdown(fill(side, { has, html }, LONGEST_SIDE));
  }

  private unused(places: Iterable<number>): number[] {
    return [...places].filter((at) => !this.used.has(at) && !BOOKKEEPING.test(this.values[at] ?? ''));
  }

  /** The first field that this side leaves to a script or a button. */
  private withheldBy(side: Side): number | undefined {
    return this.unused(this.design.unshown).find((at) => side.named.has(this.note.type.fields[at] ?? ''));
  }

  private front(): string | undefined {
    const { isCloze } = this.note.type;
    const front = this.filled(this.design.front, (at, filters) => {
      if (filters.some((filter) => filter.startsWith('type'))) this.typedField = at;
      else if (!filters.includes('cloze-only'))
        return filters.includes('cloze') ? this.asked(at) : this.shown(at);
      return '';
    });
    if (isCloze ? this.hidden.length > 0 : this.used.size > 0 && front) return front;
    const at = isCloze
      ? this.values.findIndex((html) => clozeNumbersIn(html).includes(this.number))
      : (this.withheldBy(this.design.front) ?? -1);
    return at < 0 ? undefined : this.markdown(isCloze ? this.asked(at) : this.shown(at));
  }

  private back(front: string): string {
    const onFront = new Set(this.used);
    const back = this.filled(this.design.back, (at, filters) => {
      this.repeatsFront ||= onFront.has(at);
      const isOtherCard = filters.includes('cloze') && CLOZE_OPENING.test(this.values[at] ?? '');
      return isOtherCard || this.clozeFields.has(at) ? '' : this.shown(at);
    });
    return (this.repeatsFront && withoutLinesOf(front, back)) || (this.used.size > onFront.size ? back : '');
  }

  /** The fields that are left, each under its name. */
  private rest(places: Iterable<number> = this.design.unshown): string {
    // Decks keep the same words again in other colours.
    const wordsIn = (at: number) => this.values[at]?.replace(/<(?!img)[^<>]*>/g, '');
    const isTaken = (at: number) => [...this.used].some((other) => wordsIn(other) === wordsIn(at));
    const left = this.unused(places).filter(
      (at) => !isTaken(at) && !CLOZE_OPENING.test(this.values[at] ?? ''),
    );
    return joinParagraphs(
      left.map((at) => {
        const name = this.note.type.fields[at] ?? '';
        const text = this.markdown(this.shown(at));
        return text && /\p{L}/u.test(name) ? `${this.markdown(`<b>${escapeHtml(name)}</b>`)}\n${text}` : text;
      }),
    );
  }

  private answered(stem: string): QuestionContent {
    const before = this.used.size;
    let referenceAnswer = this.back(stem);
    const withheld = this.used.size === before ? this.withheldBy(this.design.back) : undefined;
    if (withheld !== undefined) referenceAnswer = this.markdown(this.shown(withheld));
    const content = typedChoice(stem, referenceAnswer) ?? contentOf('open', { stem, referenceAnswer });
    return { ...content, explanation: joinParagraphs([content.explanation, this.rest()]) };
  }

  /** A card on which the answer is typed is a fill-in. */
  private typed(stem: string): QuestionContent | undefined {
    const html = this.values[this.typedField ?? -1] ?? '';
    const answer = plainTextOf(html);
    if (!answer || answer.length > LONGEST_TYPED_ANSWER || /_{3}[^_]+_{3}/.test(stem)) return undefined;
    const back = withoutLinesOf(this.markdown(/<img/i.test(html) ? '' : html), this.back(stem));
    const explanation = joinParagraphs([back, this.rest()]);
    return contentOf('blank', { stem, blanks: [{ accepted: [answer] }], explanation });
  }

  private heard(): Attempted | undefined {
    const { type, values } = this.note;
    const hasSound = type.fields.some(
      (name, at) => this.design.front.named.has(name) && values[at]?.includes('[sound:'),
    );
    if (!hasSound || type.isCloze) return undefined;
    const content = contentOf('open', {
      stem: '🔊',
      referenceAnswer: this.back(''),
      explanation: this.rest(),
    });
    return { content, problem: { code: 'unsupportedType', type: 'listening' } };
  }

  private occluded(): Attempted | undefined {
    const occlusion = occlusionOf(this.note.type.fields, this.values, this.number, this.assets);
    if (!occlusion) return undefined;
    for (const at of occlusion.fields) this.used.add(at);
    const above = this.fieldsOn(this.design.front);
    const stem = this.markdown(`${above}${occlusion.front ?? ''}`) || '?';
    const referenceAnswer = this.markdown(`${occlusion.back ?? ''}${this.fieldsOn(this.design.back)}`);
    const content = contentOf('open', { stem, referenceAnswer, explanation: this.rest() });
    return { content, problem: occlusion.front ? undefined : { code: 'lostFigure' } };
  }

  private chosen(): Attempted | undefined {
    const fields = this.design.choice;
    const choice = fields && choiceInFields(fields, this.values);
    if (!choice) return undefined;
    for (const at of [...fields.options, fields.key]) this.used.add(at);
    // Some such note types mark the place of the answer with a deletion.
    const asked = (at: number) => this.asked(at).replace(GAP_MARK, '___') || this.shown(at);
    const stem = this.markdown(
      this.fieldsOn(this.design.front, asked) || asked(this.unused(this.values.keys())[0] ?? -1),
    );
    const options = choice.options.map((html) => this.markdown(html));
    const explanation = joinParagraphs([
      this.markdown(this.fieldsOn(this.design.back)),
      this.rest(this.values.keys()),
    ]);
    return { content: { ...choiceOf(stem, options, choice.picks), explanation } };
  }

  /** The fields that a side shows and the question has not taken, without the template around them. */
  private fieldsOn({ shown }: Side, htmlOf = (at: number) => this.shown(at)): string {
    const places = this.unused([...shown].map((name) => this.note.type.fields.indexOf(name)));
    return places.map((at) => `<div>${htmlOf(at)}</div>`).join('');
  }
}
