// Text in an unknown encoding: one library names it, and another decodes it.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

// The detector tries each encoding with the global decoder, and Expo's knows only UTF-8.
if ('HermesInternal' in globalThis) Object.assign(globalThis, { TextDecoder });

/** The encodings in which editors and spreadsheets save: the detector's name for each, and the decoder's. */
const LABELS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  ascii: 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp932: 'shift_jis',
  euc_jis_2004: 'euc-jp',
  cp949: 'euc-kr',
  cp874: 'windows-874',
  cp866: 'ibm866',
  'koi8-r': 'koi8-r',
  'iso8859-2': 'iso-8859-2',
  'mac-roman': 'macintosh',
  ...Object.fromEntries([...'012345678'].map((digit) => [`cp125${digit}`, `windows-125${digit}`])),
};

/** What the detector reads at most. It takes far longer than decoding. */
const SAMPLE_BYTES = 200_000;

export function decoderFor(bytes: Uint8Array): InstanceType<typeof TextDecoder> {
  // Plain ASCII says nothing, and a long file may have its first accent far down.
  let start = 0;
  while (start < bytes.length && (bytes[start] ?? 0) < 0x80) start++;
  const sample = bytes.subarray(start > SAMPLE_BYTES / 2 && start < bytes.length ? (start - 1_000) & ~1 : 0);
  const options = { includeEncodings: Object.keys(LABELS), compatNames: false, maxBytes: SAMPLE_BYTES };
  return new TextDecoder(LABELS[chardet.detect(sample, options).encoding ?? 'utf-8']);
}
