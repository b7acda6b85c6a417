// The page itself, in layers: images and text, then ink, then tape, then voice clips.
import {
  boundsOfFrame,
  holdsPoint,
  inStackingOrder,
  pageHeight,
  tapMargins,
  tapOf,
  toggled,
  type FramedElement,
  type PaperElement,
  type PaperElements,
  type Stroke,
} from '@aqb/domain';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/kit';
import { InkCanvas, type InkTool } from '../../../components/ink';
import { radius, space, TOUCH_TARGET, usePalette } from '../../../theme';
import { PaperItem, type Selection } from './paper-item';
import type { PageEditor } from './use-page-editor';

interface PaperSheetProps {
  elements: PaperElements;
  editor: PageEditor;
  scale: number;
  near: { top: number; bottom: number };
  tool: InkTool | undefined;
  selection: Selection | undefined;
  onSelect: (selection: Selection | undefined) => void;
  onMeasure: (uuid: string, height: number) => void;
  onDraw: (stroke: Stroke) => void;
  onScrollStart: () => (distance: number) => void;
}

export function PaperSheet({
  elements,
  editor,
  scale,
  selection,
  onSelect,
  onMeasure,
  onDraw,
  ...ink
}: PaperSheetProps) {
  const colors = usePalette();
  const [reach, setReach] = useState(0);
  const stacked = useMemo(() => inStackingOrder(elements), [elements]);
  const strokes = useMemo(
    () => stacked.map(([, element]) => element).filter((each) => each.type === 'stroke'),
    [stacked],
  );
  const images = useMemo(
    () => stacked.flatMap(([, element]) => (element.type === 'image' ? boundsOfFrame(element) : [])),
    [stacked],
  );
  /** Tape that is lifted, and clips that are playing. */
  const [activeIds, setActiveIds] = useState<string[]>([]);
  const height = useMemo(() => pageHeight(elements, reach), [elements, reach]);

  const erase = (gone: Stroke[]) =>
    editor.remove(
      stacked.filter(([, each]) => each.type === 'stroke' && gone.includes(each)).map(([uuid]) => uuid),
    );
  // The ink gets every touch while a tool is in use, so a tap on tape or a clip arrives as a dot.
  function draw(stroke: Stroke) {
    const tap = tapOf(stroke.points);
    const isTapped = (each: PaperElement) =>
      tap && (each.type === 'tape' || each.type === 'voice') && holdsPoint(boundsOfFrame(each), tap);
    const [uuid] = stacked.filter(([, each]) => isTapped(each)).at(-1) ?? [];
    if (uuid) setActiveIds(toggled(activeIds, uuid));
    else onDraw(stroke);
  }
  // While a tool is in use, the paper right beside an element is for drawing on.
  const target = ink.tool ? 0 : TOUCH_TARGET / scale;
  function layer(type: FramedElement['type']) {
    const items = stacked.filter((entry): entry is [string, FramedElement] => entry[1].type === type);
    const frames = items.map(([, element]) => element);
    return items.map(([uuid, element]) => (
      <PaperItem
        key={uuid}
        uuid={uuid}
        element={element}
        scale={scale}
        margins={tapMargins(element, target, frames)}
        selection={selection?.uuid === uuid ? selection : undefined}
        onSelect={onSelect}
        active={activeIds.includes(uuid)}
        onActive={(active) =>
          setActiveIds((ids) => (ids.includes(uuid) === active ? ids : toggled(ids, uuid)))
        }
        whiteAreas={images}
        onMeasure={(shown) => {
          onMeasure(uuid, shown);
          setReach((lowest) => Math.max(lowest, element.y + shown));
        }}
        editor={editor}
        untouchable={!!ink.tool}
      />
    ));
  }

  return (
    <View style={{ backgroundColor: colors.card, borderRadius: radius.card }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onSelect(undefined)}
        style={StyleSheet.absoluteFill}
      />
      {elements.size === 0 && (
        <View style={styles.hint}>
          <Text variant="secondary" centered>
            {ink.tool
              ? 'One finger draws. Two fingers scroll.'
              : 'Add text, a picture or a voice clip, or choose the pen and write.'}
          </Text>
        </View>
      )}
      {layer('image')}
      {layer('text')}
      <InkCanvas
        {...ink}
        label="Ink"
        strokes={strokes}
        height={height}
        whiteAreas={images}
        onDraw={draw}
        onErase={erase}
      />
      {layer('tape')}
      {layer('voice')}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', width: '100%', padding: space.xl, pointerEvents: 'none' },
});
