// Where an open-ended question is answered: typed, handwritten or photographed, in any mix.
import { AI_LIMITS, type MediaId } from '@aqb/domain';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Card, Column, IconButton, Row, Text, TextField } from '../../components';
import { AddImageMenu, StoredImage } from '../../components/images';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { space } from '../../theme';
import type { FieldsProps } from './answer-fields';
import { HandwritingPad } from './handwriting-pad';

export function OpenFields({ answering: { loaded, answer, change } }: FieldsProps) {
  const { typedAnswer = '', inkStrokes = [], imageIds = [] } = answer;
  const input = useRef<TextInput>(null);
  useShortcuts({ t: () => input.current?.focus() });
  if (!loaded) return null;

  const without = (id: MediaId) => imageIds.filter((each) => each !== id);
  const full = imageIds.length >= AI_LIMITS.answerImages;
  return (
    <>
      <TextField
        ref={input}
        label="Your answer"
        multiline
        value={typedAnswer}
        onChangeText={(text) => change({ typedAnswer: text })}
        style={{ minHeight: 132 }}
      />
      <HandwritingPad strokes={inkStrokes} onChange={(strokes) => change({ inkStrokes: strokes })} />
      <Card style={{ paddingVertical: space.xs, paddingRight: space.xs }}>
        <Row>
          <Text style={{ flex: 1 }}>
            {full ? `An answer holds up to ${AI_LIMITS.answerImages} images` : 'Images of your working'}
          </Text>
          <AddImageMenu disabled={full} onAdd={(id) => change({ imageIds: [...without(id), id] })} />
        </Row>
        {imageIds.map((id, index) => (
          <Row key={id} align="flex-start" style={{ paddingBottom: space.sm }}>
            <Column grow>
              <StoredImage id={id} label={`Your image ${index + 1}`} maxHeight={160} />
            </Column>
            <IconButton
              icon="trash"
              label={`Remove image ${index + 1}`}
              color="secondary"
              onPress={() => change({ imageIds: without(id) })}
            />
          </Row>
        ))}
      </Card>
    </>
  );
}
