// A sheet to write an answer on by hand. Its tools are above it, where they stay as it grows.
import { inkDepth, type Brush, type Stroke } from '@aqb/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Divider, IconButton, Row, useNoSwiping } from '../../components/kit';
import { InkCanvas } from '../../components/ink';
import { radius, space, themedStyles } from '../../theme';

const PEN: Brush = { tool: 'pen', color: 'black', width: 5 };
/** In page units. The sheet grows to keep room under the writing, but stays short enough to scroll past. */
const SHEET = { least: 700, roomBelow: 250, most: 1400 };

interface HandwritingPadProps {
  strokes: Stroke[];
  onChange: (strokes: Stroke[]) => void;
}

export function HandwritingPad({ strokes, onChange }: HandwritingPadProps) {
  const styles = useStyles();
  useNoSwiping();
  const [erasing, setErasing] = useState(false);
  const [earlier, setEarlier] = useState<Stroke[][]>([]);
  const depth = useMemo(() => inkDepth(strokes), [strokes]);

  function change(next: Stroke[]) {
    setEarlier([...earlier, strokes]);
    onChange(next);
  }
  // Strokes from before a restart have no steps, and come off one by one.
  function undo() {
    onChange(earlier.at(-1) ?? strokes.slice(0, -1));
    setEarlier(earlier.slice(0, -1));
  }

  return (
    <View style={styles.pad}>
      <Row gap="xs" style={styles.tools}>
        <IconButton
          icon="pen"
          label="Pen"
          color="secondary"
          selected={!erasing}
          onPress={() => setErasing(false)}
        />
        <IconButton
          icon="eraser"
          label="Eraser"
          color="secondary"
          selected={erasing}
          onPress={() => setErasing(true)}
        />
        <Row grow />
        <IconButton
          icon="undo"
          label="Undo handwriting"
          disabled={strokes.length + earlier.length === 0}
          onPress={undo}
        />
        <IconButton
          icon="trash"
          label="Clear handwriting"
          disabled={strokes.length === 0}
          onPress={() => change([])}
        />
      </Row>
      <Divider />
      <InkCanvas
        label="Your handwriting"
        strokes={strokes}
        height={Math.min(SHEET.most, Math.max(SHEET.least, depth + SHEET.roomBelow))}
        tool={erasing ? 'eraser' : PEN}
        onDraw={(stroke) => change([...strokes, stroke])}
        onErase={(gone) => change(strokes.filter((stroke) => !gone.includes(stroke)))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  tools: { padding: space.xs },
}));
