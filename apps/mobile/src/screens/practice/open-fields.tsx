// Where an open-ended question is answered: typed, handwritten or photographed, in any mix.
import { AI_LIMITS, type MediaId } from '@aqb/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Card, Column, IconButton, ListRow, Row, RowGroup, TextField } from '../../components/kit';
import { StoredImage } from '../../components/images';
import { GROWING } from '../../components/rich-text';
import type { ImageFile } from '../../device/image-picker';
import { listenForImages } from '../../device/pasted-images';
import { useImageAttachment } from '../../hooks/use-image-attachment';
import { useInView } from '../../hooks/use-in-view';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { space } from '../../theme';
import { HandwritingPad } from './handwriting-pad';
import type { DraftAnswer } from './use-answering';

const IMAGE_SOURCES = [
  { from: 'camera', title: 'Take a photo', icon: 'camera' },
  { from: 'library', title: 'Attach an image', icon: 'image' },
] as const;

export function OpenFields({ draft: { loaded, answer, change } }: { draft: DraftAnswer }) {
  const { typedAnswer = '', inkStrokes = [], imageIds = [] } = answer;
  const input = useRef<TextInput>(null);
  // The pad opens on request, so a typed answer never loads the ink renderer.
  const [padOpen, setPadOpen] = useState(false);
  if (inkStrokes.length > 0 && !padOpen) setPadOpen(true);
  const without = (id: MediaId) => imageIds.filter((each) => each !== id);
  const { attach, attachFiles, busy } = useImageAttachment((id) =>
    change({ imageIds: [...without(id), id] }),
  );
  const inView = useInView();
  const onDropped = useEffectEvent((images: ImageFile[]) =>
    attachFiles(images.slice(0, Math.max(0, AI_LIMITS.answerImages - imageIds.length))),
  );
  useEffect(() => (inView ? listenForImages('page', (images) => onDropped(images)) : undefined), [inView]);
  useShortcuts({ t: () => input.current?.focus() });
  if (!loaded) return null;

  const full = imageIds.length >= AI_LIMITS.answerImages;
  return (
    <>
      <TextField
        ref={input}
        label="Your answer"
        multiline
        value={typedAnswer}
        onChangeText={(text) => change({ typedAnswer: text })}
        style={[{ minHeight: 132 }, GROWING]}
      />
      {padOpen && (
        <HandwritingPad strokes={inkStrokes} onChange={(strokes) => change({ inkStrokes: strokes })} />
      )}
      {imageIds.map((id, index) => (
        <Card key={id} style={{ paddingRight: space.xs }}>
          <Row align="flex-start">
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
        </Card>
      ))}
      <RowGroup footnote={full ? `An answer holds up to ${AI_LIMITS.answerImages} images.` : undefined}>
        {!padOpen && (
          <ListRow title="Write by hand" icon="pen" chevron={false} onPress={() => setPadOpen(true)} />
        )}
        {IMAGE_SOURCES.map(({ from, ...row }) => (
          <ListRow key={from} {...row} chevron={false} disabled={full || busy} onPress={() => attach(from)} />
        ))}
      </RowGroup>
    </>
  );
}
