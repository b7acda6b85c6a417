// One text box, image, tape or voice clip on the page. A tap selects it, and peeks, plays or edits.
import { boundsOfFrame, boundsOverlap, type Bounds, type FramedElement, type MediaId } from '@aqb/domain';
import { Image, StyleSheet, Text as PlainText, TextInput, View } from 'react-native';

import { Badge, Tappable } from '../../../components/kit';
import { IMAGE_MISSING } from '../../../components/images/picture';
import { inkShade } from '../../../components/ink/ink-colors';
import { useMediaUri } from '../../../hooks/use-media-uri';
import { fonts, PALETTES, radius, themedStyles, usePalette } from '../../../theme';
import { MovableFrame, reachingOut } from './movable-frame';
import type { PageEditor } from './use-page-editor';
import { VoiceClip } from './voice-clip';

/** In page units, so that lines break alike on every screen. */
const TEXT = { size: 44, line: 60, padding: 14 };
const PROMPT = 'Type here';

export interface Selection {
  uuid: string;
  typing?: boolean;
}

interface PaperItemProps {
  uuid: string;
  element: FramedElement;
  scale: number;
  /** How far past its frame it takes taps, in page units. */
  margins: Bounds;
  /** Given when this is the one selected. */
  selection: Selection | undefined;
  onSelect: (selection: Selection) => void;
  onMeasure: (height: number) => void;
  editor: PageEditor;
  /** Tape is lifted, or a clip is playing. */
  active: boolean;
  onActive: (active: boolean) => void;
  /** The page's images, which stay white in the dark. */
  whiteAreas: readonly Bounds[];
  untouchable: boolean;
}

export function PaperItem({
  uuid,
  element,
  scale,
  margins,
  selection,
  onSelect,
  onMeasure,
  editor,
  active,
  onActive,
  whiteAreas,
  untouchable,
}: PaperItemProps) {
  const styles = useStyles();
  const colors = usePalette();
  const tap = () => {
    onSelect({ uuid, typing: element.type === 'text' && !!selection });
    onActive(!active);
  };

  const target = [styles.fill, reachingOut(margins, scale)];

  function content() {
    switch (element.type) {
      case 'text': {
        const [fontSize, lineHeight, padding] = [TEXT.size * scale, TEXT.line * scale, TEXT.padding * scale];
        const meetsImage = whiteAreas.some((area) => boundsOverlap(area, boundsOfFrame(element)));
        // White lettering would vanish there, so its lines get the page's own colour behind them.
        const backing = colors.scheme === 'dark' && meetsImage && styles.backed;
        const type = [
          styles.words,
          { fontSize, lineHeight, padding, color: inkShade(colors, element.color) },
        ];
        return (
          <>
            {/* It stays under the field while that is open, and so grows the box with each line. */}
            <Tappable aria-label={`Text box: ${element.text}`} onPress={tap} style={target}>
              <PlainText
                allowFontScaling={false}
                style={[type, !element.text && styles.prompt, selection?.typing && styles.unseen]}
              >
                <PlainText style={backing}>{`${element.text || PROMPT}\u200b`}</PlainText>
              </PlainText>
            </Tappable>
            {selection?.typing && (
              <TextInput
                autoFocus
                multiline
                scrollEnabled={false}
                allowFontScaling={false}
                aria-label="Text box"
                placeholder={PROMPT}
                placeholderTextColor={colors.secondary}
                keyboardAppearance={colors.scheme}
                value={element.text}
                onChangeText={(text) => editor.replace(uuid, { ...element, text }, true)}
                style={[StyleSheet.absoluteFill, type, styles.field, backing]}
              />
            )}
          </>
        );
      }
      case 'image':
        return (
          <Tappable aria-label="Image" onPress={tap} style={target}>
            <PageImage id={element.mediaId} />
          </Tappable>
        );
      case 'tape': {
        const shade = inkShade(colors, element.color, 'highlighter');
        const look = active ? { borderColor: shade, ...styles.lifted } : { backgroundColor: shade };
        return (
          <Tappable aria-label="Peek under tape" aria-expanded={active} onPress={tap} style={target}>
            <View style={[styles.fill, styles.tape, look]} />
          </Tappable>
        );
      }
      case 'voice':
        return (
          <VoiceClip
            {...element}
            scale={scale}
            playing={active}
            onPress={tap}
            onEnd={() => onActive(false)}
          />
        );
    }
  }

  return (
    <MovableFrame
      element={element}
      scale={scale}
      selected={!!selection && !selection.typing}
      untouchable={untouchable}
      onTap={tap}
      onChange={(changed) => editor.replace(uuid, changed)}
      onMeasure={onMeasure}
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

const useStyles = themedStyles((colors) => ({
  fill: { flexGrow: 1 },
  words: { fontFamily: fonts.regular },
  prompt: { color: colors.secondary },
  backed: { backgroundColor: colors.card },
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
}));
