// Where choice and fill-in questions are answered.
import { isEmptyAnswer, optionLetter, withOption, type QuestionContent } from '@aqb/domain';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button, Column, TextField } from '../../components/kit';
import { blankLabel, OptionList } from '../../components/attempts';
import { useShortcuts } from '../../hooks/use-shortcuts';
import type { Answering } from './use-answering';

export interface FieldsProps {
  content: QuestionContent;
  answering: Answering;
  onSubmit: () => void;
}

/** Hands in nothing, which is graded wrong, so that nobody has to guess to see the answer. */
function GiveUp({ answering, onSubmit }: Omit<FieldsProps, 'content'>) {
  const offered = answering.loaded && isEmptyAnswer(answering.answer);
  return (
    <Button
      label="I don’t know"
      variant="plain"
      disabled={!offered}
      onPress={onSubmit}
      style={{ alignSelf: 'center' }}
    />
  );
}

export function ChoiceFields({ content, answering, onSubmit }: FieldsProps) {
  const { answer, change } = answering;
  const pick = (key: string) => change(withOption(content, answer, key));
  useShortcuts(
    Object.fromEntries(
      content.options.flatMap(({ key }, index) =>
        [optionLetter(index).toLowerCase(), String(index + 1)].map((typed) => [typed, () => pick(key)]),
      ),
    ),
  );
  return (
    <Column>
      <OptionList content={content} selectedKeys={answer.selectedKeys} onPick={pick} />
      <GiveUp answering={answering} onSubmit={onSubmit} />
    </Column>
  );
}

export function BlankFields({ answering, onSubmit }: FieldsProps) {
  const { loaded, answer, change } = answering;
  const { blankAnswers = [] } = answer;
  const inputs = useRef<(TextInput | null)[]>([]);
  if (!loaded) return null;

  function leave(index: number) {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else if (!isEmptyAnswer(answer)) onSubmit();
  }

  return (
    <Column>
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
          autoFocus={index === 0}
          // Suggestions would give the answer away, or spoil a right one.
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
      ))}
      <GiveUp answering={answering} onSubmit={onSubmit} />
    </Column>
  );
}
