// The fields of a question's content. Put a `MarkdownToolbar` in the footer of whatever holds it.
import {
  makeBlank,
  QUESTION_TYPE_NAMES,
  type QuestionContent,
  questionTypeSchema,
  withStem,
  withType,
} from '@aqb/domain';
import { useRef } from 'react';

import { Button } from '../kit/button';
import { Beside, Column } from '../kit/layout';
import { MarkdownField, type MarkdownFieldHandle } from '../rich-text';
import { SegmentedControl } from '../kit/segmented-control';
import { Text } from '../kit/text';
import { BlanksFields } from './blanks-fields';
import { newOptionKey, problemAt, type QuestionFormProps } from './form-parts';
import { OptionsFields } from './options-fields';
import { useQuestionPaste } from './use-question-paste';

const TYPES = questionTypeSchema.options.map((value) => ({ value, label: QUESTION_TYPE_NAMES[value] }));

interface WholeFormProps extends QuestionFormProps {
  autoFocus?: boolean;
  /** Takes a whole question that was pasted, with its own number, in place of `onChange`. */
  onPasted?: (content: QuestionContent, reference: string) => void;
}

export function QuestionForm({ autoFocus, onPasted, ...form }: WholeFormProps) {
  const { value, onChange, problems, previews } = form;
  const stemField = useRef<MarkdownFieldHandle>(null);
  const readIfWhole = useQuestionPaste(value, onPasted ?? ((content) => onChange(content)));

  function blankOutSelection() {
    if (!stemField.current) return;
    const { content, stem } = makeBlank(value, stemField.current.read());
    onChange(content);
    stemField.current.write(stem, { reported: true });
  }

  return (
    <Column gap="md">
      <SegmentedControl
        label="Question type"
        options={TYPES}
        value={value.type}
        onChange={(type) => onChange(withType(value, type, newOptionKey))}
      />
      <Column>
        <MarkdownField
          ref={stemField}
          primary
          autoFocus={autoFocus}
          label="Question"
          value={value.stem}
          placeholder="Write it, or paste a whole question with its options"
          onChange={(stem) => {
            onChange(withStem(value, stem));
            void readIfWhole(stem);
          }}
          error={problemAt(problems, 'stem')}
          preview={previews}
        />
        {value.type === 'blank' && (
          <Beside aside={<Button variant="tinted" label="Make blank" onPress={blankOutSelection} />}>
            <Text variant="secondary">Select the words to hide, or type ___ for each gap.</Text>
          </Beside>
        )}
      </Column>
      {value.type === 'choice' && <OptionsFields {...form} />}
      {value.type === 'blank' && <BlanksFields {...form} />}
      {value.type === 'open' && (
        <MarkdownField
          label="Reference answer"
          value={value.referenceAnswer}
          onChange={(referenceAnswer) => onChange({ ...value, referenceAnswer })}
          error={problemAt(problems, 'referenceAnswer')}
          preview={previews}
        />
      )}
      <MarkdownField
        label="Explanation"
        placeholder="Optional. Shown after answering."
        minHeight={68}
        value={value.explanation}
        onChange={(explanation) => onChange({ ...value, explanation })}
        error={problemAt(problems, 'explanation')}
        preview={previews}
      />
    </Column>
  );
}
