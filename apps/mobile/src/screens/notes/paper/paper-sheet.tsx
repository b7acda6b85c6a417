// The page itself, in layers: images and text, then ink, then tape, then voice clips.
import {
  inStackingOrder,
  pageHeight,
  type FramedElement,
  type PaperElements,
  type Stroke,
} from '@aqb/domain';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { InkCanvas, type InkTool } from '../../../components/ink';
import { radius, usePalette } from '../../../theme';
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
  onDraw: (stroke: Stroke) => void;
  onScrollBy: (distance: number) => void;
}

export function PaperSheet({ elements, editor, scale, selection, onSelect, ...ink }: PaperSheetProps) {
  const colors = usePalette();
  const [reach, setReach] = useState(0);
  const stacked = useMemo(() => inStackingOrder(elements), [elements]);
  const strokes = useMemo(
    () => stacked.map(([, element]) => element).filter((each) => each.type === 'stroke'),
    [stacked],
  );
  const height = useMemo(() => pageHeight(elements, reach), [elements, reach]);

  const erase = (gone: Stroke[]) =>
    editor.remove(
      stacked.filter(([, each]) => each.type === 'stroke' && gone.includes(each)).map(([uuid]) => uuid),
    );
  const layer = (type: FramedElement['type']) =>
    stacked
      .filter((entry): entry is [string, FramedElement] => entry[1].type === type)
      .map(([uuid, element]) => (
        <PaperItem
          key={uuid}
          uuid={uuid}
          element={element}
          scale={scale}
          selection={selection?.uuid === uuid ? selection : undefined}
          onSelect={onSelect}
          onReach={(bottom) => setReach((lowest) => Math.max(lowest, bottom))}
          editor={editor}
        />
      ));

  return (
    <View style={{ backgroundColor: colors.card, borderRadius: radius.card }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onSelect(undefined)}
        style={StyleSheet.absoluteFill}
      />
      {layer('image')}
      {layer('text')}
      <InkCanvas {...ink} label="Ink" strokes={strokes} height={height} onErase={erase} />
      {layer('tape')}
      {layer('voice')}
    </View>
  );
}
