// What Moodle XML and GIFT have in common: category paths, the formats of a text, and wildcards.
import { htmlOfText, withLineBreaks, type FileAssets, type FindPicture } from '../assets';

const OWN_CATEGORY = /^(?:Default for|Por defecto en|Standard für|Défaut pour|Padrão para|По умолчанию для) /;

/** From `$course$/top/Default for BIO1/Cells`. A slash in a name is doubled. */
export function folderOfCategory(path: string): string[] {
  const names = (path.match(/(?:[^/]|\/\/)+/g) ?? []).map((name) => name.replaceAll('//', '/').trim());
  for (const scaffold of [/^\$\w+\$$/, /^top$/, OWN_CATEGORY])
    if (scaffold.test(names[0] ?? '')) names.shift();
  return names;
}

/** A star stands for anything. At either end it can go; `\*` is a star itself. */
export const withoutWildcards = (answer: string): string =>
  answer
    .replace(/^\*+|(?<![\\*])\*+$/g, '')
    .replaceAll('\\*', '*')
    .trim();

const MARKDOWN_PICTURE = /(!\[[^[\]\n]*\]\()(@@PLUGINFILE@@[^()\s]*)/g;

export function markdownIn(
  text: string,
  format: string | undefined,
  assets: FileAssets,
  find?: FindPicture,
): string {
  if (format?.startsWith('plain')) return assets.markdownOf(htmlOfText(text));
  if (format !== 'markdown' || /^\s*<(?:p|div)\b/.test(text))
    return assets.markdownOf(format === 'html' ? text : withLineBreaks(text), find);
  return text
    .replace(
      MARKDOWN_PICTURE,
      (_, opening: string, address: string) => opening + assets.addressOf(address, find),
    )
    .replace(/<img\b[^<>]*>/gi, (picture) => assets.markdownOf(picture, find))
    .replace(/<br ?\/?>/gi, '\n')
    .trim();
}
