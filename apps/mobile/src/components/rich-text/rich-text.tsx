// A field of Markdown as the learner sees it.
import { maskAtoms } from '@aqb/domain';
import { lazy, memo, Suspense, useMemo } from 'react';

import { textStyles } from '../../theme';
import { MarkedText } from './marked-text';

const SIZES = { body: textStyles.body, large: { ...textStyles.body, fontSize: 17, lineHeight: 25 } };

// KaTeX and its fonts are large. Until they arrive, or if they cannot, formulas show as Unicode.
const TypesetText = lazy(() =>
  import('./typeset-text').then(
    (loaded) => ({ default: loaded.TypesetText }),
    () => ({ default: MarkedText }),
  ),
);

interface RichTextProps {
  markdown: string;
  /** `large` is for a question's stem. */
  size?: keyof typeof SIZES;
  /** Set it inside a button, such as an option: links and images then leave taps to that button. */
  passive?: boolean;
}

export const RichText = memo(function RichText({ markdown, size = 'body', passive = false }: RichTextProps) {
  const field = useMemo(() => maskAtoms(markdown), [markdown]);
  const props = { markdown, field, textStyle: SIZES[size], passive };
  if (!field.atoms.some(({ kind }) => kind === 'formula')) return <MarkedText {...props} />;
  return (
    <Suspense fallback={<MarkedText {...props} />}>
      <TypesetText {...props} />
    </Suspense>
  );
});
