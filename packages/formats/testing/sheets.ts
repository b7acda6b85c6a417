// Small workbooks in each format, with what only their own markup can say.
import CFB from 'cfb';

import { zipOf } from './reading';

/** Of a given size, by which a test tells it from the others. */
export const pngOf = (size: number) =>
  Uint8Array.from({ length: size }, (_, at) => [0x89, 0x50, 0x4e, 0x47][at] ?? 1);

const TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const links = (...targets: [kind: string, target: string][]) =>
  `<Relationships>${targets.map(([kind, target], at) => `<Relationship Id="r${at}" Type="${TYPES}/${kind}" Target="${target}"/>`).join('')}</Relationships>`;
const cell = (place: string, text: string, style = 0) =>
  `<c r="${place}" s="${style}" t="inlineStr"><is><t>${text}</t></is></c>`;

/*
 * The same sheet in each: a chapter merged down two rows, a power, a picture over the second question, the correct
 * options in bold, and a hidden sheet.
 */
export const XLSX_PARTS = {
  'xl/workbook.xml': `<workbook xmlns:r="r"><sheets><sheet name="One" r:id="r0"/><sheet name="Lists" state="hidden" r:id="r1"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': links(
    ['worksheet', 'worksheets/one.xml'],
    ['worksheet', '/xl/worksheets/one.xml'],
  ),
  'xl/styles.xml': `<styleSheet><fonts><font/><font><b/></font></fonts><cellXfs><xf fontId="0"/><xf fontId="1"/><xf numFmtId="9"/></cellXfs></styleSheet>`,
  'xl/sharedStrings.xml': `<sst><si><r><t>Is 10</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>3</t></r><r><t> odd?</t></r><rPh><t>ten</t></rPh></si></sst>`,
  'xl/worksheets/one.xml': `<worksheet><sheetData>
    <row r="1">${cell('A1', 'Chapter')}${cell('B1', 'Question')}${cell('C1', 'A')}${cell('D1', 'B')}</row>
    <row r="2">${cell('A2', 'Sums')}<c r="B2" t="s"><v>0</v></c>${cell('C2', 'Yes')}${cell('D2', 'No', 1)}</row>
    <row r="3">${cell('B3', 'How much is shaded?')}${cell('C3', 'All', 1)}<c r="D3" s="2"><v>0.5</v></c></row>
    </sheetData><mergeCells><mergeCell ref="A2:A3"/></mergeCells></worksheet>`,
  'xl/worksheets/_rels/one.xml.rels': links(['drawing', '../drawings/one.xml']),
  'xl/drawings/one.xml': `<wsDr><twoCellAnchor><from><col>1</col><colOff>0</colOff><row>1</row><rowOff>185000</rowOff></from>
    <to><col>1</col><colOff>9</colOff><row>2</row><rowOff>150000</rowOff></to><pic><blip r:embed="r0"/></pic></twoCellAnchor></wsDr>`,
  'xl/drawings/_rels/one.xml.rels': links(['image', '../media/square.png']),
  'xl/media/square.png': pngOf(12),
};

const odsCell = (content: string, attributes = '') =>
  `<table-cell ${attributes}><p>${content}</p></table-cell>`;

export const ODS_PARTS = {
  'content.xml': `<document-content><automatic-styles>
    <style name="up"><text-properties text-position="super 58%"/></style>
    <style name="key"><text-properties font-weight="bold"/></style>
    <style name="unseen"><table-properties display="false"/></style></automatic-styles>
    <table name="One"><table-row>${['Chapter', 'Question', 'A', 'B'].map((name) => odsCell(name)).join('')}</table-row>
    <table-row>${odsCell('Sums', 'number-rows-spanned="2"')}${odsCell('Is<s/>10<span style-name="up">3</span> odd?')}
      <table-cell><annotation><p>Check</p></annotation><p>Yes</p></table-cell>${odsCell('No', 'style-name="key"')}</table-row>
    <table-row><covered-table-cell/><table-cell><p>How much is shaded?</p><frame><image href="square.png"/></frame></table-cell>
      ${odsCell('All', 'style-name="key"')}${odsCell('50%')}<table-cell number-columns-repeated="16380"/></table-row>
    <table-row number-rows-repeated="1048573"><table-cell number-columns-repeated="16384"/></table-row></table>
    <table name="Lists" style-name="unseen"><table-row>${odsCell('Easy')}</table-row></table></document-content>`,
  'square.png': pngOf(12),
};

const words = (...values: number[]) => values.flatMap((value) => [value & 255, value >> 8]);
const bytesOf = (text: string) => [...text].map((letter) => letter.charCodeAt(0));
const record = (type: number, data: number[]) => [...words(type, data.length), ...data];
const label = (row: number, column: number, text: string, style = 0) =>
  record(0x204, [...words(row, column, style, text.length), 0, ...bytesOf(text)]);
const font = (weight: number, script: number) => record(0x31, words(200, 0, 0x7fff, weight, script, 0, 0, 0));
const style = (fontAt: number, format: number) => record(0xe0, words(fontAt, format, 0, 0, 0, 0, 0, 0, 0, 0));
const art = (type: number, instance: number, data: number[]) => [
  ...words(instance << 4, type, data.length, 0),
  ...data,
];
const zeros = (count: number) => Array<number>(count).fill(0);

/** The workbook stream of an .xls file. Its one shared string goes on in a second piece, in two-byte characters. */
export function xlsStream(): Uint8Array {
  const [start, end] = [record(0x809, words(0x600, 5)), record(0x0a, [])];
  const listed = (offset: number, name: string, state: number) =>
    record(0x85, [...words(offset, 0), state, 0, name.length, 0, ...bytesOf(name)]);
  const sheet = [
    start,
    ...['Chapter', 'Question', 'A', 'B'].map((name, column) => label(0, column, name)),
    [
      label(1, 0, 'Sums'),
      record(0xfd, words(1, 1, 0, 0, 0)),
      label(1, 2, 'Yes'),
      label(1, 3, 'No', 1),
    ].flat(),
    [
      label(2, 1, 'How much is shaded?'),
      label(2, 2, 'All', 1),
      record(0x27e, words(2, 3, 2, (50 << 2) | 3, 0)),
    ].flat(),
    record(0xec, [
      ...art(0xf00b, 1, words(0x4104, 1, 0)),
      ...art(0xf010, 0, words(0, 1, 0, 1, 250, 1, 9, 2, 200)),
    ]),
    record(0xe5, words(1, 1, 2, 0, 0)),
    end,
  ].flat();
  const globals = (length: number) =>
    [
      [start, font(400, 0), font(700, 0), font(400, 1), style(0, 0), style(1, 0), style(0, 9)],
      [listed(length, 'One', 0), listed(length + sheet.length, 'Lists', 1)],
      record(0xeb, art(0xf007, 6, [...zeros(36), ...art(0xf01e, 0x6e0, [...zeros(17), ...pngOf(12)])])),
      record(0xfc, [...words(1, 0, 1, 0, 11), 8, ...words(2), ...bytesOf('Is 1')]),
      record(0x3c, [1, ...words(...bytesOf('03 odd?'), 5, 2, 6, 0)]),
      end,
    ].flat(2);
  return Uint8Array.from([...globals(globals(0).length), ...sheet, ...start, ...end]);
}

export function compoundFileOf(name: string, stream: Uint8Array): Uint8Array {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, name, [...stream]);
  return Uint8Array.from(CFB.write(container, { type: 'array' }) as number[]);
}

export const SAMPLE_SHEETS = {
  'bank.xlsx': zipOf(XLSX_PARTS),
  'bank.ods': zipOf(ODS_PARTS),
  'bank.xls': compoundFileOf('Workbook', xlsStream()),
};
