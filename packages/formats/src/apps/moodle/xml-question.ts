// One `<question>` of Moodle XML.
import { contentOf, mediaFileName, mediaIdsIn } from '@aqb/domain';
import { fromBase64 } from '@exodus/bytes/base64.js';

import { truthOf } from '../../answers';
import { childOf, childrenOf, descendantsOf, markupOf, textOf, type XmlElement } from '../../containers';
import { withMatching } from '../../export/matching';
import { clozeHtml, moodleHtml } from '../../export/moodle-html';
import type { Attempted } from '../../found';
import { decodedAddress, escapeHtml, type FileAssets, type FindPicture } from '../assets';
import { gapMark } from '../gaps';
import { joinParagraphs } from '../labelled';
import * as scored from '../scored-answers';
import { markdownIn, withoutWildcards } from './conventions';
import { embeddedQuestion, splitEmbedded } from './embedded-answers';

/** As Moodle's own screens call them. */
const TYPE_NAMES = new Map(
  Object.entries({
    ddwtos: 'drag and drop into text',
    gapselect: 'select missing words',
    ddimageortext: 'drag and drop onto image',
    ddmarker: 'drag and drop markers',
    calculatedsimple: 'calculated',
    calculatedmulti: 'calculated',
    randomsamatch: 'random short-answer matching',
  }),
);
/** Moodle fills in all three with a stock sentence, in the language of its site. */
const COMBINED_FEEDBACK = ['correctfeedback', 'partiallycorrectfeedback', 'incorrectfeedback'];
const LONGEST_STOCK_SENTENCE = 60;

/** Some writers leave out the inner `<text>`. */
export function rawText(element: XmlElement | undefined): string {
  const text = childOf(element, 'text');
  return (
    text ? markupOf(text) : (element?.children.filter((node) => typeof node === 'string').join('') ?? '')
  ).trim();
}

const isOn = (text: string) => /^(?:1|true)$/i.test(text);

async function decoded(base64: string): Promise<Uint8Array | undefined> {
  try {
    return fromBase64(base64.replace(/\s+/g, ''));
  } catch {
    return undefined;
  }
}

export class XmlQuestion {
  private readonly files: XmlElement[];
  private readonly stemField: XmlElement | undefined;

  constructor(
    private readonly element: XmlElement,
    /** Its place in the file, which keeps its pictures apart from others of the same name. */
    private readonly place: number,
    private readonly assets: FileAssets,
  ) {
    this.stemField = childOf(element, 'questiontext');
    this.files = scored.fewEnough(descendantsOf(element, 'file'));
  }

  setting(name: string): string {
    return rawText(childOf(this.element, name));
  }

  read(): Attempted {
    const type = this.element.attributes.type?.toLowerCase() ?? '';
    const general = this.markdown(childOf(this.element, 'generalfeedback'));
    if (type === 'essay') {
      const forGraders = this.markdown(childOf(this.element, 'graderinfo'));
      const answer =
        forGraders ||
        general ||
        this.answers()
          .map(({ text }) => text)
          .join('');
      return scored.withExplanation(scored.openQuestion(this.stem(), answer), forGraders && general);
    }
    const combined = COMBINED_FEEDBACK.map((name) => this.markdown(childOf(this.element, name)));
    const own = combined.filter(
      (text) => text.length > LONGEST_STOCK_SENTENCE || (!combined[1] && /\d/.test(text)),
    );
    const { content, problem } = scored.withExplanation(this.ofType(type), general, ...own);
    return { content: withMatching(content, this.setting('matching')), problem };
  }

  private finder(field: XmlElement | undefined): FindPicture {
    return (address) => {
      const name = decodedAddress(address.replace(/\?.*/, '')).split('/').at(-1);
      const file = [...childrenOf(field, 'file'), ...this.files].find(
        ({ attributes }) => attributes.name === name,
      );
      if (!file) return undefined;
      const base64 = textOf(file);
      return { name: `${this.place}/${this.files.indexOf(file)}/${name}`, read: () => decoded(base64) };
    };
  }

  /** Our own export keeps the Markdown beside the HTML. It counts only while the HTML is still made from it. */
  private ownMarkdown(
    field: XmlElement | undefined,
    isUnchanged: (markdown: string) => boolean,
  ): string | undefined {
    const markdown = textOf(childOf(field, 'markdown'));
    if (!markdown || !isUnchanged(markdown)) return undefined;
    for (const name of mediaIdsIn(markdown).map(mediaFileName)) {
      const picture = this.finder(field)(name);
      if (picture) this.assets.keep(name, picture);
    }
    return markdown;
  }

