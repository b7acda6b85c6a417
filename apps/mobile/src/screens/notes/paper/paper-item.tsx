// One text box, image, tape or voice clip on the page. A tap selects it, and peeks, plays or edits.
import { Refusal, type FramedElement, type MediaId } from '@aqb/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, Text as PlainText, TextInput, View } from 'react-native';

import { Badge, Icon, Tappable, Text } from '../../../components';
import { IMAGE_MISSING } from '../../../components/images/picture';
import { inkShade } from '../../../components/ink/ink-colors';
import { playClip } from '../../../device/voice';
import { useInView } from '../../../hooks/use-in-view';
import { useMediaUri } from '../../../hooks/use-media-uri';
import { showError } from '../../../stores/toasts';
import { fonts, PALETTES, radius, space, themedStyles, TOUCH_TARGET, usePalette } from '../../../theme';
import { MovableFrame } from './movable-frame';
import type { PageEditor } from './use-page-editor';

/** In page units, so that lines break alike on every screen. */
const TEXT = { size: 44, line: 60, padding: 14 };

export const clipLength = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

export interface Selection {
  uuid: string;
  typing?: boolean;
}

interface PaperItemProps {
  uuid: string;
  element: FramedElement;
  scale: number;
  /** Given when this is the one selected. */
  selection: Selection | undefined;
  onSelect: (selection: Selection) => void;
  onReach: (bottom: number) => void;
  editor: PageEditor;
}

export function PaperItem({ uuid, element, scale, selection, onSelect, onReach, editor }: PaperItemProps) {
  const styles = useStyles();
  const colors = usePalette();
  /** Tape is lifted, or a clip is playing. */
  const [active, setActive] = useState(false);
  const tap = () => {
    onSelect({ uuid, typing: element.type === 'text' && !!selection });
    setActive(!active);
  };

  function content() {
    switch (element.type) {
      case 'text': {
        const [fontSize, lineHeight, padding] = [TEXT.size * scale, TEXT.line * scale, TEXT.padding * scale];
        const type = [
          styles.words,
          { fontSize, lineHeight, padding, color: inkShade(colors, element.color) },
        ];
        return (
          <>
            {/* It stays under the field while that is open, and so grows the box with each line. */}
            <Tappable aria-label={`Text box: ${element.text}`} onPress={tap} style={styles.fill}>
              <PlainText allowFontScaling={false} style={[type, selection?.typing && styles.unseen]}>
                {`${element.text}\u200b`}
              </PlainText>
            </Tappable>
            {selection?.typing && (
              <TextInput
                autoFocus
                multiline
                scrollEnabled={false}
                allowFontScaling={false}
                aria-label="Text box"
                placeholder="Type here"
                placeholderTextColor={colors.secondary}
                keyboardAppearance={colors.scheme}
                value={element.text}
                onChangeText={(text) => editor.replace(uuid, { ...element, text }, true)}
                style={[StyleSheet.absoluteFill, type, styles.field]}
              />
            )}
          </>
        );
      }
      case 'image':
        return (
          <Tappable aria-label="Image" onPress={tap} style={styles.fill}>
            <PageImage id={element.mediaId} />
          </Tappable>
        );
      case 'tape': {
        const shade = inkShade(colors, element.color, 'highlighter');
        const look = active ? { borderColor: shade, ...styles.lifted } : { backgroundColor: shade };
        return (
          <Tappable
            aria-label="Peek under tape"
            aria-expanded={active}
            hitSlop={10}
            onPress={tap}
            style={styles.fill}
          >
            <View style={[styles.fill, styles.tape, look]} />
          </Tappable>
        );
      }
      case 'voice':
        return (
          <Tappable
            aria-label={`${active ? 'Stop' : 'Play'} voice clip, ${clipLength(element.durationSec)}`}
            onPress={tap}
            style={[styles.fill, styles.clip]}
          >
            <Icon name={active ? 'stop' : 'play'} size={16} color="accent" filled />
            <Text variant="strong" color="accent" maxFontSizeMultiplier={1.3}>
              {active ? (
                <Playback id={element.mediaId} onEnd={() => setActive(false)} />
              ) : (
                clipLength(element.durationSec)
              )}
            </Text>
          </Tappable>
        );
    }
  }

  return (
    <MovableFrame
      element={element}
      scale={scale}
      selected={!!selection && !selection.typing}
      onTap={tap}
      onChange={(changed) => editor.replace(uuid, changed)}
      onReach={onReach}
    >
      {content()}
    </MovableFrame>
  );
}

function PageImage({ id }: { id: MediaId }) {
  const styles = useStyles();
  const uri = useMediaUri(id);
  if (uri === null) return <Badge icon="image" label={IMAGE_MISSING} />;
  return uri && <Image aria-hidden source={{ uri }} style={[styles.fill, styles.image]} />;
}

/** Plays for as long as it is shown, and shows how far it has come. */
function Playback({ id, onEnd }: { id: MediaId; onEnd: () => void }) {
  const uri = useMediaUri(id);
  const inView = useInView();
  const [seconds, setSeconds] = useState(0);
  const end = useEffectEvent((failed: boolean) => {
    if (failed) showError(new Refusal('This clip is missing, or this device cannot play it.'));
    onEnd();
  });
  useEffect(() => {
    if (uri === null || !inView) return end(uri === null);
    return uri ? playClip(uri, { onProgress: setSeconds, onEnd: (failed) => end(failed) }) : undefined;
  }, [uri, inView]);
  return clipLength(seconds);
}

const useStyles = themedStyles((colors) => ({
  fill: { flexGrow: 1 },
  words: { fontFamily: fonts.regular },
  unseen: { opacity: 0 },
  field: {
    textAlignVertical: 'top',
    borderRadius: radius.small,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
    outlineColor: colors.accent,
  },
  // Transparent diagrams are drawn for white paper.
  image: { borderRadius: radius.small, backgroundColor: PALETTES.light.card },
  tape: { borderRadius: radius.small },
  lifted: { borderWidth: 1.5, borderStyle: 'dashed' },
  clip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.accent.tint,
  },
}));
