// A paper note's tools, with the chosen tool's colours and widths: beside them, or above on a narrow screen.
import { INK_COLORS } from '@aqb/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_TARGET, IconButton, Row, Tappable, Text } from '../../../components/kit';
import { inkShade } from '../../../components/ink/ink-colors';
import { radius, space, TOUCH_TARGET, usePalette } from '../../../theme';
import { PAPER_TOOLS, PEN_WIDTHS, type PaperTool, type ToolStyle } from './paper-tools';

interface PaperToolbarProps {
  tool: PaperTool;
  onTool: (tool: PaperTool) => void;
  style: ToolStyle;
  onStyle: (style: ToolStyle) => void;
  /** Takes the place of the colours and widths. */
  children?: ReactNode;
}

export function PaperToolbar({ tool, onTool, style, onStyle, children }: PaperToolbarProps) {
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
      <Text variant="secondary" centered>
        Drag over ink to erase it. Two fingers scroll.
      </Text>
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
    <View role="toolbar" aria-label="Paper tools" style={styles.bar}>
      <Row gap="none" justify="center" style={styles.tools}>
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
      </Row>
      <Row gap="none" justify="center" wrap style={styles.options}>
        {children || options}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches the screen's edges from inside a footer's margins.
  bar: { flexDirection: 'row', flexWrap: 'wrap-reverse', marginHorizontal: -space.md, marginVertical: -6 },
  tools: { flexGrow: 1 },
  // As wide for every tool, so that choosing one moves none.
  options: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: (INK_COLORS.length + PEN_WIDTHS.length) * TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
  },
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
