// PDF files, which are known by their first bytes whatever they are called.
import { strFromU8 } from 'fflate';

import { Refusal } from '@aqb/domain';

import type { FormatReader } from '../reader';
import { openPdfFile, readPdf } from './read-pdf';

export const pdfReader: FormatReader = {
  format: 'pdf',
  recognises: ({ head, extension, zipNames }) =>
    strFromU8(head.subarray(0, 5), true) === '%PDF-' || (extension === 'pdf' && !zipNames),

  async read(file, { host, checkpoint }) {
    const pdf = await openPdfFile(await file.read(0, file.size), host);
    try {
      const document = await readPdf(pdf, checkpoint);
      const hasText = document.blocks.some((block) => block.kind === 'table' || block.fontSize);
      if (!hasText) throw new Refusal('This PDF holds no text. A scan can be read by AI import in the app.');
      return document;
    } catch (error) {
      await pdf.close();
      throw error;
    }
  },
};
