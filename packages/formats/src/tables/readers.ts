// The formats that hold rows.
import { Refusal } from '@aqb/domain';

import { openQuestionFile, openText } from '../question-file';
import type { FormatReader } from '../reader';

const xlsxReader: FormatReader = {
  format: 'xlsx',
  recognises: ({ zipNames }) => !!zipNames?.includes('xl/workbook.xml'),
  async read(file, { checkpoint }) {
    const opened = await openQuestionFile({ name: '', bytes: await file.read(0, file.size) }, checkpoint);
    return { kind: 'rows', tables: opened.kind === 'tables' ? opened.tables : [] };
  },
};

const delimitedReader: FormatReader = {
  format: 'csv',
  recognises: async (file) =>
    !file.zipNames && (await openText(await file.text(), file.extension)).kind === 'tables',
  async read(file, { checkpoint }) {
    const opened = await openText(await file.text(), file.extension, checkpoint);
    if (opened.kind !== 'tables') throw new Refusal('This file holds no table.');
    return { kind: 'rows', tables: opened.tables };
  },
};

export const TABLE_READERS: FormatReader[] = [xlsxReader, delimitedReader];
