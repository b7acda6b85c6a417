// A note's Markdown on a card. A long one is drawn a section at a time, and an edit redraws only its own.
import { sectionsOf } from '@aqb/domain';
import { startTransition, useDeferredValue, useMemo, useState } from 'react';

import { Button, Card, Text } from '../../components/kit';
import { RichText } from '../../components/rich-text';

const FIRST_SECTIONS = 4;

export function NoteBody({ markdown }: { markdown: string }) {
  const shown = useDeferredValue(markdown);
  const sections = useMemo(() => sectionsOf(shown), [shown]);
  const [count, setCount] = useState(FIRST_SECTIONS);
  return (
    <Card>
      {shown.trim() === '' ? (
        <Text color="secondary">Nothing written yet.</Text>
      ) : (
        sections.slice(0, count).map((section, index) => <RichText key={index} markdown={section} />)
      )}
      {sections.length > count && (
        <Button
          variant="tinted"
          label="Show more"
          onPress={() => startTransition(() => setCount(2 * count))}
        />
      )}
    </Card>
  );
}
