// Reads Excel 2003's "XML Spreadsheet", which many websites still hand out as .xls.
import { childOf, childrenOf, eachElement, textOf, type XmlElement } from '../../containers';
import type { Checkpoint } from '../../found';
import type { OpenedFile } from '../../reader';
import { textOfRuns, Workbook, type Font } from './sheet';

const SCRIPTS: Record<string, Font | undefined> = {
  Sup: { look: '', script: '^' },
  Sub: { look: '', script: '_' },
};

const runsOf = (node: XmlElement | string, font?: Font): { text: string; font?: Font }[] =>
  typeof node === 'string'
    ? [{ text: node, font }]
    : node.children.flatMap((child) => runsOf(child, SCRIPTS[node.name] ?? font));

export async function readXmlSpreadsheet(file: OpenedFile, checkpoint?: Checkpoint): Promise<Workbook> {
  const workbook = new Workbook();
  function addSheet(worksheet: XmlElement) {
    const name = worksheet.attributes.Name ?? '';
    if (textOf(childOf(worksheet, 'WorksheetOptions', 'Visible')).includes('Hidden'))
      return workbook.hiddenSheets.push(name);
    const sheet = workbook.addSheet(name);
    let row = 0;
    for (const cells of childrenOf(childOf(worksheet, 'Table'), 'Row')) {
      row = Number(cells.attributes.Index ?? row + 1);
      let column = 0;
      for (const cell of childrenOf(cells, 'Cell')) {
        const { Index = column + 1, MergeDown = 0, MergeAcross = 0 } = cell.attributes;
        column = Number(Index);
        sheet.add(row - 1, column - 1, textOfRuns(runsOf(childOf(cell, 'Data') ?? '')).text);
        sheet.merge(row - 1, column - 1, row - 1 + Number(MergeDown));
        column += Number(MergeAcross);
      }
    }
  }
  await eachElement(await file.text(), (name) => name === 'Worksheet', addSheet, checkpoint);
  return workbook;
}