  private converted(text: string, field: XmlElement | undefined): string {
    return markdownIn(text, field?.attributes.format, this.assets, this.finder(field));
  }

  private markdown(field: XmlElement | undefined): string {
    const text = rawText(field);
    return (
      this.ownMarkdown(field, (markdown) => moodleHtml(markdown) === text) ?? this.converted(text, field)
    );
  }

  /** Before version 2, a question had one picture, outside its text. */
  private stem(): string {
    const [name, base64] = [this.setting('image'), this.setting('image_base64')];
    const find = () => ({ name: `${this.place}/${name}`, read: () => decoded(base64) });
    const picture = name && base64 && this.assets.markdownOf(`<img src="${escapeHtml(name)}">`, find);
    return joinParagraphs([
      this.markdown(this.stemField) || this.converted(this.setting('name'), undefined),
      picture,
    ]);
  }

  private answers(textIn = (answer: XmlElement) => this.markdown(answer)): scored.ScoredAnswer[] {
    return scored.fewEnough(childrenOf(this.element, 'answer')).map((answer) => ({
      text: textIn(answer),
      score: scored.numberIn(answer.attributes.fraction ?? rawText(childOf(answer, 'fraction'))) || 0,
      feedback: this.markdown(childOf(answer, 'feedback')),
      tolerance: scored.numberIn(rawText(childOf(answer, 'tolerance'))),
    }));
  }

  private ofType(type: string): Attempted {
    switch (type) {
      case 'multichoice':
      case 'multichoiceset':
      case 'oumultiresponse': {
        const answers = this.answers();
        // Some writers never say that several answers are wanted, but then none alone has the full score.
        const isSingle =
          type === 'multichoice' &&
          isOn(this.setting('single') || '1') &&
          answers.some(({ score }) => score >= 100);
        return scored.choiceQuestion(this.stem(), answers, !isSingle);
      }
      case 'truefalse': {
        const answers = this.answers(rawText);
        const at = answers.findIndex(({ score }) => score > 0);
        const truth = at < 0 ? undefined : (truthOf(answers[at]?.text.toUpperCase() ?? '', true) ?? at === 0);
        return scored.trueOrFalseQuestion(
          this.stem(),
          truth,
          answers.map(({ feedback }) => feedback),
        );
      }
      case 'shortanswer':
      case 'numerical': {
        const answers = this.answers((answer) => withoutWildcards(rawText(answer)));
        const blank =
          type === 'numerical'
            ? scored.numberBlank(answers)
            : scored.textBlank(answers, isOn(this.setting('usecase')));
        const unit = rawText(descendantsOf(this.element, 'unit_name')[0]);
        const stem = unit ? `${this.stem()} (${this.converted(unit, undefined)})` : this.stem();
        return scored.withExplanation(scored.fillInQuestion(stem, [blank]), scored.feedbackOn(answers));
      }
      case 'cloze':
      case 'multianswer':
        return this.cloze();
      case 'matching':
      case 'match':
      case 'ddmatch': {
        const pairs = childrenOf(this.element, 'subquestion');
        return scored.matchingQuestion(
          this.stem(),
          pairs.map((pair) => [this.markdown(pair), this.markdown(childOf(pair, 'answer'))]),
        );
      }
      case 'ddwtos':
      case 'gapselect':
        return scored.lackingType(TYPE_NAMES.get(type) ?? type, this.missingWords().content);
      default: {
        const referenceAnswer = joinParagraphs(
          this.answers().map(({ text, score }) => (score > 0 ? text : '')),
        );
        return scored.lackingType(
          TYPE_NAMES.get(type) ?? type,
          contentOf('open', { stem: this.stem(), referenceAnswer }),
        );
      }
    }
  }

  private cloze(): Attempted {
    const { marked, parts } = splitEmbedded(rawText(this.stemField));
    const question = embeddedQuestion(marked, parts, (text) => this.converted(text, this.stemField));
    const stem = this.ownMarkdown(this.stemField, (markdown) => clozeHtml(markdown, parts.length) === marked);
    return stem ? { ...question, content: { ...question.content, stem } } : question;
  }

  /** `[[2]]` is a gap for the second of the words on offer. */
  private missingWords(): Attempted {
    const words = [...childrenOf(this.element, 'dragbox'), ...childrenOf(this.element, 'selectoption')].map(
      rawText,
    );
    const marked = rawText(this.stemField).replace(/\[\[(\d+)\]\]/g, (_, number: string) =>
      gapMark(Number(number) - 1),
    );
    const stem = this.converted(`${marked}<p>(${[...words].sort().join(' / ')})</p>`, this.stemField);
    return scored.fillInQuestion(
      stem,
      words.map((word) => ({ accepted: [word] })),
    );
  }
}
