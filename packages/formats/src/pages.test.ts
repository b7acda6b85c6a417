// The page count that prices an AI import.
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';

import { zipOf } from '../testing/reading';
import { countPages } from './pages';

async function pdfOf(pages, passwords) {
  const document = await PDFDocument.create();
  for (let page = 0; page < pages; page++) document.addPage();
  if (passwords) document.encrypt(passwords);
  return document.save();
}

it.each([
  ['paper.pdf', await pdfOf(2), 2],
  ['no-printing.pdf', await pdfOf(3, { ownerPassword: 'owner' }), 3],
  ['photo.JPEG', new Uint8Array(9), 1],
  ['notes.txt', Buffer.from('字'.repeat(3_000)), 1],
  ['notes.md', Buffer.from('a'.repeat(3_001)), 2],
  [
    'talk.pptx',
    zipOf({
      'ppt/slides/slide1.xml': '<a/>',
      'ppt/slides/slide2.xml': '<a/>',
      'ppt/slides/_rels/slide1.xml.rels': '',
    }),
    2,
  ],
  ['essay.docx', zipOf({ 'word/document.xml': '<w:p><w:t>0123456789</w:t></w:p>'.repeat(700) }), 3],
])('counts %s', async (name, bytes, pages) => expect(await countPages({ name, bytes })).toBe(pages));

it.each([
  ['book.pdf', await pdfOf(201), /201 pages/],
  ['locked.pdf', await pdfOf(1, { userPassword: 'secret' }), /password/],
  ['broken.pdf', Buffer.from('not a PDF'), /damaged/],
  ['broken.docx', Buffer.from('not a zip'), /damaged/],
  ['song.mp3', new Uint8Array(9), /not read/],
  ['empty.txt', new Uint8Array(), /empty/],
])('refuses %s', (name, bytes, cause) => expect(countPages({ name, bytes })).rejects.toThrow(cause));
