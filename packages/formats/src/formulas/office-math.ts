// Turns an equation of Word's own editor (Office Math, ECMA-376 part 1, 22.1) into LaTeX.
import { childOf, childrenOf, textOf, type XmlElement } from '../containers';
import {
  accented,
  fenced,
  grid,
  largeOperator,
  root,
  scripts,
  texOfName,
  texOfText,
  texOfWords,
} from './tex';

const ONE_SYMBOL = /^(?:[\p{L}\d.]+|\\[a-zA-Z]+ ?|.*[)\]])$/u;

const isOn = (flag: XmlElement | undefined) =>
  flag !== undefined && !/^(?:0|off|false)$/.test(flag.attributes.val ?? '');

function runTex(run: XmlElement, inAlignedRows: boolean): string {
  const typed = childrenOf(run, 't').map(textOf).join('');
  const text = inAlignedRows ? typed.replaceAll('&', '') : typed;
  const properties = childOf(run, 'rPr');
  if (isOn(childOf(properties, 'nor'))) return texOfWords(text);
  const alphabet = childOf(properties, 'scr')?.attributes.val;
  if (alphabet === 'double-struck') return `\\mathbb{${texOfText(text)}}`;
  if (alphabet === 'script') return `\\mathcal{${texOfText(text)}}`;
  return /^[pb]$/.test(childOf(properties, 'sty')?.attributes.val ?? '') ? texOfName(text) : texOfText(text);
}

export function officeMathToTex(element: XmlElement | undefined, inAlignedRows = false): string {
  if (!element || element.name.endsWith('Pr') || element.name === 'del') return '';
  const convert = (child?: XmlElement) => officeMathToTex(child, inAlignedRows || element.name === 'eqArr');
  const part = (name: string) => convert(childOf(element, name));
  const parts = (parent = element) => childrenOf(parent, 'e').map(convert);
  const setting = (name: string) => childOf(element, `${element.name}Pr`, name)?.attributes.val;
  const base = () => {
    const tex = part('e');
    return ONE_SYMBOL.test(tex) ? tex.trimEnd() : `{${tex}}`;
  };

  switch (element.name) {
    case 'r':
      return runTex(element, inAlignedRows);
    case 'f':
      return setting('type') === 'noBar'
        ? `{${part('num')}\\atop ${part('den')}}`
        : `\\frac{${part('num')}}{${part('den')}}`;
    case 'sSub':
    case 'sSup':
    case 'sSubSup':
      return base() + scripts(part('sub'), part('sup'));
    case 'sPre':
      return `{}${scripts(part('sub'), part('sup'))}${part('e')}`;
    case 'rad':
      return root(part('deg'), part('e'));
    case 'nary':
      return `${largeOperator(setting('chr') ?? '∫')}${scripts(part('sub'), part('sup'))} ${part('e')}`;
    case 'd':
      return fenced(
        setting('begChr') ?? '(',
        parts().join(texOfText(setting('sepChr') ?? '|')),
        setting('endChr') ?? ')',
      );
    case 'm':
      return grid(
        childrenOf(element, 'mr').map((row) => parts(row)),
        'c',
      );
    case 'eqArr':
      return grid(
        parts().map((row) => [row]),
        'l',
      );
    case 'acc':
      return accented(setting('chr') ?? '\u0302', part('e'));
    case 'bar':
      return `\\${setting('pos') === 'top' ? 'overline' : 'underline'}{${part('e')}}`;
    case 'groupChr': {
      const sign = setting('chr') ?? '⏟';
      if (setting('pos') === 'top') return accented(sign, part('e'));
      return sign === '⏟' ? `\\underbrace{${part('e')}}` : `\\underset{${texOfText(sign)}}{${part('e')}}`;
    }
    case 'limLow':
      return `\\underset{${part('lim')}}{${part('e')}}`;
    case 'limUpp':
      return `\\overset{${part('lim')}}{${part('e')}}`;
    case 'borderBox':
      return `\\boxed{${part('e')}}`;
    default:
      return childrenOf(element).map(convert).join('');
  }
}
