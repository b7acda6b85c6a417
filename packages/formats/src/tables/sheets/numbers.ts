// Writes a stored number as Excel shows it: 50%, not 0.5.
import { format, isDateFormat, isValidFormat } from 'numfmt';

/** Formats that a workbook names by number alone. */
const BUILT_IN: Record<number, string> = {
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
  22: 'yyyy-mm-dd h:mm',
  32: 'h:mm',
  33: 'h:mm:ss',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  48: '##0.0E+0',
};
/** These vary by region, so they are written in the one way that cannot be misread. */
const isRegionalDate = (id: number) => id === 14 || (id >= 27 && id <= 36) || (id >= 50 && id <= 58);
const DAYS_FROM_1900_TO_1904 = 1462;
const LONGEST_FORMAT = 255;

export type ShowNumber = (stored: number) => string;

/** Excel keeps 15 digits; beyond them is binary noise, as in 0.30000000000000004. */
export const showGeneral: ShowNumber = (stored) => String(Number(stored.toPrecision(15)));

/** `own` is the workbook's code for the format, if it gives one. */
export function numberShower(id: number, own: string | undefined, countsFrom1904: boolean): ShowNumber {
  const code = id === 14 ? 'yyyy-mm-dd' : (own ?? BUILT_IN[id] ?? (isRegionalDate(id) ? 'yyyy-mm-dd' : ''));
  if (/^(general|@|)$/i.test(code) || code.length > LONGEST_FORMAT || !isValidFormat(code))
    return showGeneral;
  const dayZero = countsFrom1904 && isDateFormat(code) && !code.includes('[h') ? DAYS_FROM_1900_TO_1904 : 0;
  return (stored) =>
    format(code, stored + dayZero, { throws: false })
      .replace(/\s+/g, ' ')
      .trim();
}
