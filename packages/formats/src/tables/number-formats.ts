// Turns a sheet's formatted numbers into the text that Excel shows: 50%, not 0.5. read-excel-file keeps a
// cell's format to itself, so this is done to the XML before it reads it.
import { format, isDateFormat, isValidFormat } from 'numfmt';

/** Formats that a workbook names by number alone. Those that vary by region are left to the reader. */
const BUILT_IN: Record<string, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  48: '##0.0E+0',
};
const ENTITIES: Record<string, string> = { quot: '"', apos: "'", lt: '<', gt: '>', amp: '&' };
const DAYS_FROM_1900_TO_1904 = 1462;
const CELL_WITH_VALUE =
  /<(\w+:)?c(\s[^<>]*)>(?:<(?:\w+:)?f\b[^<>]*>(?:[^<>]*<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>([^<>]+)/g;

const tagsNamed = (xml: string, name: string) =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

const attribute = (tag: string, name: string) =>
  new RegExp(`\\s${name}="([^"]*)"`)
    .exec(tag)?.[1]
    ?.replace(/&(\w+);/g, (all, key: string) => ENTITIES[key] ?? all);

/** The format of each cell style, where it changes how a number reads. */
function formatsOf(styles: string): (string | undefined)[] {
  const part = (name: string) => styles.split(new RegExp(`</?(?:\\w+:)?${name}\\b`))[1] ?? '';
  const own = new Map(
    tagsNamed(part('numFmts'), 'numFmt').map((tag) => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode'),
    ]),
  );
  return (part('cellXfs').match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? []).map((tag) => {
    const id = attribute(tag, 'numFmtId') ?? '0';
    const code = own.get(id) ?? BUILT_IN[id];
    return code && !/^(general|@)$/i.test(code) && isValidFormat(code) ? code : undefined;
  });
}

/** Given a workbook's own XML and that of its styles, returns the rewrite for its rows. */
export function showingNumbers(workbook: string, styles: string): (rows: string) => string {
  const formats = formatsOf(styles);
  if (!formats.some(Boolean)) return (rows) => rows;
  const dayZero = /\sdate1904="(1|true)"/.test(workbook) ? DAYS_FROM_1900_TO_1904 : 0;

  return (rows) =>
    rows.replace(CELL_WITH_VALUE, (cell, prefix: string = '', attributes: string, stored: string) => {
      const code = formats[Number(attribute(attributes, 's') ?? 0)];
      if (!code || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
      const hasDay = isDateFormat(code) && !code.includes('[h');
      const shown = format(code, Number(stored) + (hasDay ? dayZero : 0))
        .replace(/\s+/g, ' ')
        .trim();
      const escaped = shown.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      return `<${prefix}c${attributes.replace(' t="n"', '')} t="str"><${prefix}v>${escaped}`;
    });
}
