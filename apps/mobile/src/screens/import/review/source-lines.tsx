// A document's lines with what each was taken for, which the learner can correct.
import { shorten } from '@aqb/domain';
import type { LineCorrection, LineRole, SourceLine } from '@aqb/formats';
import type { DraftOrigin } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Button,
  Column,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  SwitchRow,
  Tappable,
  Text,
} from '../../../components/kit';
import { space, type Tone, TOUCH_TARGET } from '../../../theme';

const ROLES: Record<LineRole, { name: string; choice: string; hint?: string; tone?: Tone }> = {
  question: { name: 'Question', choice: 'A question starts here', tone: 'accent' },
  option: { name: 'Option', choice: 'An option' },
  answer: { name: 'Answer', choice: 'The answer', tone: 'right' },
  explanation: { name: 'Explanation', choice: 'The explanation' },
  heading: { name: 'Heading', choice: 'A heading', hint: 'It becomes a folder' },
  passage: { name: 'Case', choice: 'A shared case', hint: 'It goes above the questions that follow' },
  text: { name: 'Text', choice: 'More of the line above' },
  ignored: { name: 'Ignored', choice: 'Ignore it', tone: 'partial' },
};

const CONTEXT = 2;
const LINES_AT_ONCE = 30;
const LONGEST_LINE = 300;

/** Where a draft's lines start and end among a document's. */
export function rangeOfLines(
  lines: readonly SourceLine[],
  { line: first = 0, lastLine = first }: DraftOrigin,
) {
  const indexAfter = (number: number) =>
    (lines.findIndex(({ line }) => line > number) + 1 || lines.length + 1) - 1;
  return [indexAfter(first - 1), indexAfter(lastLine)] as const;
}

interface SourceLinesProps {
  lines: readonly SourceLine[];
  draft?: DraftOrigin;
  splitting?: boolean;
  disabled: boolean;
  onCorrect: (correction: LineCorrection) => void;
}

export function SourceLines({ lines, draft, splitting, disabled, onCorrect }: SourceLinesProps) {
  const [own, afterOwn] = draft ? rangeOfLines(lines, draft) : [0, LINES_AT_ONCE];
  const [from, setFrom] = useState(Math.max(0, own - (splitting ? 0 : CONTEXT)));
  const [to, setTo] = useState(Math.min(afterOwn + (splitting ? 0 : CONTEXT), own + LINES_AT_ONCE));
  const [asked, setAsked] = useState<SourceLine>();
  const [alike, setAlike] = useState(true);

  function choose(role: LineRole) {
    if (asked) onCorrect({ line: asked.line, role, alike });
    setAsked(undefined);
  }

  return (
    <Column>
      <Text variant="secondary" centered>
        {splitting ? 'Tap the line where the second question starts.' : 'Tap a line to say what it is.'}
      </Text>
      {from > 0 && !splitting && (
        <Button variant="plain" label="Earlier lines" onPress={() => setFrom(Math.max(0, from - 10))} />
      )}
      <RowGroup>
        {lines.slice(from, to).map((each, at) => (
          <Tappable
            key={from + at}
            disabled={disabled}
            onPress={() =>
              splitting ? onCorrect({ line: each.line, role: 'question', alike: false }) : setAsked(each)
            }
          >
            <Row style={{ minHeight: TOUCH_TARGET, paddingHorizontal: space.md, paddingVertical: space.sm }}>
              <Column grow>
                <Text
                  numberOfLines={3}
                  color={draft && (from + at < own || from + at >= afterOwn) ? 'secondary' : 'text'}
                >
                  {shorten(each.text, LONGEST_LINE)}
                </Text>
              </Column>
              <Badge label={ROLES[each.role].name} tone={ROLES[each.role].tone} />
            </Row>
          </Tappable>
        ))}
      </RowGroup>
      {to < (splitting ? afterOwn : lines.length) && (
        <Button variant="plain" label="Later lines" onPress={() => setTo(to + LINES_AT_ONCE)} />
      )}
      {asked && (
        <Sheet
          title="What is this line?"
          subtitle={shorten(asked.text, 60)}
          onClose={() => setAsked(undefined)}
        >
          <RowGroup>
            <SwitchRow
              title="Also every line like it"
              subtitle="Those that begin in the same way"
              value={alike}
              onChange={setAlike}
            />
          </RowGroup>
          <RowGroup>
            {(Object.keys(ROLES) as LineRole[]).map((role) => (
              <ListRow
                key={role}
                title={ROLES[role].choice}
                subtitle={ROLES[role].hint}
                checked={role === asked.role}
                onPress={() => choose(role)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Column>
  );
}
