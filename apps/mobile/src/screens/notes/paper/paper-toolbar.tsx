// A paper note's tools, under a row that holds the chosen tool's colours and widths.
import { INK_COLORS } from '@aqb/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column, ICON_TARGET, IconButton, Row, Tappable, Text } from '../../../components';
import { inkShade } from '../../../components/ink/ink-colors';
import { radius, space, TOUCH_TARGET, usePalette } from '../../../theme';
import { PAPER_TOOLS, PEN_WIDTHS, type PaperTool, type ToolStyle } from './paper-tools';
import type { PageEditor } from './use-page-editor';

interface PaperToolbarProps {
  tool: PaperTool;
  onTool: (tool: PaperTool) => void;
  style: ToolStyle;
  onStyle: (style: ToolStyle) => void;
  editor: PageEditor;
  /** Takes the place of the colours and widths. */
  children?: ReactNode;
}

function Strip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

export function PaperToolbar({ tool, onTool, style, onStyle, editor, children }: PaperToolbarProps) {
  const colors = usePalette();
  const dot = (
    label: string,
    chosen: Partial<ToolStyle>,
    checked: boolean,
    size: number,
    backgroundColor: string,
  ) => (
    <Tappable
      key={label}
      role="radio"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onStyle({ ...style, ...chosen })}
      style={ICON_TARGET}
    >
      <View style={[styles.ring, checked && { borderColor: colors.accent }]}>
        <View style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor }} />
      </View>
    </Tappable>
  );
  const look = tool === 'pen' || tool === 'shape' ? 'pen' : 'highlighter';
  const options =
    tool === 'eraser' ? (
      <Text variant="secondary">Drag over ink to erase it. Two fingers scroll.</Text>
    ) : (
      <>
        <Row gap="none" role="radiogroup" aria-label="Colour">
          {INK_COLORS.map((color) =>
            dot(color, { color }, color === style.color, 22, inkShade(colors, color, look)),
          )}
        </Row>
        {tool !== 'tape' && (
          <Row gap="none" role="radiogroup" aria-label="Width">
            {PEN_WIDTHS.map(({ label, width }) =>
              dot(label, { width }, width === style.width, 2 + width, colors.text),
            )}
          </Row>
        )}
      </>
    );

  return (
    <Column gap="none" role="toolbar" aria-label="Paper tools" style={styles.bar}>
      <Strip>{children || options}</Strip>
      <Strip>
        {PAPER_TOOLS.map(({ id, label, icon }) => (
          <IconButton
            key={id}
            icon={icon}
            label={label}
            color="text"
            selected={id === tool}
            onPress={() => onTool(id)}
          />
        ))}
        <IconButton icon="undo" label="Undo" disabled={!editor.canUndo} onPress={editor.undo} />
        <IconButton icon="redo" label="Redo" disabled={!editor.canRedo} onPress={editor.redo} />
      </Strip>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches the screen's edges from inside a footer's margins.
  bar: { marginHorizontal: -space.md, marginVertical: -6 },
  strip: { flexGrow: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
