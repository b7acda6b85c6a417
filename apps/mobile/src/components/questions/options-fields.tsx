// The options of a choice question: their text, their order and which are correct.
import { addOption, LIMITS, moveOption, optionLetter, removeOption, toggleCorrect } from '@aqb/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { ActionMenu } from '../kit/action-menu';
import { Button, ICON_TARGET } from '../kit/button';
import { Icon } from '../kit/icon';
import { Column, Row } from '../kit/layout';
import { MarkdownField } from '../rich-text';
import { Tappable } from '../kit/tappable';
import { Text } from '../kit/text';
import { FieldError } from '../kit/text-field';
import { useTextScale } from '../kit/text-scale';
import { newOptionKey, problemAt, type QuestionFormProps } from './form-parts';

export function OptionsFields({ value, onChange, problems, previews }: QuestionFormProps) {
  const styles = useStyles();
  const { options, correctKeys } = value;
  const side = 34 + 18 * (useTextScale().scale - 1);
  const [addedKey, setAddedKey] = useState<string>();
  function add() {
    const key = newOptionKey();
    setAddedKey(key);
    onChange(addOption(value, () => key));
  }
  const setText = (index: number, text: string) =>
    onChange({
      ...value,
      options: options.map((option, at) => (at === index ? { ...option, text } : option)),
    });

  return (
    <Column>
      <Row justify="space-between" wrap>
        <Text variant="label" color="secondary">
          Options
        </Text>
        <Text variant="secondary">Tap the letter of each correct one</Text>
      </Row>
      {options.map(({ key, text }, index) => {
        const name = `Option ${optionLetter(index)}`;
        const correct = correctKeys.includes(key);
        const move = (to: number) => () => onChange(moveOption(value, index, to));
        return (
          <Row key={key} gap="xs" align="flex-start">
            <Tappable
              role="checkbox"
              aria-label={`${name} is correct`}
              aria-checked={correct}
              onPress={() => onChange(toggleCorrect(value, key))}
              style={[ICON_TARGET, { width: side + 10, height: side + 10 }]}
            >
              <View style={[styles.letter, { width: side, height: side }, correct && styles.correct]}>
                <Text variant="strong" color={correct ? 'right' : 'secondary'}>
                  {optionLetter(index)}
                </Text>
              </View>
              {correct && (
                <View style={styles.tick}>
                  <Icon name="right" size={16} color="right" />
                </View>
              )}
            </Tappable>
            <Column grow>
              <MarkdownField
                label={name}
                hideLabel
                autoFocus={key === addedKey}
                placeholder={name}
                minHeight={TOUCH_TARGET}
                value={text}
                onChange={(typed) => setText(index, typed)}
                error={problemAt(problems, 'options', index)}
                preview={previews}
                trailing={
                  <ActionMenu
                    label={`Actions for option ${optionLetter(index)}`}
                    color="secondary"
                    actions={[
                      { label: 'Move up', icon: 'arrowUp', disabled: index === 0, onPress: move(index - 1) },
                      {
                        label: 'Move down',
                        icon: 'arrowDown',
                        disabled: index === options.length - 1,
                        onPress: move(index + 1),
                      },
                      {
                        label: 'Remove',
                        icon: 'trash',
                        destructive: true,
                        disabled: options.length <= LIMITS.minOptions,
                        onPress: () => onChange(removeOption(value, key)),
                      },
                    ]}
                  />
                }
              />
            </Column>
          </Row>
        );
      })}
      <FieldError message={problemAt(problems, 'options') ?? problemAt(problems, 'correctKeys')} />
      {options.length < LIMITS.maxOptions && (
        <Row>
          <Button variant="plain" icon="add" label="Add option" onPress={add} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.tones.neutral.vivid,
    backgroundColor: colors.card,
  },
  correct: { borderColor: colors.tones.right.text, backgroundColor: colors.tones.right.tint },
  tick: {
    position: 'absolute',
    right: 0,
    bottom: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
