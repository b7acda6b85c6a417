// Whether a question points to a figure that it should show.
import { anyOf } from '../rich-text/atoms';
import type { QuestionContent } from './content';

const FIGURE =
  '(?:figure|diagram|picture|image|graph|photo(?:graph)?|illustration|chart|map|schematic|sketch|drawing|exhibit)s?';

/** The word alone is not enough: a lens forms an image, and Lincoln is a historical figure. */
const POINTS_TO_FIGURE = anyOf(
  [
    /\b(?:figure|fig\.|figura|abbildung|abb\.|diagram|exhibit) ?(?:[a-z]{1,2}-?)?\d/,
    new RegExp(`\\b(?:the|this) ${FIGURE},? (?:above|below|shown|shows|(?:on|to) the (?:left|right))\\b`),
    new RegExp(`\\b(?:(?<!of the )following|above|attached|accompanying|given) ${FIGURE}\\b(?! of speech)`),
    new RegExp(
      `\\b(?:in|on(?! the (?:map|chart))|from|see|refer(?:ring)? to|study|look at) (?:the|this) ${FIGURE} ?(?:[,.?:;)]|$)`,
    ),
    /\b(?:as )?(?:shown|pictured|illustrated|depicted) (?:above|below|here|in the (?:figure|diagram))\b|\(see (?:figure|diagram)/,
    /如图|如圖|[下上左右见該该][图圖](?![书書片像标層层形案])|(?<![视地意试企构版])[图圖](?:中|所示|示| ?\d)/,
    /\b(?:n?a|la|seguinte|siguiente) (?:figura|imagem|imagen) (?:abaixo|acima|a seguir|siguiente|adjunta|anterior)|\bci-(?:contre|dessous) (?:représente|montre)/,
    /\b(?:der|folgende) abbildung\b|hình (?:vẽ|bên|dưới|sau)|на рисунке/,
  ],
  'im',
);

export const citesFigure = (text: string): boolean => POINTS_TO_FIGURE.test(text);

/** A picture, or a drawing that was typed as code or as a table. */
const SHOWS_FIGURE = /!\[[^\]\n]*\]\(|^(?:```|\|)/m;

export const lacksFigure = ({ stem, options }: QuestionContent): boolean =>
  citesFigure(stem) && ![stem, ...options.map(({ text }) => text)].some((field) => SHOWS_FIGURE.test(field));
