// Reads a file the way the app does, and writes each result as one line that a test can compare.
import { strToU8, zipSync } from 'fflate';
import { describeProblem } from '@aqb/domain';

import { openMaterial, readMaterial, savePictures, sourceOfBytes, type FoundQuestion } from '../src';

type Files = Record<string, string | Uint8Array>;

export const sourcesOf = (files: Files) =>
  Object.entries(files).map(([name, content]) =>
    sourceOfBytes(name, typeof content === 'string' ? strToU8(content) : content),
  );

/** A picture's address is its size in bytes, as in `![](12.png)`. */
export async function readAll(files: Files) {
  const material = await openMaterial(sourcesOf(files));
  return savePictures(material, await readMaterial(material), async (pictures) =>
    pictures.map(({ bytes, extension }) => `${bytes.length}.${extension}`),
  );
}

export async function read(name: string, content: string | Uint8Array): Promise<FoundQuestion[]> {
  return (await readMaterial(await openMaterial(sourcesOf({ [name]: content })))).questions;
}

/** `stem [one / *two]`, `stem {accepted|also; second blank}`, `stem = reference`, or `line 3: problem`. */
export function brief({ line, question, problem }: FoundQuestion): string {
  if (problem) return `line ${line}: ${describeProblem(problem, question)}`;
  const { type, stem, options, correctKeys, blanks, referenceAnswer, explanation } = question;
  const answer = {
    choice: `[${options.map(({ key, text }) => (correctKeys.includes(key) ? '*' : '') + text).join(' / ')}]`,
    blank: `{${blanks.map(({ accepted }) => accepted.join('|')).join('; ')}}`,
    open: `= ${referenceAnswer}`,
  }[type];
  return `${stem} ${answer}${explanation && ` // ${explanation}`}`;
}

export const briefly = async (name: string, content: string | Uint8Array) =>
  (await read(name, content)).map(brief);

export const zipOf = (files: Files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );

/** A number may come with the index of its style in `formats`. */
type Cell = string | number | null | [value: number, style: number];

/** A format is the number of a built-in one, or its code as XML writes it. */
export function workbookOf(sheets: Record<string, Cell[][]>, formats: (number | string)[] = [0]): Uint8Array {
  const strings: string[] = [];
  const cellXml = (cell: Cell, place: string) =>
    typeof cell === 'string'
      ? `<c r="${place}" t="s"><v>${strings.push(`<si><t>${cell}</t></si>`) - 1}</v></c>`
      : typeof cell === 'number'
        ? `<c r="${place}"><v>${cell}</v></c>`
        : `<c r="${place}" s="${cell?.[1]}"><v>${cell?.[0]}</v></c>`;
  const codes = formats.map((code, at) =>
    typeof code === 'string' ? `<numFmt numFmtId="${164 + at}" formatCode="${code}"/>` : '',
  );
  const styles = formats.map((code, at) => `<xf numFmtId="${typeof code === 'string' ? 164 + at : code}"/>`);
  const rowXml = (cells: Cell[], row: number) =>
    `<row r="${row}">${cells.map((cell, at) => (cell === null ? '' : cellXml(cell, String.fromCharCode(65 + at) + row))).join('')}</row>`;
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="r${at}" Type="${relationships}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join('')}<Relationship Id="styles" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${codes.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${rows.map((cells, row) => (cells.length > 0 ? rowXml(cells, row + 1) : '')).join('')}</sheetData></worksheet>`,
      ]),
    ),
    'xl/sharedStrings.xml': `<sst>${strings.join('')}</sst>`,
  });
}
