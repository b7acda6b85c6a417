// Word's fields. Most store the text that they show; these few store only a code.
import type { Run, TextStyle } from '../blocks';
import { childOf, type XmlElement } from '../containers';
import { equationFieldToTex, SCRIPT_MARKS } from '../formulas/equation-field';
import { fromSymbolFont, symbolFontOf } from '../symbol-fonts';

export interface Field {
  code: string;
  /** The settings of a form's control. */
  control?: XmlElement;
}

/** The brackets and commas that give an equation its structure count the same in any style. */
export function markedCode(code: string, { script }: TextStyle): string {
  if (!script || code.includes('\\')) return code;
  return code.replace(/[^(),]+/g, (text) =>
    /^\s*(?:eq\s*)?$/i.test(text) ? text : SCRIPT_MARKS[script] + text + SCRIPT_MARKS.end,
  );
}

export function runOfField({ code, control }: Field): Run | undefined {
  const [, name = '', rest = ''] = /^\s*([a-z]+)([^]*)/i.exec(code) ?? [];
  switch (name.toUpperCase()) {
    case 'EQ': {
      const tex = equationFieldToTex(rest);
      if (tex === undefined) return { kind: 'lost', what: 'equation' };
      return tex ? { kind: 'formula', tex } : undefined;
    }
    case 'SYMBOL': {
      const sign = String.fromCharCode(parseInt(rest) || 32);
      const font = symbolFontOf(/"([^"]+)"/.exec(rest)?.[1] ?? '');
      return { kind: 'text', text: font ? fromSymbolFont(sign, font) : sign };
    }
    case 'FORMCHECKBOX': {
      const state = childOf(control, 'checkBox', 'checked') ?? childOf(control, 'checkBox', 'default');
      return { kind: 'text', text: state && !/^(?:0|false)$/.test(state.attributes.val ?? '') ? '☒' : '☐' };
    }
    default:
      return undefined;
  }
}
