// A field with formulas, typeset whole by KaTeX. This module is loaded when the first one is shown.
import 'katex/contrib/mhchem';

import {
  isMediaId,
  lexMasked,
  MEDIA_TYPES,
  mediaExtension,
  mediaIdsIn,
  richTextToHtml,
  toReadableText,
} from '@aqb/domain';
import katex from 'katex';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { embeddableUri, FormulaView } from '../../device/formula/formula-view';
import type { FormulaLook, FormulaTap } from '../../device/formula/page';
import { watchMediaUri } from '../../hooks/use-media-uri';
import { fonts, usePalette } from '../../theme';
import { ImageViewer } from '../images/image-viewer';
import { IMAGE_MISSING, remoteImageLabel } from '../images/picture';
import { type FieldViewProps, openLink } from './field-view';

export { FORMULA_STYLES } from '../../device/formula/page';

/** A preview is drawn again at each keystroke, while all but one of its formulas stay the same. */
const recent = new Map<string, string | undefined>();
const MOST_REMEMBERED = 10_000;

export function typeset(tex: string, displayMode: boolean): string | undefined {
  const key = `${displayMode}${tex}`;
  if (recent.has(key)) return recent.get(key);
  if (recent.size >= MOST_REMEMBERED) recent.clear();
  try {
    recent.set(key, katex.renderToString(tex, { displayMode, trust: false, strict: 'ignore', maxSize: 20 }));
  } catch {
    recent.set(key, undefined);
  }
  return recent.get(key);
}

/** Addresses for the page, by source. Null marks a stored image whose file is missing. */
type ImageUris = Record<string, string | null>;

function useImageUris(markdown: string) {
  const [uris, setUris] = useState<ImageUris>({});
  const add = (source: string, uri: string | null) => setUris((known) => ({ ...known, [source]: uri }));
  const stored = mediaIdsIn(markdown).join();
  useEffect(() => {
    const stops = mediaIdsIn(stored).map((id) =>
      watchMediaUri(id, async (uri) =>
        add(id, uri && (await embeddableUri(uri, MEDIA_TYPES[mediaExtension(id)]).catch(() => null))),
      ),
    );
    return () => stops.forEach((stop) => stop());
  }, [stored]);
  return { uris, loadRemote: (url: string) => add(url, url) };
}

function useLook({ fontFamily, fontSize, lineHeight }: FieldViewProps['textStyle']): FormulaLook {
  const { text, fill, hairline, tones } = usePalette();
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      '--size': `${fontSize * fontScale}px`,
      '--line': `${lineHeight * fontScale}px`,
      '--face': fontFamily,
      '--bold-face': fonts.semibold,
      '--mono-face': fonts.mono,
      '--text': text,
      '--fill': fill,
      '--hairline': hairline,
      '--accent': tones.accent.text,
      '--accent-tint': tones.accent.tint,
      '--wrong': tones.wrong.text,
      '--wrong-tint': tones.wrong.tint,
    }),
    [fontFamily, fontSize, lineHeight, fontScale, text, fill, hairline, tones],
  );
}

export function TypesetText({ markdown, field, textStyle, passive }: FieldViewProps) {
  const look = useLook(textStyle);
  const { uris, loadRemote } = useImageUris(markdown);
  const [zoomed, setZoomed] = useState<string>();

  const blocks = useMemo(() => {
    const image = (source: string) => {
      const uri = uris[source];
      if (uri) return { uri };
      return { label: !isMediaId(source) ? remoteImageLabel(source) : uri === null ? IMAGE_MISSING : '…' };
    };
    return richTextToHtml(lexMasked(field), { formula: typeset, image, passive });
  }, [field, uris, passive]);

  function tap(target: FormulaTap) {
    if ('link' in target) openLink(target.link);
    else if (uris[target.image]) setZoomed(uris[target.image] ?? undefined);
    else if (!isMediaId(target.image)) loadRemote(target.image);
  }

  return (
    <>
      <FormulaView
        blocks={blocks}
        look={look}
        spoken={toReadableText(markdown)}
        onTap={passive ? undefined : tap}
      />
      {zoomed && <ImageViewer uri={zoomed} label="Image" onClose={() => setZoomed(undefined)} />}
    </>
  );
}
