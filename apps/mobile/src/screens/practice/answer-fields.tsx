// Where a question is answered, in practice and in a mock exam.
import { isEmptyAnswer, optionLetter, withOption, type QuestionContent } from '@aqb/domain';
import { useRef } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';

import { Column, TextField } from '../../components/kit';
import { blankLabel, OptionList } from '../../components/attempts';
import { hasKeyboard } from '../../device/shortcuts';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { OpenFields } from './open-fields';
import type { DraftAnswer } from './use-answering';

interface FieldsProps {
  content: QuestionContent;
  draft: DraftAnswer;
  /** Enter in the last blank. */
  onSubmit: () => void;
  /** Takes the place of picking an option. */
  onPick?: (key: string) => void;
}

function ChoiceFields({ content, draft, onPick }: FieldsProps) {
  const { answer, change, struckKeys, strike } = draft;
  function pick(key: string) {
    if (struckKeys.includes(key)) strike(key);
    else if (onPick) onPick(key);
    else change(withOption(content, answer, key));
  }
  useShortcuts(
    Object.fromEntries(
      content.options.flatMap(({ key }, index) =>
        [optionLetter(index).toLowerCase(), String(index + 1)].map((typed) => [typed, () => pick(key)]),
      ),
    ),
  );
  return (
    <OptionList
      content={content}
      selectedKeys={answer.selectedKeys}
      struckKeys={struckKeys}
      onPick={pick}
      onStrike={strike}
    />
  );
}

function BlankFields({ draft: { loaded, answer, change }, onSubmit }: FieldsProps) {
  const { blankAnswers = [] } = answer;
  const inputs = useRef<(TextInput | null)[]>([]);
  const placed = useRef(false);
  const { height } = useWindowDimensions();
  useShortcuts({ t: () => inputs.current[0]?.focus() });
  if (!loaded) return null;

  // The focus scrolls to its field, so it is taken only where the field is clear of the footer and the keyboard.
  function focusIfInSight() {
    const [first] = inputs.current;
    if (placed.current) return;
    placed.current = true;
    first?.measureInWindow((_x, y) => y < height * (hasKeyboard() ? 0.7 : 0.4) && first.focus());
  }
  function leave(index: number) {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else if (!isEmptyAnswer(answer)) onSubmit();
  }

  return (
    <Column onLayout={focusIfInSight}>
      {blankAnswers.map((value, index) => (
        <TextField
          key={index}
          ref={(input) => void (inputs.current[index] = input)}
          label={blankLabel(index, blankAnswers.length)}
          value={value}
          onChangeText={(text) =>
            change({ blankAnswers: blankAnswers.map((old, at) => (at === index ? text : old)) })
          }
          onSubmitEditing={() => leave(index)}
          // The web build knows only the older of these two, and phones prefer the newer.
          blurOnSubmit={false}
          submitBehavior="submit"
          enterKeyHint={index < blankAnswers.length - 1 ? 'next' : 'done'}
          // Suggestions would give the answer away, or spoil a right one.
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
      ))}
    </Column>
  );
}

export function AnswerFields(props: FieldsProps) {
  const { type } = props.content;
  if (type === 'open') return <OpenFields draft={props.draft} />;
  return type === 'blank' ? <BlankFields {...props} /> : <ChoiceFields {...props} />;
}
