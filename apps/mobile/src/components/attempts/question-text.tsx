// A question as it is asked: its stem and lettered options, without the key.
import { optionLetter } from '@aqb/domain';

import { Column, Row } from '../kit/layout';
import { RichText } from '../rich-text';
import { Text } from '../kit/text';

export function QuestionText({ stem, options }: { stem: string; options: readonly string[] }) {
  return (
    <Column>
      <RichText markdown={stem} />
      {options.map((option, index) => (
        <Row key={index} align="flex-start">
          <Text variant="strong" color="secondary">
            {optionLetter(index)}
          </Text>
          <Column grow>
            <RichText markdown={option} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
