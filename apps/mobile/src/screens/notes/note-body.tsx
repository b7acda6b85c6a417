// A note's Markdown on a card.
import { useDeferredValue } from 'react';

import { Card, Text } from '../../components/kit';
import { RichText } from '../../components/rich-text';

export function NoteBody({ markdown }: { markdown: string }) {
  const shown = useDeferredValue(markdown);
  return (
    <Card>
      {shown.trim() === '' ? (
        <Text color="secondary">Nothing written yet.</Text>
      ) : (
        <RichText markdown={shown} />
      )}
    </Card>
  );
}
