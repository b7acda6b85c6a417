// A blank's accepted answers, typeset, with the rule that they are matched by.
import { keyAsMarkdown, type Blank } from '@aqb/domain';

import { RichText } from '../rich-text';

function ruleOf({ match, tolerance }: Blank): string {
  if (match === 'exact') return ' (exactly)';
  return match === 'number' && tolerance ? ` (within ${tolerance})` : '';
}

export function BlankKey({ blank }: { blank: Blank }) {
  return (
    <RichText
      markdown={`**Accepted:** ${blank.accepted.map(keyAsMarkdown).join(' *or* ')}${ruleOf(blank)}`}
    />
  );
}
