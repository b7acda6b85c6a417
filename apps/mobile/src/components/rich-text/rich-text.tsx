// A field of Markdown as the learner sees it.
import { countBlankMarks, maskAtoms, sectionsOf } from '@aqb/domain';
import { lazy, memo, startTransition, Suspense, useMemo, useState } from 'react';

import { textStyles } from '../../theme';
import { Button, Column } from '../kit';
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

interface SectionProps extends RichTextProps {
  /** How many blanks come before it, and how many its field has. */
  blanksBefore: number;
  blanks: number;
}

const Section = memo(function Section({
  markdown,
  size = 'body',
  passive = false,
  blanksBefore,
  blanks,
}: SectionProps) {
  const field = useMemo(
    () => maskAtoms(markdown, { before: blanksBefore, all: blanks }),
    [markdown, blanksBefore, blanks],
  );
  const props = { markdown, field, textStyle: SIZES[size], passive };
  if (!field.atoms.some(({ kind }) => kind === 'formula')) return <MarkedText {...props} />;
  return (
    <Suspense fallback={<MarkedText {...props} />}>
      <TypesetText {...props} />
    </Suspense>
  );
});

/** Several screens of a phone. */
const FIRST_SECTIONS = 4;

function numberSections(markdown: string) {
  let blanks = 0;
  const sections = sectionsOf(markdown).map((section) => {
    const blanksBefore = blanks;
    blanks += countBlankMarks(section);
    return { markdown: section, blanksBefore };
  });
  return { sections, blanks };
}

/** A long field is drawn in sections, so that a keystroke redraws only its own. */
export const RichText = memo(function RichText({ markdown, ...look }: RichTextProps) {
  const { sections, blanks } = useMemo(() => numberSections(markdown), [markdown]);
  const [count, setCount] = useState(FIRST_SECTIONS);
  if (sections.length === 1)
    return <Section {...look} markdown={markdown} blanksBefore={0} blanks={blanks} />;
  // A button cannot hold another.
  const shown = look.passive ? sections : sections.slice(0, count);
  return (
    <Column>
      {shown.map((section, index) => (
        <Section key={index} {...look} {...section} blanks={blanks} />
      ))}
      {shown.length < sections.length && (
        <Button
          variant="tinted"
          label="Show more"
          onPress={() => startTransition(() => setCount(2 * count))}
        />
      )}
    </Column>
  );
});
