// The blanks of a fill-in question, each with the answers that count as right.
import { addBlank, type Blank, keyAsMarkdown, LIMITS, removeBlank } from '@aqb/domain';
import { useState } from 'react';

import { Button, IconButton } from '../kit/button';
import { Card } from '../kit/card';
import { Checkbox } from '../kit/checkbox';
import { Column, Row } from '../kit/layout';
import { releaseToolbar, RichText } from '../rich-text';
import { Text } from '../kit/text';
import { FieldError, TextField } from '../kit/text-field';
import { BlankMatching } from './blank-matching';
import { problemAt, type QuestionFormProps } from './form-parts';

const MAY_BE_FORMULA = /\$.+\$|\\[a-z(]/i;

export function BlanksFields({ value, onChange, problems, previews }: QuestionFormProps) {
  const { blanks } = value;
  const [extendedBlank, setExtendedBlank] = useState<number>();
  return (
    <Column>
      {blanks.map((blank, index) => {
        const name = `Blank ${index + 1}`;
        const accepted = blank.accepted.length > 0 ? blank.accepted : [''];
        const change = (changed: Blank) =>
          onChange({ ...value, blanks: blanks.map((other, at) => (at === index ? changed : other)) });
        const accept = (answers: string[]) => change({ ...blank, accepted: answers });
        return (
          <Column key={index} gap="xs">
            <Text variant="label" color="secondary">
              {name}
            </Text>
            {accepted.map((answer, place) => (
              <TextField
                key={place}
                label={`${name}, accepted answer ${place + 1}`}
                hideLabel
                autoFocus={index === extendedBlank && place > 0 && answer === ''}
                placeholder={place === 0 ? 'Accepted answer' : 'Also accepted'}
                autoCapitalize="none"
                autoCorrect={false}
                value={answer}
                onChangeText={(typed) => accept(accepted.map((other, at) => (at === place ? typed : other)))}
                onFocus={releaseToolbar}
                error={place === 0 ? problemAt(problems, 'blanks', index) : undefined}
                trailing={
                  accepted.length > 1 && (
                    <IconButton
                      icon="close"
                      color="secondary"
                      label={`Remove answer ${place + 1} of blank ${index + 1}`}
                      onPress={() => accept(accepted.filter((_, at) => at !== place))}
                    />
                  )
                }
              />
            ))}
            {previews && accepted.some((answer) => MAY_BE_FORMULA.test(answer)) && (
              <Card>
                <RichText markdown={accepted.filter(Boolean).map(keyAsMarkdown).join(' *or* ')} />
              </Card>
            )}
            <BlankMatching name={name} blank={blank} onChange={change} />
            <Row justify="space-between" wrap>
              <Button
                variant="plain"
                icon="add"
                label="Accept another"
                spokenLabel={`Accept another answer for blank ${index + 1}`}
                onPress={() => {
                  setExtendedBlank(index);
                  accept([...accepted, '']);
                }}
              />
              <Button
                variant="plain"
                destructive
                label="Remove"
                spokenLabel={`Remove blank ${index + 1}`}
                onPress={() => onChange(removeBlank(value, index))}
              />
            </Row>
          </Column>
        );
      })}
      <FieldError message={problemAt(problems, 'blanks')} />
      {blanks.length > 1 && (
        <Checkbox
          label="Accept the answers in any order"
          checked={!!value.anyOrder}
          onChange={(anyOrder) => onChange({ ...value, anyOrder })}
        />
      )}
      {blanks.length < LIMITS.blanks && (
        <Row>
          <Button variant="plain" icon="add" label="Add blank" onPress={() => onChange(addBlank(value))} />
        </Row>
      )}
    </Column>
  );
}
