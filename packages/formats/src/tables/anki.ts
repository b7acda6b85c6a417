// Anki's "Notes in Plain Text" export: `#name:value` lines, then one note to a row.
import type { Checkpoint } from '../found';

import { bestDelimiter, parseDelimited } from './delimited';
import { usualWidth, type ColumnRole, type Table } from './table';

const SETTINGS = /^(?:#(?:separator|html|tags|columns|notetype|deck|if matches|\w+ column):.*\n+)+/i;
const SEPARATORS: Record<string, string> = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  pipe: '|',
  colon: ':',
  space: ' ',
};
const COLUMN_SETTINGS: Record<string, ColumnRole> = {
  tags: 'tags',
  deck: 'folder',
  notetype: 'ignored',
  guid: 'ignored',
};

/** Line breaks and spaces as Anki's editor writes them. */
const EDITOR_MARK = /[^\s"`]<br ?\/?>[^\s"`]|<\/div><div>|\w&nbsp;/;
/** Any other `<` is text, which Anki would have escaped: the cards may be about HTML. */
const FOREIGN_TAG = /<(?!\/?(?:br|div|span|font|img|b|i|u|strong|em|su[bp]|[ou]l|li)[\s/>])/i;

export const isAnkiExport = (text: string): boolean => SETTINGS.test(text);

/** An older Anki wrote no settings above its tab-separated notes, so only their HTML gives it away. */
export const holdsAnkiHtml = (text: string): boolean => EDITOR_MARK.test(text) && !FOREIGN_TAG.test(text);

export async function readAnkiExport(text: string, checkpoint?: Checkpoint): Promise<Table> {
  const head = SETTINGS.exec(text)?.[0] ?? '';
  const setting = (name: string) => new RegExp(`^#${name}:(.*)`, 'im').exec(head)?.[1]?.toLowerCase();
  const body = text.slice(head.length);
  const separator = setting('separator') ?? '';
  const delimiter = SEPARATORS[separator.trim()] ?? (separator || bestDelimiter(body).delimiter);
  const rows = await parseDelimited(body, delimiter, head.split('\n').length, checkpoint);

  const given: (ColumnRole | undefined)[] = [];
  for (const [name, role] of Object.entries(COLUMN_SETTINGS)) {
    const column = Number(setting(`${name} column`));
    if (column > 0) given[column - 1] = role;
  }
  // A note's first two fields are its front and back; any others add to the back.
  const fields: ColumnRole[] = ['stem', 'answer'];
  const roles = Array.from(
    { length: usualWidth(rows) },
    (_, column) => given[column] ?? fields.shift() ?? 'explanation',
  );
  return {
    rows,
    header: -1,
    roles,
    spacedTags: true,
    cells: setting('html')?.trim() === 'true' ? 'html' : 'plain',
  };
}
