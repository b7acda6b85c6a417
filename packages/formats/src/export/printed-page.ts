// A page for the printer: its styles, and Markdown with typeset formulas and pictures inside. It loads and runs nothing.
import {
  isMediaId,
  lexMasked,
  maskAtoms,
  MEDIA_TYPES,
  mediaExtension,
  mediaIdsIn,
  Refusal,
  richTextToHtml,
  type HtmlParts,
} from '@aqb/domain';
import { toBase64 } from '@exodus/bytes/base64.js';

import { escapeHtml } from '../apps/assets';
import type { ReadPicture } from './moodle-parts';

export interface PrintTools {
  formula: HtmlParts['formula'];
  /** The style sheet that typeset formulas need, with its fonts inside. */
  formulaStyles: string;
  readPicture: ReadPicture;
}

/** A phone holds the whole page in memory several times over. */
const MOST_PICTURE_MB = 40;

// Blocks and floats only: WebKit ignores `break-inside` in flex and grid layouts.
const STYLES = `
@page { margin: 18mm 16mm; @bottom-center { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #555; } }
body { margin: 0; font: 10.5pt/1.45 system-ui, -apple-system, Roboto, sans-serif; color: #000; overflow-wrap: break-word; }
h1 { margin: 0 0 4pt; font-size: 17pt; line-height: 1.2; }
h2, h3, h4, h5, h6 { margin: 14pt 0 6pt; font-size: 11.5pt; break-after: avoid; }
p, ul, ol, pre, blockquote, .table { margin: 0 0 5pt; }
ul, ol { padding-inline-start: 18pt; }
pre, code { font: 9pt/1.4 ui-monospace, Menlo, monospace; }
pre { padding: 5pt 7pt; border: 0.5pt solid #999; border-radius: 3pt; white-space: pre-wrap; }
blockquote { padding-inline-start: 8pt; border-inline-start: 2pt solid #999; }
table { border-collapse: collapse; }
th, td { padding: 2pt 6pt; border: 0.5pt solid #777; }
tr, img, .katex-display { break-inside: avoid; }
img { display: block; max-width: 100%; max-height: 70mm; margin: 4pt 0; }
.katex { font-size: 1.1em; }
.katex-display { margin: 4pt 0; }
.katex-display > .katex { white-space: normal; }
.katex-display + br { display: none; }
.blank { display: inline-block; min-width: 32mm; padding-top: 7pt; border-bottom: 0.7pt solid; font-size: 7.5pt; color: #555; }
.quiet { color: #555; font-size: 9pt; }
header { margin-bottom: 14pt; padding-bottom: 8pt; border-bottom: 1pt solid; }
.name { float: right; }
.name i { display: inline-block; width: 60mm; border-bottom: 0.5pt solid #555; }
.entry { margin-bottom: 12pt; break-inside: avoid; }
.numbered { position: relative; padding-inline-start: 28pt; }
.number { position: absolute; inset-inline-start: 0; font-weight: 600; }
.option { position: relative; padding-inline-start: 20pt; box-sizing: border-box; }
.option p { margin-bottom: 3pt; }
.option img { max-height: 45mm; }
.short .option { display: inline-block; width: 50%; vertical-align: top; }
.letter { position: absolute; inset-inline-start: 0; top: 1pt; width: 12pt; border: 0.6pt solid; border-radius: 50%; font-size: 7.5pt; line-height: 12pt; text-align: center; }
.several .letter { border-radius: 2pt; }
.line { height: 22pt; border-bottom: 0.5pt solid #999; line-height: 30pt; }
.answer { margin-top: 5pt; padding-inline-start: 8pt; border-inline-start: 2pt solid #999; }
.answer .blank, .key .blank { min-width: 12mm; padding: 0; }
.key { break-before: page; }
.key h1 { margin-bottom: 12pt; }
.key .entry { margin-bottom: 5pt; }
.brief .entry { display: inline-block; width: 20%; margin: 0; }`;

export class PrintedPage {
  private pictureBytes = 0;

  constructor(private readonly tools: PrintTools) {}

  async htmlOf(markdown: string): Promise<string> {
    const pictures = new Map<string, string>();
    for (const id of mediaIdsIn(markdown)) {
      const bytes = await this.tools.readPicture(id);
      if (!bytes) continue;
      if ((this.pictureBytes += bytes.length) > MOST_PICTURE_MB * 2 ** 20)
        throw new Refusal(
          `Over ${MOST_PICTURE_MB} MB of pictures cannot be printed at once. Print a part at a time.`,
        );
      pictures.set(id, `data:${MEDIA_TYPES[mediaExtension(id)]};base64,${toBase64(bytes)}`);
    }
    const image = (source: string) => {
      const uri = pictures.get(source);
      return uri ? { uri } : { label: isMediaId(source) ? '[Missing picture]' : `[Picture at ${source}]` };
    };
    return richTextToHtml(lexMasked(maskAtoms(markdown)), {
      formula: this.tools.formula,
      image,
      passive: true,
    }).join('');
  }

  /** The title names the PDF. */
  whole(title: string, body: string): string {
    const styles = (body.includes('class="katex') ? this.tools.formulaStyles : '') + STYLES;
    return `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:">
<title>${escapeHtml(title)}</title><style>${styles}</style></head><body>${body}</body></html>`;
  }
}
