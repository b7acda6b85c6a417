// Writes MathML, as equation editors put it into a page, as LaTeX.
import { childrenOf, descendantsOf, textOf, type XmlElement } from '../containers';

const ACCENTS = new Map(
  Object.entries({
    '→': 'vec',
    '⃗': 'vec',
    '⇀': 'vec',
    '¯': 'overline',
    '‾': 'overline',
    '^': 'hat',
    '~': 'tilde',
    '˙': 'dot',
  }),
);

const symbols = (text: string) => text.replace(/\\/g, '\\backslash ').replace(/[#$%&_{}]/g, '\\$&');

function texOf(element: XmlElement): string {
  const parts = childrenOf(element).map(texOf);
  const [first = '', second = '', third = ''] = parts;
  const { open = '(', close = ')', linethickness } = element.attributes;
  switch (element.name) {
    case 'mi':
    case 'mn':
    case 'mo': {
      const token = textOf(element)
        .replace(/[\u2061-\u2064]/g, '')
        .trim();
      return /^[a-z]{2,}$/i.test(token) ? `\\operatorname{${token}}` : symbols(token);
    }
    case 'mtext':
      return `\\text{${symbols(textOf(element))}}`;
    case 'mspace':
      return '\\ ';
    case 'mfrac':
      return parseFloat(linethickness ?? '') === 0
        ? `{${first} \\atop ${second}}`
        : `\\frac{${first}}{${second}}`;
    case 'msqrt':
      return `\\sqrt{${parts.join('')}}`;
    case 'mroot':
      return `\\sqrt[${second}]{${first}}`;
    case 'msup':
      return `{${first}}^{${second}}`;
    case 'msub':
      return `{${first}}_{${second}}`;
    case 'msubsup':
    case 'munderover':
      return `${first}_{${second}}^{${third}}`;
    case 'munder':
      return `\\underset{${second}}{${first}}`;
    case 'mover':
      return ACCENTS.has(second) ? `\\${ACCENTS.get(second)}{${first}}` : `\\overset{${second}}{${first}}`;
    case 'menclose':
      return element.attributes.notation === 'top' ? `\\overline{${parts.join('')}}` : parts.join('');
    case 'mfenced':
      return `\\left${symbols(open) || '.'}${parts.join(',')}\\right${symbols(close) || '.'}`;
    case 'mtable':
      return `\\begin{matrix}${parts.join(' \\\\ ')}\\end{matrix}`;
    case 'mtr':
      return parts.join(' & ');
    case 'semantics':
      return first;
    default:
      return parts.join('');
  }
}

export function texOfMathMl(math: XmlElement): string {
  const source = descendantsOf(math, 'annotation').find(({ attributes }) =>
    /tex$/i.test(attributes.encoding ?? ''),
  );
  return source ? textOf(source) : texOf(math) || textOf(math);
}
